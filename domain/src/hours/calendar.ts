import { DAY_MS } from '../limits';

// Dates are `YYYY-MM-DD` and times `HH:MM`, both as posted on a library's door. Nothing here knows of time zones.

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;
export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;
export const DAY_MINUTES = 24 * 60;

export const dateAt = (utcMs: number): string => new Date(utcMs).toISOString().slice(0, 10);
export const addDays = (date: string, days: number): string => dateAt(Date.parse(date) + days * DAY_MS);
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;
export const datesFrom = (from: string, days: number): string[] =>
  Array.from({ length: days }, (_, day) => addDays(from, day));

export function isDate(date: string): boolean {
  const ms = Date.parse(date);
  return /^\d{4}-\d\d-\d\d$/.test(date) && !Number.isNaN(ms) && dateAt(ms) === date;
}

/** A day of every year, `MM-DD`. */
export const isYearlyDate = (date: string): boolean => isDate(`2000-${date}`);

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % 7;
export const shortWeekday = (weekday: number): string => WEEKDAYS[weekday]!.slice(0, 3);
export const dayOfMonth = (date: string): number => Number(date.slice(-2));
export const monthName = (date: string): string => MONTHS[Number(date.slice(-5, -3)) - 1]!;

/** "25 December", of a date with or without its year. */
export const dayAndMonth = (date: string): string => `${dayOfMonth(date)} ${monthName(date)}`;

/** "Fri 25 Dec". */
export const shortDate = (date: string): string =>
  `${shortWeekday(weekdayOf(date))} ${dayOfMonth(date)} ${monthName(date).slice(0, 3)}`;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');
export const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const timeAt = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
