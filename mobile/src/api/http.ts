import type { ErrorBody } from '@library/domain/schemas/common';
import axios, { isAxiosError, isCancel } from 'axios';
import { SERVER_URL } from '../device/serverAddress';
import { expireSession, useSession } from '../stores/session';

const TIMEOUT_MS = 15_000;

/** Any failed call. Its message is fit to show. `code` is the server's, or `offline` when there was no answer. */
export class CallFailure extends Error {
  readonly code: string;

  constructor(
    readonly status: number | undefined,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

export const failureCode = (error: unknown): string | undefined =>
  error instanceof CallFailure ? error.code : undefined;
export const isOffline = (error: unknown): boolean => failureCode(error) === 'offline';

/** The full address of a path on the server, such as a `coverUrl`. */
export const onServer = (path: string): string => SERVER_URL + path;

export function authorization(): string | undefined {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

export const http = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

// Only personal routes are told who is asking: what a member searches for and looks at stays anonymous.
const PERSONAL = /^\/(me|loans|reservations|requests|eresources|auth)(\/|$)/;

http.interceptors.request.use((request) => {
  if (PERSONAL.test(request.url ?? '')) request.headers.Authorization ??= authorization();
  return request;
});

http.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error) || !isAxiosError<ErrorBody>(error)) throw error;
  const { response } = error;
  if (!response) throw new CallFailure(undefined, { code: 'offline', message: 'No connection' });
  const fromOurServer = typeof response.data?.message === 'string';
  const body = fromOurServer
    ? response.data
    : { code: 'unavailable', message: 'The library service is not answering. Please try again.' };
  if (body.code === 'sign_in_required' && error.config?.headers.Authorization === authorization()) expireSession();
  throw new CallFailure(response.status, body);
});

export async function getJson<Answer>(path: string, params?: object, signal?: AbortSignal): Promise<Answer> {
  return (await http.get<Answer>(path, { params, signal })).data;
}

export async function postJson<Answer>(path: string, body: object = {}): Promise<Answer> {
  return (await http.post<Answer>(path, body)).data;
}
