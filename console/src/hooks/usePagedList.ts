import type { Page } from '@library/domain/schemas/common';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';
import { useAnswer, type AnswerOptions } from './useAnswer';

export interface ListFilters {
  filters: Record<string, string>;
  /** An empty value removes the filter. Any change but of `page` goes back to the first page. */
  setFilter: (name: string, value: string) => void;
}

export interface PagedList<Item> extends ListFilters {
  query: UseQueryResult<Page<Item>>;
}

/**
 * A list that the server pages. Its filters and page are the query of the page's address, so they survive a reload, and
 * are sent as they stand, over `defaults`.
 */
export function usePagedList<Item>(
  path: string,
  defaults: Record<string, string> = {},
  options?: AnswerOptions<Page<Item>>,
): PagedList<Item> {
  const [address, setAddress] = useSearchParams();
  const filters = { ...defaults, ...Object.fromEntries(address) };
  const query = useAnswer<Page<Item>>(path, filters, { placeholderData: keepPreviousData, ...options });
  const setFilter = (name: string, value: string): void => {
    const next = new URLSearchParams(window.location.search);
    next.delete('page');
    if (value) next.set(name, value);
    else next.delete(name);
    setAddress(next, { replace: true });
  };
  return { query, filters, setFilter };
}
