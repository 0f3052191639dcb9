import { foldLetters, foldWords } from '@library/domain/text/fold';

/** Scripts written without spaces between words, or spaced at the writer's whim. */
const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]`;
const UNSPACED = new RegExp(UNSPACED_LETTER, 'u');
const UNIT = new RegExp(String.raw`${UNSPACED_LETTER}\p{M}*|(?:(?!${UNSPACED_LETTER}).)+`, 'gu');
const INITIAL = /^[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Grek}]$/u;
const ANY_WORD = /[\p{L}\p{N}]/u;
const COMPOUND = /[\p{L}\p{N}]+(?:['\u2010-][\p{L}\p{N}]+)+/gu;
const MAY_HOLD_COMPOUND = /[^\w ,.:()]/;

export const ARTICLES = ['the', 'a', 'an'];

export const isUnspaced = (text: string): boolean => UNSPACED.test(text);
const isInitial = (word: string | undefined): boolean => word?.length === 1 && INITIAL.test(word);

/** A text's folded words. One that is all symbols, as a few titles are, is a single word. */
export function plainWords(text: string): string[] {
  if (ANY_WORD.test(text)) return foldWords(text);
  const symbols = foldLetters(text).replace(/\s/g, '');
  return symbols ? [symbols] : [];
}

/** Runs single letters together, so that `A. A.` and `AA` are one word. `parts` is given what a run is also found by. */
export function joinInitials(words: string[], parts?: string[]): string[] {
  const joined: string[] = [];
  words.forEach((word, at) => {
    if (!isInitial(word) || !isInitial(words[at - 1])) return void joined.push(word);
    const run = joined.pop()!;
    parts?.push(run, word);
    joined.push(run + word);
  });
  return joined;
}

/** A word as it stands in a phrase: itself, or its characters. Hangul is spelt out, so half a syllable is a prefix. */
export function unitsOf(word: string): string[] {
  return isUnspaced(word) ? word.match(UNIT)!.map((unit) => unit.normalize('NFD')) : [word];
}

/** Each two neighbouring characters of an unspaced script. */
export function pairsOf(units: string[]): string[] {
  return units.flatMap((unit, at) =>
    at && isUnspaced(unit) && isUnspaced(units[at - 1]!) ? units[at - 1] + unit : [],
  );
}

export interface AnalysedText {
  /** In reading order. */
  units: string[];
  /** Other terms that find the text: `etranger` for L'Étranger, `spiderman` for Spider-Man, character pairs. */
  aliases: string[];
}

export function analyse(text: string): AnalysedText {
  const aliases: string[] = [];
  const words = joinInitials(plainWords(text), aliases);
  if (!MAY_HOLD_COMPOUND.test(text)) return { units: words, aliases };
  for (const compound of foldLetters(text).match(COMPOUND) ?? []) {
    if (!isUnspaced(compound)) aliases.push(compound.replace(/['\u2010-]/g, ''), ...compound.split(/['\u2010-]/));
  }
  if (!isUnspaced(text)) return { units: words, aliases };
  const units = words.flatMap(unitsOf);
  return { units, aliases: [...aliases, ...pairsOf(units)] };
}

export const withoutArticle = (units: string[]): string[] =>
  units.length > 1 && ARTICLES.includes(units[0]!) ? units.slice(1) : units;
