import { MINUTE_MS } from '@library/domain/limits';
import type { SearchItem, SearchResult, Suggestion } from '@library/domain/schemas/search';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchSuggestions, searchWorks, type SearchRequest } from '../api/catalogue';

/** A work can come twice when the catalogue changes between two pages. */
function joinPages({ pages }: InfiniteData<SearchResult>): SearchResult {
  const works = new Map<string, SearchItem>(
    pages.flatMap(({ items }) => items.map((work) => [work.workId, work] as const)),
  );
  return { ...pages[0]!, items: [...works.values()] };
}

/** The pages of a search so far. Each request has its own cache entry, so a slow answer never replaces a newer one. */
export function useSearch(request: SearchRequest): UseInfiniteQueryResult<SearchResult> {
  return useInfiniteQuery({
    queryKey: ['search', 'pages', request],
    queryFn: ({ pageParam, signal }) => searchWorks(request, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: ({ page, pageSize, total }) => (page * pageSize < total ? page + 1 : undefined),
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
  });
}

/** The total and the facet counts that a search would give. */
export function useSearchCounts(request: SearchRequest): UseQueryResult<SearchResult> {
  return useQuery({
    queryKey: ['search', 'counts', request],
    queryFn: ({ signal }) => searchWorks(request, 1, signal),
    placeholderData: keepPreviousData,
  });
}

export function useSuggestions(q: string, enabled: boolean): Suggestion[] {
  const wanted = enabled && q.length >= 2;
  const { data = [] } = useQuery({
    queryKey: ['suggestions', q],
    queryFn: ({ signal }) => fetchSuggestions(q, signal),
    enabled: wanted,
    placeholderData: keepPreviousData,
  });
  return wanted ? data.filter(({ text }) => text.toLowerCase() !== q.toLowerCase()) : [];
}
