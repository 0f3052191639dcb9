import { MINUTE_MS } from '../limits';
import type { Holiday, HoursRules, Outlook, ScheduleDay, Week } from '../schemas/hours';
import { addDays, datesFrom } from './calendar';
import { periodOf, planOn, roomPlanOn, type DayPlan } from './rules';
import { clockChanges, endOfDay, instantOf, offsetAt } from './zone';

/** Everything that decides when one library, or one of its rooms, is open. */
export interface Timetable {
  rules: HoursRules;
  holidays: Holiday[];
  timeZone: string;
  roomWeek?: Week;
}

function planFor(date: string, { rules, holidays, roomWeek }: Timetable): DayPlan | null {
  const library = planOn(date, rules, holidays);
  return roomWeek ? roomPlanOn(date, roomWeek, library) : library;
}

/** The days of which the rules say something, closed ones included. */
export function expandSchedule(timetable: Timetable, from: string, days: number): ScheduleDay[] {
  return datesFrom(from, days).flatMap((date) => {
    const plan = planFor(date, timetable);
    if (!plan) return [];
    const iso = (minutes: number): string => new Date(instantOf(date, minutes, timetable.timeZone)).toISOString();
    const periods = plan.stretches
      .map((stretch) => ({ ...periodOf(stretch), opensAt: iso(stretch.start), closesAt: iso(stretch.end) }))
      .filter(({ opensAt, closesAt }) => opensAt < closesAt);
    return { date, periods, source: plan.source, ...(plan.note && { note: plan.note }) };
  });
}

/** The coming days in the compact form that the phone works out a status from. Null when no hours are listed. */
export function expandOutlook(timetable: Timetable, today: string, days: number): Outlook | null {
  const { timeZone, rules, roomWeek } = timetable;
  if (!rules.week && !roomWeek) return null;
  // Yesterday is covered too, for a phone whose clock is slow, and the day before can reach into it past midnight.
  const start = instantOf(addDays(today, -1), 0, timeZone);
  const end = endOfDay(addDays(today, days - 1), timeZone);
  const sinceStart = (instant: number): number => (instant - start) / MINUTE_MS;
  const outlook: Outlook = {
    from: new Date(start).toISOString(),
    minutes: sinceStart(end),
    offsets: [
      [0, offsetAt(start, timeZone)],
      ...clockChanges(start, end, timeZone).map(([at, offset]): [number, number] => [sinceStart(at), offset]),
    ],
    periods: [],
    notes: [],
  };
  for (const date of datesFrom(addDays(today, -2), days + 2)) {
    const { stretches, note } = planFor(date, timetable)!;
    const at = (minutes: number): number => sinceStart(instantOf(date, minutes, timeZone));
    for (const stretch of stretches) {
      const [opens, closes] = [at(stretch.start), at(stretch.end)];
      if (closes > Math.max(opens, 0)) outlook.periods.push([opens, closes, stretch.selfService ? 1 : 0]);
    }
    if (!note) continue;
    const [last, dayEnd] = [outlook.notes.at(-1), sinceStart(endOfDay(date, timeZone))];
    if (last?.[1] === at(0) && last[2] === note) last[1] = dayEnd;
    else outlook.notes.push([at(0), dayEnd, note]);
  }
  outlook.periods.sort(([a], [b]) => a - b);
  return outlook;
}
