import { invalid } from '../errors';
import type { DatedException, HoursRules, RecurringClosure } from '../schemas/hours';
import { isDate, isYearlyDate, MONTHS, twoDigits } from './calendar';
import { describeClosure } from './describe';
import { parseWeekdays, plainText, WEEKDAY, weekdayNamed } from './parseHours';
import { LAST } from './rules';

export interface Closures {
  /** Closed every week. */
  weekdays: number[];
  closures: RecurringClosure[];
  exceptions: DatedException[];
}

const ORDINAL = /\b(?:(1st|first)|(2nd|second)|(3rd|third)|(4th|fourth)|(5th|fifth)|(last|final))\b/g;
const MONTHLY = new RegExp(`^(.+) (${WEEKDAY})(?: (?:of|in) (?:the|each|every) month| monthly)?$`);
const MONTH = `(${MONTHS.map((name) => name.slice(0, 3).toLowerCase()).join('|')})[a-z]*\\.?`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?:[ ,-]+(\\d{4}|\\d\\d))?';
const DAY_FIRST = new RegExp(`^${DAY}(?: of |[ -])?${MONTH}${YEAR}$`);
const MONTH_FIRST = new RegExp(`^${MONTH}[ -]?${DAY}${YEAR}$`);
const NAMED_DAYS = new Map([
  ['christmas eve', '12-24'],
  ['christmas day', '12-25'],
  ['boxing day', '12-26'],
  ['new years eve', '12-31'],
  ['new years day', '01-01'],
]);
/** The region's holiday calendar covers these. */
const HOLIDAYS = /^(?:(?:public|bank|national|legal) )?holidays?$|^(?:none|no|never|n\/a|-)$/;

const monthNamed = (word: string): number => MONTHS.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

function dateOf(year: string | undefined, month: string | number, day: string): string | undefined {
  const yearly = `${twoDigits(Number(month))}-${twoDigits(Number(day))}`;
  if (!year) return isYearlyDate(yearly) ? yearly : undefined;
  const date = `${year.padStart(4, '20')}-${yearly}`;
  return isDate(date) ? date : undefined;
}

/** `YYYY-MM-DD`, or `MM-DD` for a date without a year. */
function readDate(text: string): string | undefined {
  let match =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ t]00:00(?::00)?)?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (match) return dateOf(match[1], match[2]!, match[3]!);
  if ((match = DAY_FIRST.exec(text))) return dateOf(match[3], monthNamed(match[2]!), match[1]!);
  if ((match = MONTH_FIRST.exec(text))) return dateOf(match[3], monthNamed(match[1]!), match[2]!);
  match = /^(\d\d?)([-/.])(\d\d?)(?:\2(\d{4}|\d\d))?$/.exec(text);
  if (!match) return NAMED_DAYS.get(text.replace(/['’]/g, ''));
  const [, first = '', separator, second = '', year] = match;
  const [monthFirst, dayFirst] = [dateOf(year, first, second), dateOf(year, second, first)];
  const isOurForm = separator === '-' && !year;
  if (monthFirst && dayFirst && monthFirst !== dayFirst && !isOurForm) {
    throw invalid(`"${text}" could be ${dayFirst} or ${monthFirst}; write it in one of those ways`);
  }
  return monthFirst ?? dayFirst;
}

function readMonthly(text: string, note: string): RecurringClosure | undefined {
  const [, which = '', weekday = ''] = MONTHLY.exec(text) ?? [];
  const places = [...which.matchAll(ORDINAL)].map((match) => match.findLastIndex(Boolean));
  if (!places.length || !/^(?:[ ,&/+]|and)*$/.test(which.replace(ORDINAL, ''))) return undefined;
  const nth = [...new Set(places)].sort().map((place) => (place === 6 ? LAST : place));
  return { every: 'month', weekday: weekdayNamed(weekday), nth, note };
}

function readItem(item: string): Partial<Closures> | undefined {
  const [, rule = item, note = ''] = /^([^(]*)\((.*)\)\s*$/s.exec(item) ?? [];
  const text = plainText(rule).replace(/^(?:(?:closed:?|on|every|the|and) )+/, '');
  if (HOLIDAYS.test(text)) return {};
  const weekdays = parseWeekdays(text);
  if (weekdays) return { weekdays };
  const monthly = readMonthly(text, note);
  if (monthly) return { closures: [monthly] };
  const dates = text.split(/ (?:to|until|-) | ?\.\. ?|(?<=\d{4}-\d\d-\d\d)[-/]/).map(readDate);
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to || dates.length > 2) return undefined;
  if (isDate(from) && isDate(to) && from <= to) return { exceptions: [{ from, to, periods: [], note }] };
  return from === to ? { closures: [{ every: 'year', date: from, note }] } : undefined;
}

const MAX_COMMAS_IN_ITEM = 6;

/** Commas part items as in "Sundays, 12-25", but also join them as in "1st, 3rd Monday" and "April 2, 2027". */
function readItems(text: string): Partial<Closures>[] {
  const pieces = text.split(/,(?![^(]*\))/).filter((piece) => piece.trim());
  const items: Partial<Closures>[] = [];
  while (pieces.length) {
    let length = Math.min(pieces.length, MAX_COMMAS_IN_ITEM);
    let item: Partial<Closures> | undefined;
    while (length && !(item = readItem(pieces.slice(0, length).join(',')))) length--;
    if (!item) throw invalid(`"${pieces.join(',').trim()}" is not a closure such as 2nd Monday, 12-25 or 2027-04-02`);
    items.push(item);
    pieces.splice(0, length);
  }
  return items;
}

const MAX_CLOSURES_TEXT = 20_000;

/** `2nd and 4th Monday; last Friday; Sundays; 12-25; 2027-04-02 to 2027-04-09 (Repairs)`. */
export function parseClosures(source: string): Closures {
  if (source.length > MAX_CLOSURES_TEXT) throw invalid(`it is longer than ${MAX_CLOSURES_TEXT} characters`);
  const items = source.split(/[;|\n](?![^(]*\))/).flatMap(readItems);
  return {
    weekdays: items.flatMap((item) => item.weekdays ?? []),
    closures: items.flatMap((item) => item.closures ?? []),
    exceptions: items.flatMap((item) => item.exceptions ?? []),
  };
}

/** A library's closures, without their reasons, as text that `parseClosures` reads. */
export function writeClosures({ closures, exceptions }: Pick<HoursRules, 'closures' | 'exceptions'>): string {
  return [
    ...closures.map(describeClosure),
    ...exceptions
      .filter(({ periods }) => !periods.length)
      .map(({ from, to }) => (from === to ? from : `${from} to ${to}`)),
  ].join('; ');
}
