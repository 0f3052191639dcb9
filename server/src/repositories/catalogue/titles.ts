import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db, Tables } from '../../db/tables';

export type TitleRow = Selectable<Tables['titles']>;

export function insertTitle(db: Db, title: Insertable<Tables['titles']>): Promise<TitleRow> {
  return db.insertInto('titles').values(title).returningAll().executeTakeFirstOrThrow();
}

export function updateTitle(db: Db, id: string, changes: Updateable<Tables['titles']>): Promise<TitleRow> {
  return db.updateTable('titles').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function findTitleRow(db: Db, id: string): Promise<TitleRow | undefined> {
  return db.selectFrom('titles').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Holds off loans and reservations of the title until the transaction ends. */
export function lockTitleRow(db: Db, id: string): Promise<TitleRow | undefined> {
  return db.selectFrom('titles').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Oldest first, and those that staff split off last. */
export function titlesWithWorkKey(db: Db, workKey: string): Promise<TitleRow[]> {
  return db
    .selectFrom('titles')
    .selectAll()
    .where('workKey', '=', workKey)
    .orderBy('workFixed')
    .orderBy('id')
    .execute();
}

export async function nextIds(db: Db, sequence: 'work_ids' | 'titles_id_seq', count: number): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select nextval(${sql.lit(sequence)}) as id from generate_series(1, ${count}::int)`.execute(db);
  return rows.map(({ id }) => id);
}

/** Puts every title of the works into the first, for good. */
export async function mergeWorks(db: Db, workIds: [string, string]): Promise<void> {
  const ids = db.selectFrom('titles').select('id').where('workId', 'in', workIds).orderBy('id').forNoKeyUpdate();
  await db.updateTable('titles').set({ workId: workIds[0], workFixed: true }).where('id', 'in', ids).execute();
}
