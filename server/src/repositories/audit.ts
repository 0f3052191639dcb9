import type { Insertable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export async function insertAuditEntry(db: Db, entry: Insertable<Tables['auditEntries']>): Promise<void> {
  await db.insertInto('auditEntries').values(entry).execute();
}
