export interface Palette {
  dark: boolean;
  page: string;
  ground: string;
  card: string;
  field: string;
  idle: string;
  ink: string;
  inkSoft: string;
  inkFaint: string;
  accent: string;
  onAccent: string;
  tint: string;
  line: string;
  lineStrong: string;
  good: string;
  goodFill: string;
  caution: string;
  cautionFill: string;
  bad: string;
  badFill: string;
  scrim: string;
  /** A `boxShadow` value. */
  shadow: string;
}

export const parchment: Palette = {
  dark: false,
  page: '#FAF7F2',
  ground: '#F2EDE4',
  card: '#FFFFFF',
  field: '#F5F0E8',
  idle: '#EDE8DF',
  ink: '#1C1008',
  inkSoft: '#6B5744',
  inkFaint: '#75604F',
  accent: '#8B2020',
  onAccent: '#FFFFFF',
  tint: '#F5E6C8',
  line: '#E8E0D5',
  lineStrong: '#D4C9BB',
  good: '#2D6A4F',
  goodFill: '#D8F3DC',
  caution: '#8A5A12',
  cautionFill: '#FEF3C7',
  bad: '#B91C1C',
  badFill: '#FEE2E2',
  scrim: 'rgba(28, 16, 8, 0.45)',
  shadow: '0 2px 8px rgba(139, 32, 32, 0.09)',
};

export const lamplight: Palette = {
  dark: true,
  page: '#121212',
  ground: '#1A1A1A',
  card: '#1E1E1E',
  field: '#252525',
  idle: '#2A2A2A',
  ink: '#E5E5E5',
  inkSoft: '#B0B0B0',
  inkFaint: '#969696',
  accent: '#D4A017',
  onAccent: '#1C1008',
  tint: '#2A2208',
  line: '#2A2A2A',
  lineStrong: '#3D3D3D',
  good: '#66C46A',
  goodFill: '#1B3A1F',
  caution: '#FFA726',
  cautionFill: '#3A2800',
  bad: '#F47370',
  badFill: '#3A1010',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
};

export type Tone = 'good' | 'caution' | 'bad' | 'plain' | 'accent';

/** A tone's text colour and the fill that it is readable on. */
export function toneColors(colors: Palette, tone: Tone): { color: string; backgroundColor: string } {
  if (tone === 'plain') return { color: colors.inkSoft, backgroundColor: colors.idle };
  if (tone === 'accent') return { color: colors.accent, backgroundColor: colors.tint };
  return { color: colors[tone], backgroundColor: colors[`${tone}Fill`] };
}
