import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';

export interface AuditFilter {
  q: string;
  before?: Date;
}

export async function insertAuditEntry(db: Db, entry: Insertable<Tables['auditEntries']>): Promise<void> {
  await db.insertInto('auditEntries').values(entry).execute();
}

function newestFirst(db: Db, { q, before }: AuditFilter): SelectQueryBuilder<Tables, 'auditEntries', object> {
  return db
    .selectFrom('auditEntries')
    .$if(Boolean(q), (entries) => entries.where(sql<boolean>`words @@ every_word(${q}, '')`))
    .$if(Boolean(before), (entries) => entries.where('at', '<', before!))
    .orderBy(sql`at desc, id desc`);
}

export function listAuditEntries(
  db: Db,
  filter: AuditFilter,
  offset: number,
  limit: number,
): Promise<Selectable<Tables['auditEntries']>[]> {
  return newestFirst(db, filter)
    .select(['id', 'at', 'staffName', 'action', 'subject'])
    .offset(offset)
    .limit(limit)
    .execute();
}
