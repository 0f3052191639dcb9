import { libraryProfileSchema, type LibraryDraft, type LibraryRecord } from '@library/domain/schemas/libraryDraft';
import { sql, type Insertable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { photosByLibrary } from './libraryPhotos';

const BLANK_PROFILE = libraryProfileSchema.parse({});

/** The libraries with these ids, or all of them, oldest first. */
export async function readLibraries(db: Db, ids?: string[]): Promise<LibraryRecord[]> {
  const rows = await db
    .selectFrom('libraries')
    .selectAll()
    .$if(ids !== undefined, (query) => query.where('id', 'in', ids!))
    .orderBy('id')
    .execute();
  const photos = await photosByLibrary(db, ids);
  return rows.map(({ profile, updatedAt, ...columns }) => ({
    ...BLANK_PROFILE,
    ...profile,
    ...columns,
    updatedAt: updatedAt?.toISOString() ?? null,
    photos: photos.get(columns.id) ?? [],
  }));
}

function toRow(draft: LibraryDraft, updatedAt: Date): Insertable<Tables['libraries']> {
  const { code, name, intro, lat, lng, timeZone } = draft;
  const profile = Object.fromEntries(Object.entries(draft).filter(([field]) => field in BLANK_PROFILE));
  return { code: code || null, name, intro, lat, lng, timeZone, profile: JSON.stringify(profile), updatedAt };
}

/** Returns the new ids, in the drafts' order. */
export async function insertLibraries(db: Db, drafts: LibraryDraft[], now: Date): Promise<string[]> {
  const rows = drafts.map((draft) => toRow(draft, now));
  return (await db.insertInto('libraries').values(rows).returning('id').execute()).map(({ id }) => id);
}

export async function updateLibrary(db: Db, id: string, draft: LibraryDraft, now: Date): Promise<void> {
  await db
    .updateTable('libraries')
    .set({ ...toRow(draft, now), version: sql`version + 1` })
    .where('id', '=', id)
    .execute();
}

export async function deleteLibrary(db: Db, id: string): Promise<void> {
  await db.deleteFrom('libraries').where('id', '=', id).execute();
}

export function findLibraryByCode(db: Db, code: string): Promise<{ id: string; name: string } | undefined> {
  return db
    .selectFrom('libraries')
    .select(['id', 'name'])
    .where(sql`lower(code)`, '=', sql`lower(${code})`)
    .executeTakeFirst();
}
