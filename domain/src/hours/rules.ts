import type { DatedException, Holiday, HoursRules, Period, RecurringClosure, Season, Week } from '../schemas/hours';
import { addDays, DAY_MINUTES, dayOfMonth, daysBetween, minutesOf, timeAt, weekdayOf } from './calendar';

export const NO_HOURS: HoursRules = {
  week: null,
  text: '',
  seasons: [],
  closures: [],
  exceptions: [],
  followsHolidays: true,
};

/** The `nth` of a monthly closure that means the month's last. */
export const LAST = -1;

/** A period in minutes after the midnight that began its day. Both may pass 24 hours. */
export interface Stretch {
  start: number;
  end: number;
  selfService: boolean;
}

export interface DayPlan {
  stretches: Stretch[];
  /** The rule that decided the day. */
  source: 'week' | 'season' | 'closure' | 'holiday' | 'exception';
  note: string;
}

export function stretchOf({ opens, closes, selfService = false }: Period): Stretch {
  const [start, end] = [minutesOf(opens), minutesOf(closes)];
  return { start, end: end > start ? end : end + DAY_MINUTES, selfService };
}

export function periodOf({ start, end, selfService }: Stretch): Period {
  const closes = end === DAY_MINUTES && start === 0 ? '24:00' : timeAt(end);
  return { opens: timeAt(start), closes, ...(selfService && { selfService }) };
}

/** A day's periods in order and without overlaps. Where staffed and self-service hours overlap, staff are there. */
export function untangle(periods: Period[]): Stretch[] {
  const given = periods.map(stretchOf);
  const edges = [...new Set(given.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
  const stretches: Stretch[] = [];
  edges.slice(1).forEach((end, index) => {
    const start = edges[index]!;
    const covering = given.filter((stretch) => stretch.start <= start && end <= stretch.end);
    if (!covering.length) return;
    const selfService = covering.every((stretch) => stretch.selfService);
    const last = stretches.at(-1);
    if (last?.end === start && last.selfService === selfService) last.end = end;
    else stretches.push({ start, end, selfService });
  });
  return stretches;
}

/** Whether `date` is the given day, which recurs every year when it has none. */
const fallsOn = (date: string, day: string): boolean => date.endsWith(day);

function inSeason(date: string, { from, to }: Season): boolean {
  const day = date.slice(-from.length);
  return from <= to ? from <= day && day <= to : from <= day || day <= to;
}

function closes(date: string, closure: RecurringClosure): boolean {
  if (closure.every === 'year') return fallsOn(date, closure.date);
  if (weekdayOf(date) !== closure.weekday) return false;
  const isLast = dayOfMonth(addDays(date, 7)) <= 7;
  return closure.nth.includes(Math.ceil(dayOfMonth(date) / 7)) || (isLast && closure.nth.includes(LAST));
}

/** Of several exceptions on one day the shortest holds, and of equals the one added last. */
function exceptionOn(date: string, exceptions: DatedException[]): DatedException | undefined {
  return exceptions
    .filter(({ from, to }) => from <= date && date <= to)
    .sort((a, b) => daysBetween(b.from, b.to) - daysBetween(a.from, a.to))
    .at(-1);
}

export const seasonOn = (date: string, { seasons }: HoursRules): Season | undefined =>
  seasons.find((season) => inSeason(date, season));

/**
 * What the rules say of one day, or null when they say nothing. An exception wins over a holiday, a holiday over a
 * recurring closure, that over a season, and a season over the usual week.
 */
export function planOn(date: string, rules: HoursRules, holidays: Holiday[]): DayPlan | null {
  const exception = exceptionOn(date, rules.exceptions);
  if (exception) return { stretches: untangle(exception.periods), source: 'exception', note: exception.note };
  if (!rules.week) return null;
  const holiday = rules.followsHolidays ? holidays.find((day) => fallsOn(date, day.date)) : undefined;
  if (holiday) return { stretches: [], source: 'holiday', note: holiday.name };
  const closure = rules.closures.find((rule) => closes(date, rule));
  if (closure) return { stretches: [], source: 'closure', note: closure.note };
  const season = seasonOn(date, rules);
  const stretches = untangle((season?.week ?? rules.week)[weekdayOf(date)]!);
  return { stretches, source: season ? 'season' : 'week', note: season?.name ?? '' };
}

/** A room keeps its own week, but on a day when the library's hours are changed it opens only while the library does. */
export function roomPlanOn(date: string, week: Week, library: DayPlan | null): DayPlan {
  const own = untangle(week[weekdayOf(date)]!);
  if (!library || library.source === 'week') return { stretches: own, source: 'week', note: '' };
  const stretches = own
    .flatMap((room) =>
      library.stretches.map((open) => ({
        ...room,
        start: Math.max(room.start, open.start),
        end: Math.min(room.end, open.end),
      })),
    )
    .filter(({ start, end }) => start < end);
  return { ...library, stretches };
}
