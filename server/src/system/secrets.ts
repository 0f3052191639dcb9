import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored only as this digest. They are random, so a fast hash is enough. */
export const tokenDigest = (token: string): string => createHash('sha256').update(token).digest('base64url');

export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long for an account that does not exist, so that timing does not tell which accounts do. */
export async function passwordMatches(stored: string | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
