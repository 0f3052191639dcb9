import type { Credentials, Session } from '@library/domain/schemas/member';
import type { PasskeyCount } from '@library/domain/schemas/passkey';
import { makePasskey, proveWithPasskey } from '../device/passkeys';
import { getJson, http, postJson } from './http';

export const signInWithPassword = (credentials: Credentials): Promise<Session> => postJson('/auth/login', credentials);

/** Null when the member backs out. */
export async function signInWithPasskey(): Promise<Session | null> {
  const proof = await proveWithPasskey(await postJson('/auth/passkey/options'));
  return proof && postJson<Session>('/auth/passkey', proof);
}

export const countPasskeys = (): Promise<PasskeyCount> => getJson('/me/passkeys');

/** Null when the member backs out. */
export async function addPasskey(): Promise<PasskeyCount | null> {
  const made = await makePasskey(await postJson('/me/passkeys/options'));
  return made && postJson<PasskeyCount>('/me/passkeys', made);
}

export const removePasskeys = async (): Promise<PasskeyCount> => (await http.delete<PasskeyCount>('/me/passkeys')).data;
