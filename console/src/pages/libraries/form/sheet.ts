import { isYearlyDate, WEEKDAYS } from '@library/domain/hours/calendar';
import { describePeriod } from '@library/domain/hours/describe';
import { parseDay } from '@library/domain/hours/parseHours';
import { ACCESS_FACTS, type AccessFact } from '@library/domain/libraryFacts';
import type { DatedException, HoursRules, Period, RecurringClosure, Week } from '@library/domain/schemas/hours';
import type { LibraryDraft, LibraryNotice, LibraryRecord } from '@library/domain/schemas/libraryDraft';
import { CallFailure } from '../../../api/http';

// A sheet is a library as its form holds it: hours are typed text, and nothing is null. Its fields keep the paths of
// the draft's, so that the server's refusals land beside them.

type Typed<Record> = { [Key in keyof Record]: null extends Record[Key] ? NonNullable<Record[Key]> | '' : Record[Key] };
type Item<Key extends 'notices' | 'events'> = Typed<LibraryDraft[Key][number]>;

export interface HoursSheet extends Pick<HoursRules, 'text' | 'followsHolidays'> {
  listed: boolean;
  week: string[];
  seasons: { name: string; from: string; to: string; yearly: boolean; week: string[] }[];
  closures: { every: 'month' | 'year'; weekday: string; nth: string[]; date: string; note: string }[];
  exceptions: { from: string; to: string; periods: string; note: string }[];
}

export interface Sheet extends Typed<Omit<LibraryDraft, 'hours' | 'access' | 'floors' | 'notices' | 'events'>> {
  hours: HoursSheet;
  access: Record<AccessFact, '' | 'true' | 'false'>;
  floors: {
    name: string;
    description: string;
    rooms: { name: string; description: string; ownHours: boolean; week: string[] }[];
  }[];
  notices: Item<'notices'>[];
  events: Item<'events'>[];
  photos: LibraryRecord['photos'];
}

export const BLANK_WEEK = WEEKDAYS.map(() => '');
export const BLANK_CLOSURE: HoursSheet['closures'][number] = {
  every: 'month',
  weekday: '0',
  nth: ['1'],
  date: '',
  note: '',
};

/** A date box needs a year, so a yearly date is shown in this one, or in a leap year if it has to be. */
export const withYear = (date: string): string =>
  isYearlyDate(date) ? `${date === '02-29' ? 2000 : new Date().getFullYear()}-${date}` : date;
export const withoutYear = (date: string): string => date.slice(-5);

export const typeDay = (periods: Period[]): string =>
  periods.map((period) => describePeriod(period) + (period.selfService ? ' self-service' : '')).join(', ');
const typeWeek = (week: Week | null): string[] => week?.map(typeDay) ?? BLANK_WEEK;
const perFact = <Value>(valueOf: (fact: AccessFact) => Value): Record<AccessFact, Value> =>
  Object.fromEntries(ACCESS_FACTS.map((fact) => [fact, valueOf(fact)])) as Record<AccessFact, Value>;

function typeHours(hours: HoursRules): HoursSheet {
  return {
    ...hours,
    listed: hours.week !== null,
    week: typeWeek(hours.week),
    seasons: hours.seasons.map(({ name, from, to, week }) => ({
      name,
      from: withYear(from),
      to: withYear(to),
      yearly: isYearlyDate(from),
      week: typeWeek(week),
    })),
    closures: hours.closures.map((closure) =>
      closure.every === 'year'
        ? { ...BLANK_CLOSURE, ...closure, date: withYear(closure.date) }
        : { ...BLANK_CLOSURE, ...closure, weekday: String(closure.weekday), nth: closure.nth.map(String) },
    ),
    exceptions: hours.exceptions.map((exception) => ({ ...exception, periods: typeDay(exception.periods) })),
  };
}

