import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@library/domain/limits';
import { flush } from './flush';

/** `images` is served to everyone; `books` only through a loan; `originals` and `imports` never. */
export type MediaFolder = 'images' | 'books' | 'originals' | 'imports';

/** The region's files. A file is written in a scratch folder and renamed into place, so it is whole or absent. */
export class MediaStore {
  constructor(readonly root: string) {}

  /** A key is `folder/name`, and is what the database stores. */
  pathOf(key: string): string {
    return join(this.root, key);
  }

  /** Runs `work` with an empty folder on the store's own disk, and removes the folder afterwards. */
  async withScratch<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = join(this.root, 'scratch', randomUUID());
    await mkdir(folder, { recursive: true });
    try {
      return await work(folder);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Removes what killed processes left. Another process may be at work in a folder younger than a day. */
  async sweepScratch(now: Date): Promise<void> {
    const scratch = join(this.root, 'scratch');
    await mkdir(scratch, { recursive: true });
    for (const name of await readdir(scratch)) {
      const folder = await stat(join(scratch, name)).catch(() => undefined);
      if (folder && now.getTime() - folder.mtimeMs > DAY_MS)
        await rm(join(scratch, name), { recursive: true, force: true });
    }
  }

  /** Moves a finished scratch file into the store and returns its key. */
  async keep(scratchFile: string, folder: MediaFolder, extension: string): Promise<string> {
    const key = `${folder}/${randomUUID()}.${extension}`;
    await mkdir(join(this.root, folder), { recursive: true });
    await flush(scratchFile);
    await rename(scratchFile, this.pathOf(key));
    await flush(join(this.root, folder));
    return key;
  }

  async remove(key: string): Promise<void> {
    await rm(this.pathOf(key), { force: true });
  }
}

/** Where an image is served, relative to the server's address. */
export function imageUrl(key: string | null): string | null {
  return key && `/media/${key}`;
}
