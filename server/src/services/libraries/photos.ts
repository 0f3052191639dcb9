import { DAY_MS } from '@library/domain/limits';
import type { UploadedPhoto } from '@library/domain/schemas/libraryDraft';
import { readFile } from 'node:fs/promises';
import { asUploadedPhoto, deleteUnplacedPhotos, insertPhoto } from '../../repositories/libraryPhotos';
import { storeImage, type Box } from '../images';
import type { Region } from '../region';

const PHOTO_BOX: Box = { width: 1600, height: 1600 };
const THUMBNAIL_BOX: Box = { width: 480, height: 480 };

/** Stores a photo for a library to be saved with. Members see it only then. */
export async function uploadPhoto(region: Region, picture: Buffer): Promise<UploadedPhoto> {
  const imageKey = await storeImage(region, picture, PHOTO_BOX);
  const thumbnailKey = await storeImage(region, await readFile(region.media.pathOf(imageKey)), THUMBNAIL_BOX);
  return asUploadedPhoto(await insertPhoto(region.db, { imageKey, thumbnailKey, uploadedAt: region.now() }));
}

/** Removes the photos that belong to no library, except recent uploads that an open editor may still save. */
export async function discardUnusedPhotos({ db, media, now }: Region): Promise<void> {
  const unused = await deleteUnplacedPhotos(db, new Date(now().getTime() - DAY_MS));
  for (const key of unused.flatMap(({ imageKey, thumbnailKey }) => [imageKey, thumbnailKey])) await media.remove(key);
}
