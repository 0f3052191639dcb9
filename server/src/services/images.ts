import { join } from 'node:path';
import { invalid } from '@library/domain/errors';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Region } from './region';

export const MAX_IMAGE_BYTES = 25 * 2 ** 20;
const MAX_IMAGE_PIXELS = 120_000_000;

export interface Box {
  width: number;
  height: number;
}
export const COVER_BOX: Box = { width: 480, height: 720 };

/** Stores a picture upright, within `box`, as WebP and without its metadata, and returns its key. */
export async function storeImage({ media }: Pick<Region, 'media'>, picture: Buffer, box: Box): Promise<string> {
  const encode = async (): Promise<Buffer> =>
    sharp(picture, { limitInputPixels: MAX_IMAGE_PIXELS })
      .timeout({ seconds: 20 })
      .rotate()
      .resize({ ...box, fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 80, effort: 2 })
      .toBuffer();
  const encoded = await encode().catch(() => {
    throw invalid('That file is not a picture we can read. Use a JPEG, PNG or WebP of at most 120 megapixels.');
  });
  return media.withScratch(async (folder) => {
    const file = join(folder, 'image');
    await writeFile(file, encoded);
    return media.keep(file, 'images', 'webp');
  });
}
