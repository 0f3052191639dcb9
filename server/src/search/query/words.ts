import { intersection, type Bitmap } from '../store/bitmaps';
import { isUnspaced, unitsOf } from '../text/words';
import type { WorkIndex } from '../workIndex';

/** The terms that find a word: itself, or for an unspaced script each character paired with the one before it. */
function termsOf(word: string): string[] {
  const units = unitsOf(word);
  const pairsWithNext = (at: number): boolean => isUnspaced(units[at] ?? '') && isUnspaced(units[at + 1] ?? '');
  if (units.length === 1) return units;
  return units.flatMap((unit, at) => (pairsWithNext(at - 1) ? units[at - 1] + unit : pairsWithNext(at) ? [] : unit));
}

/** The works that have all the words, anywhere. With `open`, the last may be a word's beginning. */
export function docsWithWords(index: WorkIndex, words: string[], open: boolean): Bitmap {
  const terms = words.flatMap(termsOf);
  const lists = terms.map((term, at) => index.terms.docsWith(term, open && at === terms.length - 1));
  return intersection(index.hasRetired ? [...lists, index.live] : lists);
}
