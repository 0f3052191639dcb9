import { IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../limits';
import { DAY_MINUTES, dateAt } from './calendar';

// The server's side of time zones. The app never imports this file.

const MAX_REMEMBERED_DAYS = 20_000;
const midnightOffsets = new Map<string, number>();

/** Asking the system's zone data is slow, and every library of a region asks about the same few days. */
function offsetAtUtcMidnight(day: number, timeZone: string): number {
  const key = `${day} ${timeZone}`;
  let offset = midnightOffsets.get(key);
  if (offset === undefined) {
    if (midnightOffsets.size >= MAX_REMEMBERED_DAYS) midnightOffsets.clear();
    midnightOffsets.set(key, (offset = IANAZone.create(timeZone).offset(day * DAY_MS)));
  }
  return offset;
}

/** The zone's minutes ahead of UTC at an instant. */
export function offsetAt(instant: number, timeZone: string): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(day, timeZone);
  return offset === offsetAtUtcMidnight(day + 1, timeZone) ? offset : IANAZone.create(timeZone).offset(instant);
}

export const localDate = (instant: number, timeZone: string): string =>
  dateAt(instant + offsetAt(instant, timeZone) * MINUTE_MS);

/** The instants at which the zone's offset changes between two others, with the offset from then on. */
export function clockChanges(from: number, until: number, timeZone: string): [instant: number, offset: number][] {
  const changes: [number, number][] = [];
  for (let day = Math.floor(from / DAY_MS); day * DAY_MS < until; day++) {
    const after = offsetAtUtcMidnight(day + 1, timeZone);
    if (after !== offsetAtUtcMidnight(day, timeZone)) changes.push([changeOn(day, timeZone), after]);
  }
  return changes.filter(([instant]) => from < instant && instant < until);
}

function changeOn(day: number, timeZone: string): number {
  let [early, late] = [day * DAY_MINUTES, (day + 1) * DAY_MINUTES];
  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (offsetAt(middle * MINUTE_MS, timeZone) === offsetAtUtcMidnight(day, timeZone)) early = middle;
    else late = middle;
  }
  return late * MINUTE_MS;
}

/**
 * When the zone's clocks first show `minutes` past the midnight that begins `date`, or jump past it. So a time that is
 * repeated in autumn means its first coming, and one that is skipped in spring means the moment of the change.
 */
export function instantOf(date: string, minutes: number, timeZone: string): number {
  const wall = Date.parse(date) + minutes * MINUTE_MS;
  const day = Math.floor(wall / DAY_MS);
  const [before, after] = [offsetAtUtcMidnight(day - 1, timeZone), offsetAtUtcMidnight(day + 2, timeZone)];
  if (before === after) return wall - before * MINUTE_MS;
  const [change] = clockChanges((day - 1) * DAY_MS, (day + 3) * DAY_MS, timeZone)[0]!;
  const byOldClock = wall - before * MINUTE_MS;
  return byOldClock < change ? byOldClock : Math.max(change, wall - after * MINUTE_MS);
}

export const endOfDay = (date: string, timeZone: string): number => instantOf(date, DAY_MINUTES, timeZone);
