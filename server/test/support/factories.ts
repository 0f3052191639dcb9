import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../../src/db/tables';
import { STAFF_COOKIE } from '../../src/http/access';
import { startMemberSession, startStaffSession } from '../../src/services/accounts/sessions';
import type { Region } from '../../src/services/region';
import { hashPassword } from '../../src/system/secrets';

type Values<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;
type Made<Table extends keyof Tables> = Promise<Selectable<Tables[Table]>>;

export const PASSWORD = 'correct horse battery';
const passwordHash = hashPassword(PASSWORD);
let serial = 0;

export function addLibrary({ db }: Region, values: Values<'libraries'> = {}): Made<'libraries'> {
  return db
    .insertInto('libraries')
    .values({ name: `Library ${++serial}`, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A title that is a work of its own, unless `workId` joins it to another. */
export function addTitle({ db, now }: Region, values: Values<'titles'> = {}): Made<'titles'> {
  const title = { title: `Title ${++serial}`, format: 'print' as const, addedAt: now(), ...values };
  return db.insertInto('titles').values(title).returningAll().executeTakeFirstOrThrow();
}

export function addCopy(
  { db }: Region,
  titleId: string,
  libraryId: string,
  values: Values<'copies'> = {},
): Made<'copies'> {
  return db
    .insertInto('copies')
    .values({ titleId, libraryId, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** An e-book that can be lent but has no file behind it. */
export async function addLicensedTitle(
  region: Region,
  licences: number,
  values: Values<'titles'> = {},
): Made<'titles'> {
  const title = await addTitle(region, { format: 'ebook', ...values });
  const file = {
    fileKey: 'books/none.zip',
    originalKey: 'originals/none.epub',
    fileSize: 1,
    unpackedSize: 1,
    fileMd5: '',
  };
  await region.db
    .insertInto('eresources')
    .values({ titleId: title.id, licences, mimeType: 'application/epub+zip', ...file })
    .execute();
  return title;
}

/** A member who has consented, with `PASSWORD`. */
export async function addMember({ db }: Region, values: Values<'members'> = {}): Made<'members'> {
  const member = { memberNo: `M${100000 + ++serial}`, name: `Member ${serial}`, consentGiven: true, ...values };
  return db
    .insertInto('members')
    .values({ passwordHash: await passwordHash, ...member })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** An administrator, or a librarian when given libraries; with `PASSWORD`. */
export async function addStaff({ db }: Region, libraryIds?: string[]): Made<'staff'> {
  const account = { username: `staff${++serial}`, role: libraryIds ? ('librarian' as const) : ('admin' as const) };
  const staff = await db
    .insertInto('staff')
    .values({ passwordHash: await passwordHash, ...account })
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const libraryId of libraryIds ?? [])
    await db.insertInto('staffLibraries').values({ staffId: staff.id, libraryId }).execute();
  return staff;
}

export async function memberHeaders(region: Region, member: { id: string }): Promise<Record<string, string>> {
  return { authorization: `Bearer ${await startMemberSession(region, member.id)}` };
}

export async function staffHeaders(region: Region, staff: { id: string }): Promise<Record<string, string>> {
  return { cookie: `${STAFF_COOKIE}=${await startStaffSession(region, staff.id)}` };
}
