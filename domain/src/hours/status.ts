import { MINUTE_MS } from '../limits';
import type { Outlook } from '../schemas/hours';
import { dateAt, daysBetween, shortDate, shortWeekday, weekdayOf } from './calendar';
import { HOURS_NOT_LISTED } from './describe';

export interface OpenStatus {
  /** `unknown` claims nothing: no hours are listed, or the phone's copy of them has run out. */
  state: 'open' | 'closing' | 'closed' | 'unknown';
  label: string;
  /** Why today is unusual, if it is. */
  note?: string;
  /** While open: whether staff are there, when that is worth saying. */
  staffing?: string;
}

const SOON_MINUTES = 60;

export const isOpen = ({ state }: OpenStatus): boolean => state === 'open' || state === 'closing';

const minuteOf = (outlook: Outlook, now: number): number => (now - Date.parse(outlook.from)) / MINUTE_MS;

/** What the library's own calendar and clock show at a minute of its outlook. */
function wallClock({ from, offsets }: Outlook, minute: number): { date: string; time: string } {
  const [, offset] = offsets.filter(([since]) => since <= minute).pop() ?? offsets[0]!;
  const wall = Date.parse(from) + (minute + offset) * MINUTE_MS;
  return { date: dateAt(wall), time: new Date(wall).toISOString().slice(11, 16) };
}

export const localToday = (outlook: Outlook, now: number): string => wallClock(outlook, minuteOf(outlook, now)).date;

/** "14:00" today, "Tue 09:00" within the week, "Tue 19 Jan" after that. */
function nameMoment(outlook: Outlook, minute: number, current: number): string {
  const { date, time } = wallClock(outlook, minute);
  const daysAhead = daysBetween(wallClock(outlook, current).date, date);
  if (daysAhead === 0) return time;
  return daysAhead < 7 ? `${shortWeekday(weekdayOf(date))} ${time}` : shortDate(date);
}

/** When the periods that cover `minute`, and those that follow on without a gap, come to an end. */
function endOfRun(periods: Outlook['periods'], minute: number): number {
  return periods.reduce((end, [opens, closes]) => (opens <= end && end < closes ? closes : end), minute);
}

function whileOpen(outlook: Outlook, current: number, closes: number): OpenStatus {
  // The small hours need no day: "Open until 02:00" is clear on the evening before.
  const name = (minute: number): string => {
    if (minute - current >= 18 * 60) return nameMoment(outlook, minute, current);
    const { time } = wallClock(outlook, minute);
    return time === '00:00' ? 'midnight' : time;
  };
  const staffed = outlook.periods.filter(([, , selfService]) => !selfService);
  const staffLeave = endOfRun(staffed, current);
  const staffCome = staffed.find(([opens]) => current < opens && opens < closes)?.[0];
  let staffing: string | undefined;
  if (staffLeave === current) staffing = staffCome ? `Self-service until ${name(staffCome)}` : 'Self-service';
  else if (staffLeave < closes) staffing = `Staffed until ${name(staffLeave)}`;

  if (closes >= outlook.minutes) return { state: 'open', label: 'Open now', staffing };
  const left = Math.ceil(closes - current);
  return left < SOON_MINUTES
    ? { state: 'closing', label: `Closes in ${left} min`, staffing }
    : { state: 'open', label: `Open until ${name(closes)}`, staffing };
}

/** A library's status at an instant. The phone's own time zone plays no part. */
export function openStatus(outlook: Outlook | null, now: number): OpenStatus {
  if (!outlook) return { state: 'unknown', label: HOURS_NOT_LISTED };
  const current = minuteOf(outlook, now);
  if (current < 0 || current >= outlook.minutes) return { state: 'unknown', label: 'Hours need updating' };
  const note = outlook.notes.find(([from, until]) => from <= current && current < until)?.[2];
  const closes = endOfRun(outlook.periods, current);
  if (closes > current) return { ...whileOpen(outlook, current, closes), note };
  const next = outlook.periods.find(([opens]) => opens > current);
  return { state: 'closed', label: next ? `Closed, opens ${nameMoment(outlook, next[0], current)}` : 'Closed', note };
}
