import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export function readRegion(db: Db): Promise<Selectable<Tables['region']>> {
  return db.selectFrom('region').selectAll().executeTakeFirstOrThrow();
}

export async function updateRegion(db: Db, values: Tables['region']): Promise<void> {
  await db.updateTable('region').set(values).execute();
}
