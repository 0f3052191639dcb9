import type * as Passkeys from 'react-native-passkeys';
import { passkeyLibrary } from './passkeyLibrary';

// The names and messages of the browser's, iOS's and Android's errors.
const BACKED_OUT = /NotAllowedError|AbortError|cancel/i;
const EXPLANATIONS: [RegExp, string][] = [
  [/InvalidState/i, 'This device already has a passkey for your account.'],
  [/NoCredentials/, 'This device has no passkey yet. Sign in with your password, then add one in Settings.'],
];

function explain({ name, message }: Error): null {
  const report = `${name} ${message}`;
  if (BACKED_OUT.test(report)) return null;
  const known = EXPLANATIONS.find(([pattern]) => pattern.test(report));
  throw new Error(known?.[1] ?? 'This device could not use a passkey. Your password still works.');
}

export const passkeysWork = (): boolean => passkeyLibrary()?.isSupported() ?? false;

/** The device's answer to the server's options, or null when the member backs out. */
export function makePasskey(options: Parameters<typeof Passkeys.create>[0]): Promise<object | null> {
  return passkeyLibrary()!.create(options).catch(explain);
}

/** The signed challenge, or null when the member backs out. */
export function proveWithPasskey(options: Parameters<typeof Passkeys.get>[0]): Promise<object | null> {
  return passkeyLibrary()!.get(options).catch(explain);
}
