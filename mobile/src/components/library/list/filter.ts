import { isOpen, openStatus } from '@library/domain/hours/status';
import type { AccessFact } from '@library/domain/libraryFacts';
import type { Library } from '@library/domain/schemas/library';

export interface LibraryFilter {
  text: string;
  openNow: boolean;
  favourites: boolean;
  services: string[];
  access: AccessFact[];
}

export const NO_FILTER: LibraryFilter = { text: '', openNow: false, favourites: false, services: [], access: [] };

export const toggled = <Item>(items: Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Without case, accents or punctuation, so that "st marys" finds "St. Mary’s". */
const folded = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.,-]/g, '');

export function filterLibraries<Item extends Library>(
  libraries: Item[],
  filter: LibraryFilter,
  favouriteIds: string[],
  now: number,
): Item[] {
  const words = folded(filter.text).split(/\s+/).filter(Boolean);
  function hasWords({ name, address, area }: Library): boolean {
    const text = folded(`${name} ${address} ${area}`).replace(/\s/g, '');
    return words.every((word) => text.includes(word));
  }
  return libraries.filter(
    (library) =>
      (!words.length || hasWords(library)) &&
      (!filter.favourites || favouriteIds.includes(library.id)) &&
      filter.services.every((service) => library.services.includes(service)) &&
      filter.access.every((fact) => library.accessible.includes(fact)) &&
      (!filter.openNow || isOpen(openStatus(library.outlook, now))),
  );
}

/** Each value with the number of times that it occurs, commonest first. */
export function tally(values: string[]): [value: string, count: number][] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}
