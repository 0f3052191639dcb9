import { QueryClient } from '@tanstack/react-query';

// `always`: a call fails at once when the browser is offline, instead of being held and sent later.
export const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Fetches again everything that is showing. Called after each change, so that no list is left stale. */
export const refreshAll = (): Promise<void> =>
  queries.invalidateQueries({ predicate: ({ meta }) => meta?.steady !== true });
