import type { Category } from '@library/domain/schemas/search';
import type { TitleDetail } from '@library/domain/schemas/title';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCategories, fetchTitle } from '../api/catalogue';

/** While another edition of the work loads, the one before it stays on screen. */
export function useTitle(id: string): UseQueryResult<TitleDetail> {
  return useQuery({
    queryKey: ['title', id],
    queryFn: () => fetchTitle(id),
    placeholderData: (before) => (before?.editions.some((edition) => edition.id === id) ? before : undefined),
  });
}

export function useCategories(): UseQueryResult<Category[]> {
  return useQuery({ queryKey: ['works', 'categories'], queryFn: fetchCategories });
}
