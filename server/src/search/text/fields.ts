import type { TitleRow } from '../../repositories/searchRows';
import { authorKey, isbnKey, titleKey } from './keys';
import { analyse } from './words';

/**
 * A work's text is one list of terms, each field opened by its mark. Marks are negative and term numbers are not.
 * Fields come in this order, except that each subtitle follows its title.
 */
export const AUTHOR = -1;
export const CONTRIBUTOR = -2;
export const TITLE = -3;
export const SUBTITLE = -4;
export const SERIES = -5;
export const OTHER = -6;
export const ALIASES = -7;

export interface WorkText {
  terms: (string | number)[];
  /** Hashes of its whole titles, authors and ISBNs. */
  keys: number[];
}

/** Where a title runs on into a subtitle or a series that was typed into the same field. */
const TITLE_END = /(?<=\S)(?::\s|\s\(|\s[:;=/]\s)/;
const ELIDED_ARTICLE = /^(?:l|un|gl)['’](?=\p{L})/iu;

export function textOf(titles: TitleRow[]): WorkText {
  const terms: WorkText['terms'] = [];
  const aliases: string[] = [];
  const keys = new Set<number>();
  const seen = new Set<string>();
  const isNew = (text: string): boolean => text !== '' && seen.size < seen.add(text).size;
  const add = (mark: number, text: string): string[] => {
    const analysed = analyse(text);
    terms.push(mark, ...analysed.units);
    aliases.push(...analysed.aliases);
    return analysed.units;
  };
  const addTitle = (title: string, subtitle: string): void => {
    if (!title || !isNew(`${title}\n${subtitle}`)) return;
    const end = title.search(TITLE_END);
    const main = add(TITLE, end < 0 ? title : title.slice(0, end));
    keys.add(titleKey(main));
    const rest = `${end < 0 ? '' : title.slice(end)} ${subtitle}`.trim();
    if (rest) keys.add(titleKey([...main, ...add(SUBTITLE, rest)]));
    if (ELIDED_ARTICLE.test(title)) addTitle(title.replace(ELIDED_ARTICLE, ''), '');
  };

  for (const row of titles) {
    for (const name of [row.author, row.originalAuthor]) if (isNew(name)) keys.add(authorKey(add(AUTHOR, name)));
  }
  for (const row of titles) for (const name of row.contributors) if (isNew(name)) add(CONTRIBUTOR, name);
  for (const row of titles) {
    addTitle(row.title, `${row.subtitle} ${row.volume}`);
    addTitle(row.originalTitle, row.volume);
  }
  for (const row of titles) if (isNew(row.series)) add(SERIES, row.series);
  for (const row of titles) {
    for (const text of [row.publisher, ...row.subjects]) if (isNew(text)) add(OTHER, text);
    for (const isbn of row.isbns) if (isbn) keys.add(isbnKey(isbn));
  }
  terms.push(ALIASES);
  for (const alias of new Set(aliases)) terms.push(alias);
  return { terms, keys: [...keys] };
}
