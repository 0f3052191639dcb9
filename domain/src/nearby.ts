import { nearestFirst, type Point } from './distance';
import { isOpen, openStatus } from './hours/status';
import type { Library } from './schemas/library';

const NEARBY_KM = 10;
const FARTHEST_KM = 50;
const MOST_NEARBY = 8;

/** The libraries that are open at `now` and have coordinates, nearest first. */
export function openByDistance(libraries: Library[], from: Point, now: number): (Library & { km: number })[] {
  const open = libraries.filter(({ outlook }) => isOpen(openStatus(outlook, now)));
  return nearestFirst(open, from).filter((library): library is Library & { km: number } => library.km !== null);
}

/** The open libraries within a short trip or, in the country, the nearest one within a longer one. */
export function openNearby(libraries: Library[], from: Point, now: number): Library[] {
  return openByDistance(libraries, from, now)
    .filter(({ km }, rank) => km <= (rank === 0 ? FARTHEST_KM : NEARBY_KM))
    .slice(0, MOST_NEARBY);
}
