import { formatKm, nearestFirst } from '@library/domain/distance';
import { useMemo } from 'react';
import { useLibraries } from './useLibraries';
import { useMember } from './useMember';
import { usePosition } from './usePosition';

export interface LibraryPlaces {
  nameOf: (id: string) => string;
  /** Without a closing "Library", for a line that lists several. */
  shortNameOf: (id: string) => string;
  /** "Your library", the distance, both, or nothing. */
  nearnessOf: (id: string) => string;
  /** The member's home library first, then the nearest, or by name when the position is unknown. */
  inOrder: <Item>(items: Item[], libraryIdOf: (item: Item) => string) => Item[];
}

/** What the catalogue's screens say about the libraries that they know by id. */
export function useLibraryPlaces(): LibraryPlaces {
  const { data: libraries } = useLibraries();
  const position = usePosition();
  const home = useMember()?.homeLibraryId;
  return useMemo(() => {
    const places = new Map(
      nearestFirst(libraries ?? [], position).map(({ id, name, km }, rank) => [id, { name, km, rank }]),
    );
    const nameOf = (id: string): string => places.get(id)?.name ?? 'a library';
    const rankOf = (id: string): number => (id === home ? -1 : (places.get(id)?.rank ?? places.size));
    return {
      nameOf,
      shortNameOf: (id) => nameOf(id).replace(/(?<!Mobile) Library$/, ''),
      nearnessOf: (id) => {
        const km = places.get(id)?.km;
        return [id === home && 'Your library', km != null && formatKm(km)].filter(Boolean).join(' · ');
      },
      inOrder: (items, libraryIdOf) => [...items].sort((a, b) => rankOf(libraryIdOf(a)) - rankOf(libraryIdOf(b))),
    };
  }, [libraries, position, home]);
}
