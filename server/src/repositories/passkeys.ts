import type { Db, Tables } from '../db/tables';

export type PasskeyRow = Tables['passkeys'];

export function listPasskeys(db: Db, memberId: string): Promise<PasskeyRow[]> {
  return db.selectFrom('passkeys').selectAll().where('memberId', '=', memberId).orderBy('createdAt').execute();
}

export function findPasskey(db: Db, id: string): Promise<PasskeyRow | undefined> {
  return db.selectFrom('passkeys').selectAll().where('id', '=', id).executeTakeFirst();
}

/** False when a passkey with its id is already kept. */
export async function insertPasskey(db: Db, passkey: PasskeyRow): Promise<boolean> {
  const insert = db
    .insertInto('passkeys')
    .values(passkey)
    .onConflict((taken) => taken.doNothing());
  return Boolean(await insert.returning('id').executeTakeFirst());
}

/** False when the passkey has been removed meanwhile. */
export async function recordPasskeyUse(db: Db, id: string, counter: string): Promise<boolean> {
  return Boolean(
    await db.updateTable('passkeys').set({ counter }).where('id', '=', id).returning('id').executeTakeFirst(),
  );
}

export async function deletePasskeys(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom('passkeys').where('memberId', '=', memberId).execute();
}

export async function insertChallenge(db: Db, challenge: Tables['passkeyChallenges']): Promise<void> {
  await db.insertInto('passkeyChallenges').values(challenge).execute();
}

/** Uses a challenge up. False when it was not issued for this purpose, has expired or was used before. */
export async function spendChallenge(db: Db, challenge: string, memberId: string | null, now: Date): Promise<boolean> {
  const spent = await db
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('memberId', 'is not distinct from', memberId)
    .where('expiresAt', '>', now)
    .returning('challenge')
    .executeTakeFirst();
  return Boolean(spent);
}
