import { HOUR_MS, MINUTE_MS } from '@library/domain/limits';
import type { List } from '@library/domain/schemas/common';
import type { Library, LibraryDetail, Outline } from '@library/domain/schemas/library';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJson } from '../api/http';
import { KEPT_OFFLINE } from '../api/queries';

/** A page left open learns of a sudden closure within this time. */
const REFRESH_MS = 5 * MINUTE_MS;
const LAUNCHED_AT = Date.now();

/** Every library, in alphabetical order. */
export function useLibraries(): UseQueryResult<Library[]> {
  return useQuery({
    queryKey: ['libraries'],
    queryFn: async () => (await getJson<List<Library>>('/libraries')).items,
    // Many parts of a screen ask for names, and need not each call. What was kept from an earlier launch is always checked.
    staleTime: ({ state }) => (state.dataUpdatedAt < LAUNCHED_AT ? 0 : MINUTE_MS),
    refetchInterval: REFRESH_MS,
    ...KEPT_OFFLINE,
  });
}

export function useLibrary(id: string): UseQueryResult<LibraryDetail> {
  return useQuery({
    queryKey: ['libraries', id],
    queryFn: () => getJson<LibraryDetail>(`/libraries/${encodeURIComponent(id)}`),
    refetchInterval: REFRESH_MS,
    ...KEPT_OFFLINE,
  });
}

export function useOutline(): Outline['rings'] | undefined {
  return useQuery({
    queryKey: ['outline'],
    queryFn: () => getJson<Outline>('/libraries/outline'),
    staleTime: HOUR_MS,
    ...KEPT_OFFLINE,
  }).data?.rings;
}
