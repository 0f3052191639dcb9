import type { SearchItem } from '@library/domain/schemas/search';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchWorkList, type WorkListName } from '../api/catalogue';

/** The region's new arrivals or most borrowed works, or one library's. */
export function useWorkList(name: WorkListName, libraryId?: string): UseQueryResult<SearchItem[]> {
  return useQuery({ queryKey: ['works', name, libraryId], queryFn: () => fetchWorkList(name, libraryId) });
}
