import { DateTime } from 'luxon';
import type { Region } from '../region';
import { describeRegion } from '../regionInfo';

/** Gives the date that an instant falls on in the region. */
export async function localDayIn(region: Region): Promise<(instant: number) => string> {
  const { timeZone } = await describeRegion(region);
  return (instant) => DateTime.fromMillis(instant, { zone: timeZone }).toISODate()!;
}
