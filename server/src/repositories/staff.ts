import type { StaffAccount } from '@library/domain/schemas/staff';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export type StaffRow = Selectable<Tables['staff']>;

export function selectStaffAccounts(db: Db): SelectQueryBuilder<Tables, 'staff', StaffAccount> {
  const libraryIds = sql<
    string[]
  >`array(select library_id::text from staff_libraries where staff_id = staff.id order by library_id)`;
  return db.selectFrom('staff').select(['staff.id', 'username', 'role', libraryIds.as('libraryIds')]);
}

export function listStaff(db: Db): Promise<StaffAccount[]> {
  return selectStaffAccounts(db)
    .orderBy(sql`lower(username)`)
    .execute();
}

export function findStaffByName(db: Db, username: string): Promise<StaffRow | undefined> {
  return db
    .selectFrom('staff')
    .selectAll()
    .where(sql`lower(username)`, '=', sql`lower(${username})`)
    .executeTakeFirst();
}

/** Reads an account, and in a transaction keeps others from changing it until it ends. */
export function holdStaff(db: Db, id: string): Promise<StaffRow | undefined> {
  return db.selectFrom('staff').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export function insertStaff(db: Db, staff: Insertable<Tables['staff']>): Promise<StaffRow> {
  return db.insertInto('staff').values(staff).returningAll().executeTakeFirstOrThrow();
}

export async function updateStaff(db: Db, id: string, values: Updateable<Tables['staff']>): Promise<void> {
  await db.updateTable('staff').set(values).where('id', '=', id).execute();
}

export async function replaceStaffLibraries(db: Db, staffId: string, libraryIds: string[]): Promise<void> {
  await db.deleteFrom('staffLibraries').where('staffId', '=', staffId).execute();
  if (libraryIds.length === 0) return;
  await db
    .insertInto('staffLibraries')
    .values(libraryIds.map((libraryId) => ({ staffId, libraryId })))
    .execute();
}

export async function deleteStaff(db: Db, id: string): Promise<void> {
  await db.deleteFrom('staff').where('id', '=', id).execute();
}
