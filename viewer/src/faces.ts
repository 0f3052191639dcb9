import type { Face } from './protocol';

/** The bundled faces. Each is a module of its own, fetched when it is first chosen. */
export const FACES = {
  serif: () => import('./generated/serif'),
  sans: () => import('./generated/sans'),
  legible: () => import('./generated/legible'),
} satisfies Record<string, () => Promise<{ face: Face }>>;

export type FaceName = keyof typeof FACES;

export const fontListOf = ({ family, fallback }: Face): string => `"${family}", ${fallback}`;
