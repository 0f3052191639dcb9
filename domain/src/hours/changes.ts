import type { ScheduleDay } from '../schemas/hours';
import { addDays, datesFrom, weekdayOf } from './calendar';
import { describePeriod } from './describe';

/** "10:00–13:00, 14:00–17:00 self-service", or "Closed". */
export function describeDay({ periods }: ScheduleDay): string {
  const parts = periods.map((period) => describePeriod(period) + (period.selfService ? ' self-service' : ''));
  return parts.join(', ') || 'Closed';
}

/** Whether a day departs from the week, and the season, that the library usually keeps. */
export const isChanged = ({ source }: ScheduleDay): boolean => source !== 'week' && source !== 'season';

export interface Change {
  from: string;
  to: string;
  closed: boolean;
  hours: string;
  reason: string;
}

/** A schedule's closures and special openings, with days that run together and are alike as one. */
export function changesIn(schedule: ScheduleDay[]): Change[] {
  const changes: Change[] = [];
  for (const day of schedule.filter(isChanged)) {
    const [hours, reason] = [describeDay(day), day.note ?? (day.source === 'closure' ? 'Regular closing day' : '')];
    const last = changes.at(-1);
    if (last && addDays(last.to, 1) === day.date && last.hours === hours && last.reason === reason) last.to = day.date;
    else changes.push({ from: day.date, to: day.date, closed: !day.periods.length, hours, reason });
  }
  return changes;
}

/** The weeks of the month `YYYY-MM`, Monday first, with null for the days of other months. */
export function monthGrid(month: string): (string | null)[][] {
  const first = `${month}-01`;
  const monday = addDays(first, -weekdayOf(first));
  return [0, 1, 2, 3, 4, 5]
    .map((week) => datesFrom(addDays(monday, 7 * week), 7).map((date) => (date.startsWith(month) ? date : null)))
    .filter((week) => week.some(Boolean));
}
