import type { LibraryDraft, LibraryRecord, UploadedPhoto } from '@library/domain/schemas/libraryDraft';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { imageUrl } from '../system/mediaStore';

export type PhotoRow = Selectable<Tables['libraryPhotos']>;

export const asUploadedPhoto = ({ id, imageKey, thumbnailKey }: PhotoRow): UploadedPhoto => ({
  id,
  url: imageUrl(imageKey)!,
  thumbnailUrl: imageUrl(thumbnailKey)!,
});

export async function photosByLibrary(db: Db, libraryIds?: string[]): Promise<Map<string, LibraryRecord['photos']>> {
  const rows = await db
    .selectFrom('libraryPhotos')
    .selectAll()
    .where((where) => (libraryIds ? where('libraryId', 'in', libraryIds) : where('libraryId', 'is not', null)))
    .orderBy('position')
    .execute();
  const photos = new Map<string, LibraryRecord['photos']>();
  for (const row of rows) {
    const photo = { ...asUploadedPhoto(row), caption: row.caption, alt: row.alt };
    photos.set(row.libraryId!, [...(photos.get(row.libraryId!) ?? []), photo]);
  }
  return photos;
}

export async function readPhotos(db: Db, ids: string[]): Promise<PhotoRow[]> {
  return ids.length ? db.selectFrom('libraryPhotos').selectAll().where('id', 'in', ids).execute() : [];
}

export function insertPhoto(db: Db, photo: Insertable<Tables['libraryPhotos']>): Promise<PhotoRow> {
  return db.insertInto('libraryPhotos').values(photo).returningAll().executeTakeFirstOrThrow();
}

/** Makes these the library's photos, in this order. Returns false if one is gone, repeated or another library's. */
export async function placePhotos(db: Db, libraryId: string, photos: LibraryDraft['photos']): Promise<boolean> {
  await db.updateTable('libraryPhotos').set({ libraryId: null }).where('libraryId', '=', libraryId).execute();
  for (const [position, { id, caption, alt }] of photos.entries()) {
    const placed = await db
      .updateTable('libraryPhotos')
      .set({ libraryId, position, caption, alt })
      .where('id', '=', id)
      .where('libraryId', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!placed) return false;
  }
  return true;
}

export function deleteUnplacedPhotos(db: Db, uploadedBefore: Date): Promise<PhotoRow[]> {
  return db
    .deleteFrom('libraryPhotos')
    .where('libraryId', 'is', null)
    .where('uploadedAt', '<', uploadedBefore)
    .returningAll()
    .execute();
}
