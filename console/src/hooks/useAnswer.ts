import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { getJson } from '../api/http';

export type AnswerOptions<Answer> = Omit<UseQueryOptions<Answer>, 'queryKey' | 'queryFn'>;

/** For a look that the audit log records: it is fetched when opened, and not again after each change or on focus. */
export const STEADY = { meta: { steady: true }, refetchOnWindowFocus: false, gcTime: 0 };

/** The server's answer to a GET. */
export function useAnswer<Answer>(
  path: string,
  params?: object,
  options?: AnswerOptions<Answer>,
): UseQueryResult<Answer> {
  return useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => getJson<Answer>(path, params, signal),
    ...options,
  });
}
