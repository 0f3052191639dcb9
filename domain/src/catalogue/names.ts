import { foldWords } from '../text/fold';

const UNSPACED_SCRIPTS = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\s,]+$/u;
const SUFFIX = /^(jr|sr|ii|iii|iv|ph\.? ?d|m\.?d|inc|ltd|llc)\.?$/i;
const ROLE = /^(author|editor|eds?|translator|trans|illustrator|ill|narrator|compiler|composer|performer)\.?$/i;
const DATES = /^((b|d|fl|ca|born|died|active|approximately)\.? ?)*-?\d{3,4}/i;
const PARTICLES = /^((van|von|de|del|della|der|den|di|da|du|dos|la|le|st\.?|saint) )+/i;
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

/** Whether `Le Guin, Ursula K.` is one name turned round, rather than a list like `Neil Gaiman, Terry Pratchett`. */
function isInverted(text: string): boolean {
  const [family = '', given, ...others] = nameParts(text).filter((part) => !SUFFIX.test(part));
  if (given === undefined || others.length) return given === undefined;
  if (UNSPACED_SCRIPTS.test(text)) return family.length === 1;
  if (UNSPACED_SCRIPTS.test(given)) return false;
  if ([family, given].some((part) => SINGLE_NAMES.has(part.toLowerCase())) && /\s/.test(family + given)) return false;
  const hasDates = text.split(',').some((part) => DATES.test(part.trim()));
  const surname = family.replace(PARTICLES, '');
  const endsInInitial = /(^|[\s.])\p{Lu}\.?$/u.test(given);
  return hasDates || endsInInitial || !/[\s.]/.test(surname) || (!/[\s.]/.test(given) && !surname.includes('.'));
}

/** The people that a typed author field names, each in natural order. */
export function splitNames(text: string): string[] {
  return text
    .split(/[;|\n]/)
    .flatMap((group) => {
      const sides = group.split(/ (?:and|&) /);
      return sides.every((side) => side.trim().includes(' ')) ? sides : [group];
    })
    .flatMap((group) => (isInverted(group) ? [group] : group.split(/,(?! ?(?:Jr|Sr|II|III|IV|Ph\.?D|M\.D|Inc)\b)/)))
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
