/** Accents, Hebrew and Arabic vowel points and invisible joiners. Marks that spell a word (Indic, kana) stay. */
const OPTIONAL_MARKS = /(?=\p{Mn})[\u02ff-\u06ff\u1aaf-\u1dff\ufdff-\ufe2f]|\p{Cf}|\u0640/gu;
/** Typed and typeset apostrophes, and the primes and half rings of romanised Russian and Arabic. */
const APOSTROPHES = /[`\u00b4\u2018\u2019\u201b\u2032\u02b9-\u02bf]/g;
/** Symbols that Unicode would spell out as letters. */
const TRADE_MARKS = /[\u2120\u2122]/g;

/** Letters that Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ə: 'e',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const NOT_ASCII = /[^ -~]/;
/** A word, or a name such as C++ or C#. */
const WORD = /[a-z](?:\+\+|#)|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Folds case, accents and width. Punctuation stays, with every apostrophe made straight. */
export function foldLetters(text: string): string {
  const straight = text.replace(APOSTROPHES, "'");
  if (!NOT_ASCII.test(straight)) return straight.toLowerCase();
  return straight
    .replace(TRADE_MARKS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** The words of a text as they are compared: `She’s Cafés & C++` gives shes, cafes, and, c++. */
export function foldWords(text: string): string[] {
  return foldLetters(text).replaceAll("'", '').replaceAll('&', ' and ').match(WORD) ?? [];
}

/** The folded words, joined by single spaces. Two spellings of one title or name give the same string. */
export function foldText(text: string): string {
  return foldWords(text).join(' ');
}
