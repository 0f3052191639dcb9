import { sql, type Selectable, type Updateable } from 'kysely';
import type { Db, Tables } from '../../db/tables';

export type CopyRow = Selectable<Tables['copies']>;

export function copiesOfTitle(db: Db, titleId: string): Promise<CopyRow[]> {
  return db
    .selectFrom('copies')
    .selectAll()
    .where('titleId', '=', titleId)
    .orderBy('libraryId')
    .orderBy('id')
    .execute();
}

export function findCopyRow(db: Db, by: 'id' | 'barcode', value: string): Promise<CopyRow | undefined> {
  return db.selectFrom('copies').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function updateCopyRow(db: Db, id: string, changes: Updateable<Tables['copies']>): Promise<void> {
  await db.updateTable('copies').set(changes).where('id', '=', id).execute();
}

/** Keeps generated barcodes clear of given ones that look like them. */
export async function skipPastBarcodes(db: Db, barcodes: string[]): Promise<void> {
  const highest = barcodes.reduce((most, barcode) => Math.max(most, Number(/^PL(\d{10})$/.exec(barcode)?.[1] ?? 0)), 0);
  if (highest) await sql`select setval('barcodes', greatest(nextval('barcodes'), ${highest}::bigint))`.execute(db);
}

/** What members have of a title, and whether it has a file. */
export async function titleUse(
  db: Db,
  titleId: string,
  now: Date,
): Promise<Record<'lent' | 'reserved' | 'hasFile', boolean>> {
  const { rows } = await sql<Record<'lent' | 'reserved' | 'hasFile', boolean>>`select
    exists (select from loans where title_id = ${titleId} and returned_at is null and (kind = 'print' or due_at > ${now})) as lent,
    exists (select from reservations where title_id = ${titleId} and state in ('waiting', 'ready')) as reserved,
    exists (select from eresources where title_id = ${titleId}) as has_file`.execute(db);
  return rows[0]!;
}
