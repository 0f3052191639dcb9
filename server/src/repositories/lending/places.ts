import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';

/** Some libraries' ids, or the whole region. */
export type LibraryScope = string[] | 'all';

export function atLibraries(column: string, scope: LibraryScope): RawBuilder<boolean> {
  return scope === 'all' ? sql`true` : sql`${sql.ref(column)} = any(${scope}::bigint[])`;
}

export function findPlace(db: Db, libraryId: string): Promise<{ name: string; timeZone: string | null } | undefined> {
  return db.selectFrom('libraries').select(['name', 'timeZone']).where('id', '=', libraryId).executeTakeFirst();
}
