import type { StaffAccount, StaffCredentials } from '@library/domain/schemas/staff';
import { queryOptions } from '@tanstack/react-query';
import { failureCode, getJson, http, postJson } from './http';
import { queries } from './queries';

const SESSION_PATH = '/staff/me';

export const sessionQuery = queryOptions({
  queryKey: [SESSION_PATH],
  queryFn: () => getJson<StaffAccount>(SESSION_PATH),
  staleTime: 60_000,
});

export const isSignedOut = (error: unknown): boolean => failureCode(error) === 'sign_in_required';

/** Looks at the session again whenever a call finds that it has ended. */
export function watchSession(): void {
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (isSignedOut(error))
      void queries.invalidateQueries({ queryKey: sessionQuery.queryKey }, { cancelRefetch: false });
    throw error;
  });
}

export async function signIn(credentials: StaffCredentials): Promise<void> {
  queries.setQueryData(sessionQuery.queryKey, await postJson<StaffAccount>('/staff/login', credentials));
}

/** Loads the console afresh, so that nothing this person saw stays in memory. */
export async function signOut(): Promise<void> {
  await postJson('/staff/logout');
  window.location.assign(import.meta.env.BASE_URL);
}
