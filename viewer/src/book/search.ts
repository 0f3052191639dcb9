import type { BookManifest } from '@library/domain/book';
import type { Passage } from '../protocol';
import type { BookReader } from './files';
import { toLocator, toSpot, type Locator } from './locator';
import type { BookMap } from './map';
import { bodyOf, textOf } from './text';

export const MOST_HITS = 300;
export const LONGEST_QUERY = 200;
const CONTEXT = 60;
const PARTS_AT_ONCE = 16;

/** Soft hyphens, joiners, accents written apart, Hebrew points and Arabic vowels: a query need not spell them. */
const SILENT = '\\u00ad\\u200b-\\u200f\\u2060\\ufeff\\u0640\\p{Mn}';
const LOOKALIKES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  ς: 'σ',
};

export interface Hit extends Passage {
  before: string;
  match: string;
  after: string;
}

/** Lower case without accents, and of the same length, so that offsets hold. */
function fold(text: string): string {
  return text.replace(/[A-Z]+|[\u00c0-\u04ff\u1e00-\u201d]/g, (letters) => {
    const plain = letters
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase();
    return LOOKALIKES[plain] ?? (plain.length === letters.length ? plain : letters);
  });
}

function patternFor(query: string): RegExp | undefined {
  const words = fold(query.normalize('NFC').slice(0, LONGEST_QUERY))
    .replace(new RegExp(`[${SILENT}]`, 'gu'), '')
    .match(/\S+/g);
  const spell = (word: string): string =>
    [...word].map((letter) => letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')).join(`[${SILENT}]*`);
  return words ? new RegExp(words.map(spell).join(`[\\s${SILENT}]+`), 'gu') : undefined;
}

/** Text as it reads in a list: on one line, without invisible characters. */
export const tidy = (text: string): string => text.replace(/[\u00ad\u2060\ufeff]/g, '').replace(/\s+/g, ' ');

/** Ruby stands between the letters of a word, so it is silenced. */
const searchableText = (html: string): string =>
  textOf(bodyOf(html).replace(/<(r[tp])\b[^]*?<\/\1>/g, (ruby) => '\u2060'.repeat(textOf(ruby).length)));

export function searchText(text: string, query: string, part: number): Hit[] {
  const pattern = patternFor(query);
  const hits: Hit[] = [];
  for (const { index: start, 0: found } of pattern ? fold(text).matchAll(pattern) : []) {
    const end = start + found.length;
    const before = tidy(text.slice(Math.max(start - CONTEXT, 0), start));
    const after = tidy(text.slice(end, end + 2 * CONTEXT));
    hits.push({
      part,
      start,
      end,
      before: start > CONTEXT ? `…${before.replace(/^\S{0,20} /, '')}` : before.trimStart(),
      match: tidy(text.slice(start, end)),
      after,
    });
    if (hits.length === MOST_HITS) break;
  }
  return hits;
}

/** Visits the parts in order until `visit` answers false. */
async function readParts(
  reader: BookReader,
  { parts }: BookManifest,
  visit: (html: string, part: number) => boolean,
): Promise<void> {
  for (let first = 0; first < parts.length; first += PARTS_AT_ONCE) {
    const batch = await Promise.all(parts.slice(first, first + PARTS_AT_ONCE).map(({ file }) => reader.text(file)));
    if (!batch.every((html, at) => visit(html, first + at))) return;
  }
}

/** Reports the hits so far each time there are more, up to `MOST_HITS`. */
export async function searchBook(
  reader: BookReader,
  book: BookManifest,
  query: string,
  { signal, onHits }: { signal: AbortSignal; onHits: (hits: Hit[]) => void },
): Promise<void> {
  let hits: Hit[] = [];
  await readParts(reader, book, (html, part) => {
    if (signal.aborted) return false;
    const more = searchText(searchableText(html), query, part);
    if (more.length) onHits((hits = [...hits, ...more].slice(0, MOST_HITS)));
    return hits.length < MOST_HITS;
  });
}

/** Finds places saved in another edition by their text. Of several matches, the nearest to where it was wins. */
export async function findAgain(
  reader: BookReader,
  book: BookManifest,
  map: BookMap,
  locators: Locator[],
): Promise<Locator[]> {
  const found = locators.map((locator) => ({ locator, spot: toSpot(book, map, locator), distance: Infinity }));
  await readParts(reader, book, (html, part) => {
    const text = fold(textOf(bodyOf(html)));
    for (const best of found) {
      const pattern = patternFor(best.locator.text.highlight.trim().slice(0, CONTEXT));
      for (const { index: offset } of pattern ? text.matchAll(pattern) : []) {
        const distance = Math.abs(map.fractionOf({ part, offset }) - best.locator.locations.totalProgression);
        if (distance < best.distance) Object.assign(best, { spot: { part, offset }, distance });
      }
    }
    return true;
  });
  return found.map(({ locator, spot }) => toLocator(book, map, spot, locator.text.highlight));
}