export function sheetOf({ id, version, updatedAt, ...library }: LibraryRecord): Sheet {
  return {
    ...library,
    code: library.code ?? '',
    lat: library.lat ?? '',
    lng: library.lng ?? '',
    timeZone: library.timeZone ?? '',
    hours: typeHours(library.hours),
    access: perFact((fact) => `${library.access[fact] ?? ''}` as const),
    floors: library.floors.map((floor) => ({
      ...floor,
      rooms: floor.rooms.map((room) => ({ ...room, ownHours: room.week !== null, week: typeWeek(room.week) })),
    })),
    notices: library.notices.map((notice) => ({ ...notice, from: notice.from ?? '' })),
    events: library.events.map((event) => ({ ...event, starts: event.starts ?? '', ends: event.ends ?? '' })),
  };
}

type ReadDay = (text: string, field: string) => Period[];

/** Runs `build`, and then refuses all the days that it could not read at once, as the server would. */
export function readingDays<Result>(build: (readDay: ReadDay) => Result): Result {
  const fields: Record<string, string> = {};
  const result = build((text, field) => {
    try {
      return parseDay(text);
    } catch (error) {
      fields[field] = (error as Error).message;
      return [];
    }
  });
  const [message] = Object.values(fields);
  if (message) throw new CallFailure({ code: 'invalid', message, fields });
  return result;
}

const readWeek = (week: string[], field: string, readDay: ReadDay): Week =>
  week.map((text, weekday) => readDay(text, `${field}.${weekday}`));

function readClosure(
  { every, weekday, nth, date, note }: HoursSheet['closures'][number],
  at: number,
): RecurringClosure {
  if (every === 'year') return { every, date: withoutYear(date), note };
  const message = `Tick at least one week of the month for recurring closure ${at + 1}.`;
  if (!nth.length)
    throw new CallFailure({ code: 'invalid', message, fields: { [`hours.closures.${at}.nth`]: message } });
  return { every, weekday: Number(weekday), nth: nth.map(Number), note };
}

export const readException = (
  { from, to, periods, note }: HoursSheet['exceptions'][number],
  path: string,
  readDay: ReadDay,
): DatedException => ({ from, to: to || from, periods: readDay(periods, `${path}.periods`), note });

export const readNotice = (notice: Item<'notices'>): LibraryNotice => ({ ...notice, from: notice.from || null });

function readHours({ listed, ...hours }: HoursSheet, readDay: ReadDay): HoursRules {
  return {
    ...hours,
    week: listed ? readWeek(hours.week, 'hours.week', readDay) : null,
    seasons: hours.seasons.map(({ name, from, to, yearly, week }, at) => ({
      name,
      from: yearly ? withoutYear(from) : from,
      to: yearly ? withoutYear(to) : to,
      week: readWeek(week, `hours.seasons.${at}.week`, readDay),
    })),
    closures: hours.closures.map(readClosure),
    exceptions: hours.exceptions.map((exception, at) => readException(exception, `hours.exceptions.${at}`, readDay)),
  };
}

const orNull = <Value>(value: Value | ''): Value | null => (value === '' ? null : value);

export function draftOf(sheet: Sheet): LibraryDraft {
  return readingDays((readDay) => ({
    ...sheet,
    code: orNull(sheet.code.trim()),
    lat: orNull(sheet.lat),
    lng: orNull(sheet.lng),
    timeZone: orNull(sheet.timeZone.trim()),
    hours: readHours(sheet.hours, readDay),
    access: perFact((fact) => (sheet.access[fact] ? sheet.access[fact] === 'true' : null)),
    floors: sheet.floors.map((floor, level) => ({
      ...floor,
      rooms: floor.rooms.map(({ ownHours, week, ...room }, at) => ({
        ...room,
        week: ownHours ? readWeek(week, `floors.${level}.rooms.${at}.week`, readDay) : null,
      })),
    })),
    notices: sheet.notices.map(readNotice),
    events: sheet.events.map((event) => ({ ...event, starts: orNull(event.starts), ends: orNull(event.ends) })),
  }));
}
