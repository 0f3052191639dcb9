import { Bitmap, firstOf, intersection, union } from '../store/bitmaps';
import { NO_TERM } from '../store/terms';
import { isUnspaced } from '../text/words';
import type { WorkIndex } from '../workIndex';
import { docsWithWords } from './words';

const MAX_WORDS = 16;
const MAX_UNKNOWN_WORDS = 4;
const MAX_LETTERS = 40;
/** The fewest letters that a word needs for each allowance. A short word needs others beside it to go by. */
const LETTERS_FOR = { oneEditAmongOthers: 3, oneEdit: 4, beginning: 5, twoEdits: 8 };
const SAMPLED_WORKS = 5;

/** What may have been meant in place of one word, and the works that have it. */
interface Guess {
  words: string[];
  docs: Bitmap;
}
type Guesser = (word: string, isLast: boolean) => Guess[];

const isCorrectable = (word: string): boolean =>
  word.length <= MAX_LETTERS && /^\p{L}[\p{L}\p{M}]*$/u.test(word) && !isUnspaced(word);

/** The kinds of slip, likeliest first. Each includes the ones before it. */
function guessers(index: WorkIndex, amongOthers: boolean): Guesser[] {
  const { terms } = index;
  const guess = (words: string[], open = false): Guess => ({ words, docs: docsWithWords(index, words, open) });
  const near = (word: string, edits: number, partial: boolean): Guess[] =>
    terms.near(word, edits, partial).flatMap((term) => (term === word ? [] : guess([term], partial)));
  const isKnown = (word: string): boolean => terms.idOf(word) !== NO_TERM;
  const splits = (word: string, parts: number): string[][] =>
    Array.from(word.slice(1), (_, at) => [word.slice(0, at + 1), word.slice(at + 1)] as const)
      .filter(([head]) => (head.length > 1 || head === 'a' || head === 'i') && isKnown(head))
      .flatMap(([head, tail]) => {
        if (tail.length > 1 && isKnown(tail)) return [[head, tail]];
        return parts > 2 ? splits(tail, parts - 1).map((rest) => [head, ...rest]) : [];
      });
  const slight: Guesser = (word) =>
    word.length < (amongOthers ? LETTERS_FOR.oneEditAmongOthers : LETTERS_FOR.oneEdit) ? [] : near(word, 1, false);
  const runTogether: Guesser = (word, isLast) => [
    ...slight(word, isLast),
    ...splits(word, 4).map((words) => guess(words)),
  ];
  const gross: Guesser = (word, isLast) => [
    ...runTogether(word, isLast),
    ...(word.length >= LETTERS_FOR.twoEdits ? near(word, 2, false) : []),
    ...(isLast && word.length >= LETTERS_FOR.beginning ? near(word, 1, true) : []),
  ];
  return [slight, runTogether, gross];
}

/** How likely it is that someone was looking for these works: the more of them, and the more borrowed, the likelier. */
function appealOf(index: WorkIndex, docs: Bitmap): number {
  return firstOf(docs, SAMPLED_WORKS).reduce((sum, doc) => sum + index.numbers.weight.values[doc]!, docs.size);
}

/** Takes one guess for each word, such that some work has them all. */
function choose(index: WorkIndex, choices: Guess[][]): { words: string[]; appeal: number } | undefined {
  if (choices.some(({ length }) => !length)) return undefined;
  let common = intersection(choices.map((guesses) => union(guesses.map(({ docs }) => docs))));
  if (common.isEmpty) return undefined;
  const words = choices.flatMap((guesses) => {
    if (guesses.length === 1) return guesses[0]!.words;
    const best = guesses
      .filter(({ docs }) => docs.intersects(common))
      .map(({ words, docs }) => ({ words, docs: Bitmap.and(docs, common) }))
      .map((guess) => ({ ...guess, appeal: appealOf(index, guess.docs) }))
      .reduce((best, guess) => (guess.appeal > best.appeal ? guess : best));
    common = best.docs;
    return best.words;
  });
  return { words, appeal: appealOf(index, common) };
}

/** For words that find nothing: the nearest words that find something. */
export function correct(index: WorkIndex, words: string[]): string[] | undefined {
  if (words.length > MAX_WORDS) return undefined;
  const last = words.length - 1;
  const typed = words.map((word, at): Guess => ({ words: [word], docs: docsWithWords(index, [word], at === last) }));
  const places = [...words.keys()];
  const unknown = places.filter((at) => typed[at]!.docs.isEmpty);
  if (unknown.length > MAX_UNKNOWN_WORDS) return undefined;

  const rejoined = (): string[] | undefined =>
    places
      .slice(1)
      .map((at) => words.toSpliced(at - 1, 2, words[at - 1]! + words[at]!))
      .find(
        (joined) =>
          index.terms.idOf(joined.find((word, at) => word !== words[at])!) !== NO_TERM &&
          !docsWithWords(index, joined, true).isEmpty,
      );
  const respelt = (guesser: Guesser, suspects: number[]): ReturnType<typeof choose> => {
    if (!suspects.every((at) => isCorrectable(words[at]!))) return undefined;
    return choose(
      index,
      typed.map((guess, at) => (suspects.includes(at) ? guesser(words[at]!, at === last) : [guess])),
    );
  };
  const [slight, ...wider] = guessers(index, last > 0);
  if (unknown.length) {
    return (
      respelt(slight!, unknown)?.words ??
      rejoined() ??
      wider.reduce<string[] | undefined>((found, guesser) => found ?? respelt(guesser, unknown)?.words, undefined)
    );
  }
  // Every word is in the catalogue, so one of them may be a slip that happens to spell another word.
  const fixes = places.flatMap((at) => respelt(slight!, [at]) ?? []);
  return rejoined() ?? fixes.sort((one, other) => other.appeal - one.appeal)[0]?.words;
}
