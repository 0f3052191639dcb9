import { Bitmap } from '../store/bitmaps';
import { authorKey, titleKey } from '../text/keys';
import { unitsOf } from '../text/words';
import type { WorkIndex } from '../workIndex';
import { Closeness } from './closeness';
import { inOrder, smallest } from './order';
import type { TextQuery } from './parse';
import { docsWithWords } from './words';

const MOST_POPULAR = 200;
const MOST_POPULAR_WHOLE = 60;

/** The matches worth scoring: the most popular, those with the exact title or author, and those with whole words. */
function contenders(index: WorkIndex, docs: Bitmap, query: TextQuery, units: string[]): Iterable<number> {
  if (docs.size <= MOST_POPULAR) return docs.toUint32Array();
  const popular = (among: Bitmap, count: number): number[] => inOrder(index, among, 'popularity', 0, count);
  const chosen = new Set(popular(docs, MOST_POPULAR));
  const include = (among: Bitmap, count: number): void => {
    for (const doc of popular(Bitmap.and(among, docs), count)) chosen.add(doc);
  };
  for (const key of [titleKey(units), authorKey(units)]) {
    const exact = index.keys.docsOf(key);
    if (exact.length) include(new Bitmap(Uint32Array.from(exact)), Infinity);
  }
  if (query.open) include(docsWithWords(index, query.words, false), MOST_POPULAR_WHOLE);
  return chosen;
}

/** Places `from` up to `to` by relevance: the contenders by closeness and popularity, then the rest by popularity. */
export function byRelevance(index: WorkIndex, docs: Bitmap, query: TextQuery, from: number, to: number): number[] {
  const units = query.words.flatMap(unitsOf);
  const closeness = new Closeness(index.terms, units, query.open);
  const [ids, weights] = [index.numbers.id.values, index.numbers.weight.values];
  const scored = Array.from(contenders(index, docs, query, units));
  const scores = scored.map((doc) => closeness.of(doc) + Math.log2(2 + weights[doc]!));
  const best = smallest(
    scored.keys(),
    to,
    (one, other) => scores[other]! - scores[one]! || ids[scored[one]!]! - ids[scored[other]!]!,
  );
  const head = best.slice(from).map((at) => scored[at]!);
  if (to <= scored.length || docs.size === scored.length) return head;
  const rest = Bitmap.andNot(docs, new Bitmap(scored));
  return [...head, ...inOrder(index, rest, 'popularity', Math.max(0, from - scored.length), to - scored.length)];
}
