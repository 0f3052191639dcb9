import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { button: 8, field: 10, panel: 12, card: 16, pill: 20 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** Keeps a column readable on a tablet or a computer. */
export const column: ViewStyle = { width: '100%', maxWidth: 760, alignSelf: 'center' };

export const typeScale = {
  page: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  lead: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 14, lineHeight: 20 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  meta: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  eyebrow: { fontSize: 11, lineHeight: 16, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
