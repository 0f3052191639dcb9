import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** `images` is served to everyone; `books` only through a loan; `originals` and `imports` never. */
export type MediaFolder = 'images' | 'books' | 'originals' | 'imports';

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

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

  /** Moves a finished scratch file into the store and returns its key. */
  async keep(scratchFile: string, folder: MediaFolder, extension: string): Promise<string> {
    const key = `${folder}/${randomUUID()}.${extension}`;
    await mkdir(join(this.root, folder), { recursive: true });
    await flush(scratchFile);
    await rename(scratchFile, this.pathOf(key));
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
