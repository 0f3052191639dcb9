import type { TitleRow } from '../../repositories/catalogue/titles';

export const BLANK_TITLE = {
  title: '',
  subtitle: '',
  volume: '',
  edition: '',
  author: '',
  contributors: [],
  originalTitle: '',
  originalAuthor: '',
  publisher: '',
  year: null,
  isbn: null,
  otherIsbns: [],
  language: '',
  series: '',
  subjects: [],
  category: '',
  format: 'print',
  medium: 'book',
  description: '',
} satisfies Partial<TitleRow>;

/** What describes a title, as staff type it and files carry it. */
export type TitleField = keyof typeof BLANK_TITLE;
export type TitleFields = Pick<TitleRow, TitleField>;
export const TITLE_FIELDS = Object.keys(BLANK_TITLE) as TitleField[];

export function isBlank(value: TitleFields[TitleField]): boolean {
  return value === null || (typeof value !== 'number' && !value.length);
}

export function changedFields(before: TitleFields, after: TitleFields): TitleField[] {
  return TITLE_FIELDS.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
}
