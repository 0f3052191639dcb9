/** `print` means lent at a desk, so it also covers discs; a title's medium tells those apart. */
export const FORMATS = ['print', 'ebook', 'audiobook'] as const;
export type Format = (typeof FORMATS)[number];

export const MEDIUMS = ['book', 'spoken', 'music', 'film', 'other'] as const;
export type Medium = (typeof MEDIUMS)[number];

const FORMAT_NAMES: Record<Format, string> = { print: 'Print', ebook: 'E-book', audiobook: 'Audiobook' };
const MEDIUM_NAMES: Record<Medium, string> = {
  book: 'Print',
  spoken: 'Audio disc',
  music: 'Music',
  film: 'Film',
  other: 'Other item',
};

/** What a badge calls a title of this format and medium. */
export function formatName(format: Format, medium: Medium = 'book'): string {
  return format === 'print' ? MEDIUM_NAMES[medium] : FORMAT_NAMES[format];
}
