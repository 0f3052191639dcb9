import { sql } from 'kysely';
import type { Db, Tables } from '../db/tables';

export type Attempt = Tables['passwordAttempts'];

export interface AttemptCounts {
  onAccount: number;
  fromAddress: number;
  /** On this account from this address. */
  both: number;
}

export function countAttempts(db: Db, { account, address }: Attempt, now: Date): Promise<AttemptCounts> {
  const count = (where: unknown) => sql<number>`(count(*) filter (where ${where}))::int`;
  const sameAccount = sql<boolean>`account = ${account}`;
  const sameAddress = sql<boolean>`address = ${address}`;
  return db
    .selectFrom('passwordAttempts')
    .select([
      count(sameAccount).as('onAccount'),
      count(sameAddress).as('fromAddress'),
      count(sql`${sameAccount} and ${sameAddress}`).as('both'),
    ])
    .where((attempt) => attempt.or([sameAccount, sameAddress]))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
}

export async function insertAttempt(db: Db, attempt: Attempt): Promise<void> {
  await db.insertInto('passwordAttempts').values(attempt).execute();
}

/** Those from one address, or from all. */
export async function deleteAttempts(db: Db, account: string, address?: string): Promise<void> {
  await db
    .deleteFrom('passwordAttempts')
    .where('account', '=', account)
    .$if(Boolean(address), (attempts) => attempts.where('address', '=', address!))
    .execute();
}
