import { foldWords } from '@library/domain/text/fold';
import { circulationOf, type Card } from './card';
import { withoutArticle } from './text/words';

/** The orders other than popularity. A work's place in them changes only when its record is edited. */
export const FIXED_ORDERS = ['newest', 'added', 'title', 'author'] as const;
export type FixedOrder = (typeof FIXED_ORDERS)[number];

/** Smaller comes first; equal keys go by work id. */
export type SortKey = string | number;

const LAST = '\uffff';
const NAME_SUFFIX = /^(jr|sr|ii|iii|\d+)$/;
const SECONDS_RANGE = 2 ** 34;

/** Volume 9 before volume 10. */
const byValue = (word: string): string => (word < ':' && /^\d+$/.test(word) ? word.padStart(6, '0') : word);

function titleSortKey([, title, subtitle, volume]: Card): string {
  return withoutArticle(foldWords(`${title} ${volume} ${subtitle}`))
    .map(byValue)
    .join(' ');
}

/** By surname: what precedes a comma, or else the last word. */
function authorSortKey([, , , , author]: Card): string {
  const [first = '', ...rest] = author
    .split(',')
    .map((part) => foldWords(part).filter((word) => !NAME_SUFFIX.test(word)));
  const names = [...first];
  const given = rest.flat();
  return (given.length ? [...names, ...given] : [...names.slice(-1), ...names.slice(0, -1)]).join(' ') || LAST;
}

export const SORT_KEYS: Record<FixedOrder, (card: Card) => SortKey> = {
  newest: (card) => -((card[5] ?? -9999) * SECONDS_RANGE + Math.floor(circulationOf(card).added / 1000)),
  added: (card) => -circulationOf(card).added,
  title: titleSortKey,
  author: authorSortKey,
};

export const compareKeys = (one: SortKey, other: SortKey): number => (one < other ? -1 : one > other ? 1 : 0);
