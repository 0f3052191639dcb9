import { foldWords } from '../text/fold';

const UNSPACED_SCRIPTS = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\s,]+$/u;
const SUFFIX = /^(jr|sr|ii|iii|iv|ph\.? ?d|m\.?d|inc|ltd|llc)\.?$/i;
const ROLE = /^(author|editor|eds?|translator|trans|illustrator|ill|narrator|compiler|composer|performer)\.?$/i;
const DATES = /^((b|d|fl|ca|born|died|active|approximately)\.? ?)*-?\d{3,4}/i;
const PARTICLES = /^((van|von|de|del|della|der|den|di|da|du|dos|la|le|st\.?|saint) )+/i;
const FEWEST_EXAMPLES = 5;
const AGREEMENT = 0.85;
/** Authors with one name, which in `Plato, Desmond Lee` is not a surname. */
const SINGLE_NAMES = new Set(
  `aeschylus aesop anonymous aristophanes aristotle clamp colette confucius euripides hergé herodotus homer molière ovid
  plato plutarch rumi saki sappho sophocles stendhal thucydides unknown various virgil voltaire`.split(/\s+/),
);

/** Drops the full stop that ends a catalogue field, but not that of an initial, an abbreviation or an ellipsis. */
export function withoutFinalStop(text: string): string {
  return /(^|[\s.-])(\p{Lu}\p{M}*|Jr|Sr|Inc|Co|Ltd|etc|ed|Bros)\.$|\.\.$/u.test(text.slice(-8))
    ? text
    : text.replace(/\.$/, '');
}

function nameParts(name: string): string[] {
  return name
    .replace(/\([^()]*\)/g, '')
    .split(/[,،，]/)
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter((part, place) => part && !(place && (DATES.test(part) || ROLE.test(part))));
}

/** A person's name as it is spoken: `Milne, A. A. (Alan Alexander), 1882-1956.` gives `A. A. Milne`. */
export function naturalName(name: string): string {
  const parts = nameParts(name).map(withoutFinalStop);
  const [family = '', given = ''] = parts.filter((part, place) => !place || !SUFFIX.test(part));
  const suffixes = parts.slice(1).filter((part) => SUFFIX.test(part));
  if (given && UNSPACED_SCRIPTS.test(family + given)) return family + given;
  return [given, family, ...suffixes].join(' ').trim();
}

/** A name from two columns. The first may already be the whole of it. */
export function withSurname(name: string, surname: string): string {
  const phrase = (text: string): string => ` ${foldWords(text).join(' ')} `;
  const isWhole = phrase(name) !== phrase(surname) && phrase(name).includes(phrase(surname));
  return isWhole ? name : `${name} ${surname}`.trim();
}

/** What a comma does in an author field: turn one name round (`Le Guin, Ursula K.`), or separate people. */
export type CommaUse = 'inverts' | 'lists';

/** `sure` is false where it could be either, as in `Doyle, Arthur Conan` and `Slash, Anthony Bozza`. */
function readComma(text: string): { use: CommaUse; sure: boolean } | undefined {
  const [family = '', given, ...others] = nameParts(text).filter((part) => !SUFFIX.test(part));
  if (given === undefined) return undefined;
  const surely = (inverts: boolean) => ({ use: inverts ? 'inverts' : 'lists', sure: true }) as const;
  if (others.length) return surely(false);
  if (UNSPACED_SCRIPTS.test(text)) return surely(family.length === 1);
  if (UNSPACED_SCRIPTS.test(given)) return surely(false);
  const hasSingleName = [family, given].some((part) => SINGLE_NAMES.has(part.toLowerCase()));
  if (hasSingleName && /\s/.test(family + given)) return surely(false);
  const hasDates = text.split(',').some((part) => DATES.test(part.trim()));
  const surname = family.replace(PARTICLES, '');
  const endsInInitial = /(^|[\s.])\p{Lu}\.?$/u.test(given);
  if (hasDates || endsInInitial || !/[\s.]/.test(surname + given)) return surely(true);
  const inverts = !/[\s.]/.test(surname) || (!/[\s.]/.test(given) && !surname.includes('.'));
  return { use: inverts ? 'inverts' : 'lists', sure: false };
}

/** How the author fields of one file use commas, when nearly all of them agree. */
export function usualCommaUse(fields: string[]): CommaUse | undefined {
  const uses = fields.flatMap((field) => readComma(field.split(/[;|\n]/)[0]!)?.use ?? []);
  const agreed = (use: CommaUse): boolean => uses.filter((other) => other === use).length >= AGREEMENT * uses.length;
  return uses.length < FEWEST_EXAMPLES ? undefined : (['inverts', 'lists'] as const).find(agreed);
}

function isOneName(text: string, usual: CommaUse | undefined): boolean {
  const comma = readComma(text);
  return !comma || (comma.sure ? comma.use : (usual ?? comma.use)) === 'inverts';
}

/** The people that a typed author field names, each in natural order. `usual` settles a doubtful comma. */
export function splitNames(text: string, usual?: CommaUse): string[] {
  return text
    .split(/[;|\n]/)
    .flatMap((group) => {
      const sides = group.split(/ (?:and|&) /);
      return sides.every((side) => side.trim().includes(' ')) ? sides : [group];
    })
    .flatMap((group) =>
      isOneName(group, usual) ? [group] : group.split(/,(?! ?(?:Jr|Sr|II|III|IV|Ph\.?D|M\.D|Inc)\b)/),
    )
    .map(naturalName)
    .filter(Boolean);
}

/** The same for every way of writing one name: in either order, with or without dates, initials spaced or not. */
export function nameKey(name: string): string {
  const natural = naturalName(name);
  const words = foldWords(natural);
  if (UNSPACED_SCRIPTS.test(natural)) return words.join('');
  const initialsJoined = words.join(' ').replace(/(?<=(?:^| )\S) (?=\S(?: |$))/g, '');
  return initialsJoined.split(' ').sort().join(' ');
}
