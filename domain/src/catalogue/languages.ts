import { foldText } from '../text/fold';

const NO_LANGUAGE = new Set(['und', 'zxx', 'mul', 'mis']);
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const englishNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
const known = new Map<string, string>();
let codesByName: Map<string, string> | undefined;

const canonical = (code: string): string => new Intl.Locale(code).language;

function listNames(): Map<string, string> {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  return new Map(
    codes
      .filter((code) => englishNames.of(code))
      .flatMap((code) =>
        [englishNames, new Intl.DisplayNames([code, 'en'], { type: 'language' })].map(
          (names) => [foldText(names.of(code)!), canonical(code)] as const,
        ),
      ),
  );
}

/**
 * The two-letter code of a language where it has one, else the three-letter code, and `''` for what is no language.
 * It reads `en-GB`, MARC's `fre`, and a name in English or in the language itself.
 */
export function languageCode(typed: string): string {
  const code = /^([a-z]{2,3})([-_].*)?$/.exec(typed.trim().toLowerCase())?.[1];
  if (!code) return typed ? ((codesByName ??= listNames()).get(foldText(typed)) ?? '') : '';
  if (!known.has(code)) known.set(code, NO_LANGUAGE.has(code) || !englishNames.of(code) ? '' : canonical(code));
  return known.get(code)!;
}
