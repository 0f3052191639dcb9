import { sql, type Selectable } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import type { CopyState } from '../../db/tables/catalogue';

export type CopyRow = Selectable<Tables['copies']>;

export function readCopy(db: Db, id: string): Promise<CopyRow> {
  return db.selectFrom('copies').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** A barcode typed in lower case, or scanned with Caps Lock on, is found too. */
export function findCopyByBarcode(db: Db, barcode: string): Promise<CopyRow | undefined> {
  return db
    .selectFrom('copies')
    .selectAll()
    .where('barcode', 'in', [barcode, barcode.toUpperCase(), barcode.toLowerCase()])
    .orderBy(sql`barcode = ${barcode}`, 'desc')
    .executeTakeFirst();
}

export async function hasCopies(db: Db, titleId: string): Promise<boolean> {
  const holding = await db.selectFrom('holdings').select('id').where('titleId', '=', titleId).limit(1).execute();
  return holding.length > 0;
}

export async function setCopyState(db: Db, id: string, state: CopyState): Promise<void> {
  await db.updateTable('copies').set({ state }).where('id', '=', id).where('state', '<>', state).execute();
}

export async function markToClear(db: Db, copy: Tables['copiesToClear']): Promise<void> {
  await db
    .insertInto('copiesToClear')
    .values(copy)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function markCleared(db: Db, copyId: string): Promise<void> {
  await db.deleteFrom('copiesToClear').where('copyId', '=', copyId).execute();
}
