import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { keyValue } from '../device/keyValue';
import { watchConnection } from '../device/network';
import { onMemberLeft } from '../stores/session';

/** Spread into a query's options to keep its last answer on the phone, for use offline. */
export const KEPT_OFFLINE = { meta: { kept: true }, gcTime: Infinity };

/** The first part of the key of every query about the signed-in member. */
export const PERSONAL_KEY = 'me';

// `always`: offline, a call fails at once with "No connection" instead of being paused, so nothing is ever queued.
export const queries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const persistence: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: keyValue, key: 'answers', throttleTime: 250 }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.kept === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

/** Refreshes answers on reconnecting and on coming to the foreground, and forgets a member who has left. */
export function keepQueriesCurrent(): void {
  onlineManager.setEventListener(watchConnection);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  onMemberLeft(() => queries.removeQueries({ queryKey: [PERSONAL_KEY] }));
}
