import type { Holiday, HolidayCalendar } from '@library/domain/schemas/hours';
import type { Outline } from '@library/domain/schemas/library';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** Changes whenever a library or the holiday calendar does. */
export async function readRevision(db: Db): Promise<string> {
  return (await db.selectFrom('libraryDirectory').select('revision').executeTakeFirstOrThrow()).revision;
}

/** Makes other transactions that change libraries wait for this one. Readers are not held up. */
export async function lockDirectory(db: Db): Promise<void> {
  await db.selectFrom('libraryDirectory').select('revision').forUpdate().execute();
}

export function readHolidays(db: Db): Promise<HolidayCalendar> {
  return db
    .selectFrom('libraryDirectory')
    .select(['holidaysVersion as version', 'holidays as items'])
    .executeTakeFirstOrThrow();
}

/** Returns undefined, and changes nothing, unless `version` is the current one. */
export function writeHolidays(db: Db, version: number, items: Holiday[]): Promise<HolidayCalendar | undefined> {
  return db
    .updateTable('libraryDirectory')
    .set({ holidays: JSON.stringify(items), holidaysVersion: sql`holidays_version + 1`, revision: sql`default` })
    .where('holidaysVersion', '=', version)
    .returning(['holidaysVersion as version', 'holidays as items'])
    .executeTakeFirst();
}

export function readOutline(db: Db): Promise<Outline> {
  return db.selectFrom('libraryDirectory').select('outline as rings').executeTakeFirstOrThrow();
}

export async function writeOutline(db: Db, { rings }: Outline): Promise<void> {
  await db
    .updateTable('libraryDirectory')
    .set({ outline: JSON.stringify(rings) })
    .execute();
}
