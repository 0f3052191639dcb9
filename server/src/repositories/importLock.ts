import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** Makes transactions that write the same kind of record take turns, across processes, until they end. */
export async function takeWritingTurn(db: Db, kind: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`write ${kind}`}))`.execute(db);
}
