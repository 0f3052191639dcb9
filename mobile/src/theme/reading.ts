import { lamplight, parchment, type Palette } from './palettes';

/** The Viewer's themes. Each colours its controls and sheets as well as the page. */
export const READING_THEMES = {
  light: { ...parchment, page: '#FFFDFA' },
  sepia: {
    ...parchment,
    page: '#F4E8D0',
    card: '#FAF2E1',
    field: '#F1E5CC',
    idle: '#EADCBF',
    tint: '#EFDDB6',
    ink: '#3B2A17',
    inkSoft: '#634D34',
    inkFaint: '#6E583E',
    line: '#E3D3B3',
    lineStrong: '#CDB991',
  },
  dark: {
    ...lamplight,
    page: '#232120',
    card: '#2C2A28',
    field: '#353230',
    idle: '#3A3735',
    line: '#3A3735',
    lineStrong: '#524E4A',
    tint: '#3D3315',
    ink: '#E4DFD7',
    inkSoft: '#BDB7AE',
    inkFaint: '#ABA59C',
  },
  black: { ...lamplight, page: '#000000', card: '#161616', ink: '#CFCCC6' },
} satisfies Record<string, Palette>;

export type ReadingTheme = keyof typeof READING_THEMES;

export const HIGHLIGHTERS = { yellow: '#F2C230', green: '#5DBB74', blue: '#5AA7E8', pink: '#EE7FA6' };
export type Highlighter = keyof typeof HIGHLIGHTERS;

/** A highlighter's colour, thin enough to read through. */
export const washOf = (highlighter: Highlighter, { dark }: Palette): string =>
  HIGHLIGHTERS[highlighter] + (dark ? '55' : '66');

export const selectionOf = ({ accent }: Palette): string => `${accent}44`;

/** A picture is looked at on black, and drawn on white, in every theme. */
export const LIGHTBOX = { ground: '#000000', paper: '#FFFFFF' };

export const READING_TYPE = {
  sizes: [13, 14, 15, 16, 17, 18, 19, 20, 22, 24, 26, 28, 32, 36, 42],
  spacing: { tight: 1.3, normal: 1.55, loose: 1.85 },
  margins: { narrow: 14, normal: 26, wide: 44 },
};
