import { joinInitials, plainWords, unitsOf } from '../text/words';

export interface TextQuery {
  /** A work must have every one. */
  words: string[];
  /** Whether the last word may be only begun. */
  open: boolean;
  /** The units of each quoted phrase. */
  phrases: string[][];
}

const QUOTED = /["“”„«»]([^"“”„«»]*)["“”„«»]/g;
const ENDS_IN_QUOTE = /["“”«»]\s*$/;
/** The last letter of a Hangul syllable, where the next key may yet change it: a final consonant, or ㅗ, ㅜ or ㅡ. */
const UNSETTLED_JAMO = /[\u11a8-\u11c2\u1169\u116e\u1173]$/;

/** Words that people type beside a title without their being part of it. */
const ASIDES = new Set(['by', 'book', 'ebook', 'audiobook', 'audio', 'novel', 'paperback', 'hardback', 'hardcover']);

/** The ways to read what was typed, the most literal first. A later one is tried only when the earlier find nothing. */
export function readingsOf(typed: string): TextQuery[] {
  const plain = plainWords(typed);
  const words = joinInitials(plain);
  const phrases = [...typed.matchAll(QUOTED)].map(([, phrase]) => joinInitials(plainWords(phrase!)).flatMap(unitsOf));
  const open = !phrases.length || !ENDS_IN_QUOTE.test(typed);
  const readings: TextQuery[] = [{ words, phrases, open: open && words.at(-1) === plain.at(-1) }];
  if (words.length < plain.length) readings.push({ words: plain, phrases, open });

  const spelt = words.at(-1)?.normalize('NFD') ?? '';
  if (open && UNSETTLED_JAMO.test(spelt)) {
    readings.push({ words: words.with(-1, spelt.slice(0, -1).normalize('NFC')), phrases, open });
  }
  const named = words.filter((word, at) => !at || !ASIDES.has(word));
  if (named.length < words.length)
    readings.push({ words: named, phrases, open: open && named.at(-1) === words.at(-1) });
  return readings;
}
