import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';

/** Newest first. There is always one. */
export function listNotices(db: Db, limit: number): Promise<Tables['consentNotices'][]> {
  return db.selectFrom('consentNotices').selectAll().orderBy('version', 'desc').limit(limit).execute();
}

export async function insertNotice(db: Db, notice: Tables['consentNotices']): Promise<void> {
  await db.insertInto('consentNotices').values(notice).execute();
}

export function listDecisions(db: Db, memberId: string): Promise<Selectable<Tables['consentDecisions']>[]> {
  return db.selectFrom('consentDecisions').selectAll().where('memberId', '=', memberId).orderBy('id', 'desc').execute();
}

export async function insertDecisions(db: Db, decisions: Insertable<Tables['consentDecisions']>[]): Promise<void> {
  if (decisions.length) await db.insertInto('consentDecisions').values(decisions).execute();
}
