import { compactIsbn, hasIsbnLength, toIsbn13 } from '@library/domain/isbn';
import { Bitmap, NONE } from '../store/bitmaps';
import { ALIASES, SUBTITLE } from '../text/fields';
import { isbnKey } from '../text/keys';
import type { WorkIndex } from '../workIndex';
import { correct } from './correct';
import { readingsOf, type TextQuery } from './parse';
import { docsWithWords } from './words';

export interface Match {
  docs: Bitmap;
  /** How the text was read; absent when there is none to rank by. */
  query?: TextQuery;
  correctedQuery?: string;
}

/** A phrase stays inside one field, but may run on from a title into its subtitle. */
function holdsPhrase(text: Int32Array, phrase: number[]): boolean {
  for (let start = 0; text[start] !== ALIASES; start++) {
    let matched = 0;
    for (let at = start; text[at] === phrase[matched]; at += text[at + 1] === SUBTITLE ? 2 : 1) {
      if (++matched === phrase.length) return true;
    }
  }
  return false;
}

function docsMatching(index: WorkIndex, query: TextQuery): Bitmap {
  const docs = docsWithWords(index, query.words, query.open);
  const { terms } = index;
  const phrases = query.phrases
    .filter(({ length }) => length > 1)
    .map((units) => units.map((unit) => terms.idOf(unit)));
  if (!phrases.length) return docs;
  return new Bitmap(docs.toUint32Array().filter((doc) => phrases.every((ids) => holdsPhrase(terms.textOf(doc), ids))));
}

/** The works that the typed text finds, before any filter. */
export function matchText(index: WorkIndex, typed: string): Match {
  if (!typed.trim()) return { docs: index.live };
  if (hasIsbnLength(typed)) {
    const docs = new Bitmap(index.keys.docsOf(isbnKey(toIsbn13(typed) ?? compactIsbn(typed)))).andInPlace(index.live);
    if (!docs.isEmpty) return { docs };
  }
  const readings = readingsOf(typed);
  const literal = readings[0]!;
  if (!literal.words.length) return { docs: NONE };
  for (const query of readings) {
    const docs = docsMatching(index, query);
    if (!docs.isEmpty) return { docs, query };
  }
  const words = literal.phrases.length ? undefined : correct(index, literal.words);
  if (!words) return { docs: NONE };
  const query = { words, open: true, phrases: [] };
  return { docs: docsMatching(index, query), query, correctedQuery: words.join(' ') };
}
