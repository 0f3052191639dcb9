import type { Db } from '../../db/tables';

export function findPlace(db: Db, libraryId: string): Promise<{ name: string; timeZone: string | null } | undefined> {
  return db.selectFrom('libraries').select(['name', 'timeZone']).where('id', '=', libraryId).executeTakeFirst();
}
