import { invalid } from '../errors';
import type { Period, Week } from '../schemas/hours';
import { DAY_MINUTES, WEEKDAYS } from './calendar';
import { periodOf } from './rules';

// Reads opening hours as people type them. What cannot be read with certainty is refused with the reason.

export const MAX_HOURS_TEXT = 2000;
const NOON = 12 * 60;
const EARLIEST_OPENING = 6 * 60;

/** Lower case, with one kind of dash and single spaces. A line break separates as a semicolon does. */
export function plainText(text: string): string {
  if (text.length > MAX_HOURS_TEXT) throw invalid(`it is longer than ${MAX_HOURS_TEXT} characters`);
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−~]/gu, '-')
    .trim()
    .replace(/[\r\n]+/g, ';')
    .replace(/\s+/g, ' ');
}

export const WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun)(?:s|nes|rs?|ur)?(?:day)?s?\\b\\.?';
export const weekdayNamed = (word: string): number =>
  WEEKDAYS.findIndex((name) => name.toLowerCase().startsWith(word.slice(0, 3)));

const TO = ' ?(?:-|to|until|till|thru|through) ?';
const TIME = '(noon|midday|midnight|12 ?noon|\\d{1,2}(?:[:.h]?\\d\\d(?::00)?)?h?(?: ?[ap]\\.?m\\.?)?)';
const SELF_SERVICE = '(?:self[- ]?service|unstaffed)';
const RANGE = new RegExp(`${TIME}${TO}${TIME}(?!\\d)( ?\\(?${SELF_SERVICE}\\)?)?`, 'g');
const JOINERS = /^(?:[ ,;&/+|.]|and|open|from|hrs|hours)*$/;
const CLOSED = /^(?:closed?(?: all day)?|shut|off|none|no|x|-*)\.?$/;
const ALL_DAY = /\b(?:24 ?(?:hours|hrs|h(?! ?-))|24\/7|all day)\b/g;

interface Clock {
  minutes: number;
  /** Written so that it could be morning or afternoon, as `5` and `9:30` are but `05:00` and `5pm` are not. */
  loose: boolean;
}

function readClock(text: string): Clock {
  if (/noon|midday/.test(text)) return { minutes: NOON, loose: false };
  if (text === 'midnight') return { minutes: 0, loose: false };
  const [, hourText = '', minuteText = '0', half] = /^(\d\d??)(?:[:.h]?(\d\d)(?::00)?)?h? ?(?:([ap]).*)?$/.exec(text)!;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || hour * 60 + minute > DAY_MINUTES || (half === 'a' && hour > 12)) {
    throw invalid(`"${text}" is not a time of day`);
  }
  if (half) return { minutes: ((hour % 12) + (half === 'p' ? 12 : 0)) * 60 + minute, loose: false };
  return { minutes: hour * 60 + minute, loose: hour <= 12 && !hourText.startsWith('0') };
}

function readRange([text, from, to, selfService]: RegExpMatchArray): Period {
  const [opens, closes] = [readClock(from!), readClock(to!)];
  let [start, end] = [opens.minutes, closes.minutes];
  if (start === DAY_MINUTES) throw invalid(`"${text}" opens at 24:00`);
  // No library opens at two in the morning, so "2-5" and "2-5pm" are afternoons.
  if (opens.loose && start < EARLIEST_OPENING) start += NOON;
  else if (opens.loose && start + NOON < end && /p/.test(to!)) {
    throw invalid(`"${text}" could open in the morning or the evening; add "am" or "pm"`);
  }
  // "9-5" ends in the afternoon, but "13:00-11:00" and "10:00-10:00" are on the 24-hour clock and mean what they say.
  const on24HourClock = /^\d\d:\d\d$/.test(to!) && /^\d\d:\d\d$/.test(from!);
  if (closes.loose && !on24HourClock && end <= start && start < end + NOON) end += NOON;
  if (start === end)
    throw invalid(`"${text}" means closed in some files and open all day in others; write "closed" or "24 hours"`);
  return periodOf({ start, end, selfService: Boolean(selfService) });
}

/** One day's hours: `10:00-13:00,14:00-17:00`, `9.30am to 5pm`, `9-5`, `24 hours`, `closed`. */
export function parseDay(source: string): Period[] {
  const plain = plainText(source);
  if (CLOSED.test(plain)) return [];
  const text = plain.replace(ALL_DAY, '00:00-24:00');
  const ranges = [...text.matchAll(RANGE)];
  if (!ranges.length || !JOINERS.test(text.replace(RANGE, ' '))) {
    throw invalid(`"${source}" is not hours such as 10:00-13:00,14:00-17:00 or "closed"`);
  }
  return ranges.map(readRange);
}

const DAY_RANGE = `(${WEEKDAY})(?:${TO}(${WEEKDAY}))?|(daily|every ?day|weekdays|weekends?)`;
const DAY_LIST = new RegExp(`(?:\\b(?:${DAY_RANGE})(?:[ ,&/]|and)*)+:?|${SELF_SERVICE}:`, 'g');

/** The weekdays of `Mon-Wed, Fri`, `Sat & Sun`, `daily` or `weekends`, or undefined if the text is anything else. */
export function parseWeekdays(text: string): number[] | undefined {
  const pattern = new RegExp(DAY_RANGE, 'g');
  if (!/^(?:[ ,&/:]|and)*$/.test(text.replace(pattern, ''))) return undefined;
  const weekdays = [...text.matchAll(pattern)].flatMap(([, from, to = from, group]) => {
    if (group)
      return group === 'weekdays' ? [0, 1, 2, 3, 4] : group.startsWith('weekend') ? [5, 6] : [...WEEKDAYS.keys()];
    const [first, last] = [weekdayNamed(from!), weekdayNamed(to!)];
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, day) => (first + day) % 7);
  });
  return weekdays.length ? weekdays : undefined;
}

/** A whole week in one text: `Mon-Fri 9-5; Sat 10-1`. Days that it does not name are closed. */
export function parseWeek(source: string): Week {
  const text = plainText(source);
  if (text === '24/7') return parseWeek('daily 24 hours');
  const headings = [...text.matchAll(DAY_LIST)];
  const unreadable = invalid(`"${source}" is not a week such as "Mon-Fri 09:00-17:00; Sat 10:00-13:00"`);
  if (!headings.length || !JOINERS.test(text.slice(0, headings[0]!.index))) throw unreadable;
  const week: Week = WEEKDAYS.map(() => []);
  let selfService = false;
  headings.forEach((heading, place) => {
    const hours = text.slice(heading.index + heading[0].length, headings[place + 1]?.index).replace(/^ |[ ,;.]+$/g, '');
    const weekdays = parseWeekdays(heading[0]);
    if (Boolean(weekdays) !== Boolean(hours)) throw unreadable;
    selfService ||= !weekdays;
    const periods = parseDay(hours).map((period) => (selfService ? { ...period, selfService } : period));
    for (const weekday of weekdays ?? []) week[weekday] = periods.length ? [...week[weekday]!, ...periods] : [];
  });
  return week;
}
