import type { Holiday, HoursRules, Period, RecurringClosure, Week } from '../schemas/hours';
import { dayAndMonth, shortWeekday, WEEKDAYS } from './calendar';
import { LAST, seasonOn } from './rules';

export const HOURS_NOT_LISTED = 'Hours not listed';

export const describePeriod = ({ opens, closes }: Period): string =>
  opens === '00:00' && closes === '24:00' ? '24 hours' : `${opens}–${closes}`;

/** "Mon–Wed, Fri" for the weekdays 0, 1, 2 and 4. */
function describeWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Daily';
  const runs: number[][] = [];
  for (const weekday of weekdays) {
    if (runs.at(-1)?.at(-1) === weekday - 1) runs.at(-1)!.push(weekday);
    else runs.push([weekday]);
  }
  return runs
    .map((run) => run.map(shortWeekday))
    .map((names) => (names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ')))
    .join(', ');
}

function groupDays(week: Week, selfService: boolean): string {
  const groups = new Map<string, number[]>();
  week.forEach((periods, weekday) => {
    const times = periods
      .filter((period) => Boolean(period.selfService) === selfService)
      .map(describePeriod)
      .sort()
      .join(', ');
    if (times) groups.set(times, [...(groups.get(times) ?? []), weekday]);
  });
  return [...groups].map(([times, weekdays]) => `${describeWeekdays(weekdays)} ${times}`).join('; ');
}

/** "Mon–Fri 09:00–18:00; Sat 10:00–13:00. Self-service: Daily 07:00–22:00". */
export function describeWeek(week: Week): string {
  const selfService = groupDays(week, true);
  const parts = [groupDays(week, false), selfService && `Self-service: ${selfService}`];
  return parts.filter(Boolean).join('. ') || 'Closed all week';
}

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];

/** "2nd and 4th Monday", "Last Friday", "25 December". */
export function describeClosure(closure: RecurringClosure): string {
  if (closure.every === 'year') return dayAndMonth(closure.date);
  const names = ORDINALS.filter((_, index) => closure.nth.includes(index + 1));
  if (closure.nth.includes(LAST)) names.push(names.length ? 'last' : 'Last');
  const which = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return `${which} ${WEEKDAYS[closure.weekday]}`;
}

/** A library's `hours` and `closedDays`, for the season that `today` is in. */
export function summarise(
  rules: HoursRules,
  holidays: Holiday[],
  today: string,
): { hours: string; closedDays: string[] } {
  const closures = rules.closures.map(describeClosure);
  if (!rules.week) return { hours: rules.text || HOURS_NOT_LISTED, closedDays: closures };
  const season = seasonOn(today, rules);
  const week = season?.week ?? rules.week;
  return {
    hours: season ? `${season.name}: ${describeWeek(week)}` : describeWeek(week),
    closedDays: [
      ...WEEKDAYS.filter((_, weekday) => !week[weekday]!.length),
      ...closures,
      ...(rules.followsHolidays && holidays.length ? ['Public holidays'] : []),
    ],
  };
}
