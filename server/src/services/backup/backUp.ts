import { createReadStream, existsSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { conflict } from '@library/domain/errors';
import type { Db } from '../../db/tables';
import { textItem, writeZip, type ZipItem } from '../../formats/zip/writeZip';
import { appliedMigration, listTables, readRows, readSequences } from '../../repositories/dump';
import { flush } from '../../system/flush';
import type { MediaStore } from '../../system/mediaStore';
import type { Region } from '../region';
import { INDEX_FILE, MEDIA_FOLDERS, tableFile, type BackupIndex } from './format';

function tableItem(db: Db, table: string): ZipItem {
  async function* content(): AsyncGenerator<Buffer> {
    for await (const lines of readRows(db, table)) yield Buffer.from(`${lines.join('\n')}\n`);
  }
  return { name: tableFile(table), content, compress: true };
}

async function mediaItems(media: MediaStore, folder: string): Promise<ZipItem[]> {
  const names = existsSync(media.pathOf(folder)) ? await readdir(media.pathOf(folder)) : [];
  return names.map((name) => ({
    name: `media/${folder}/${name}`,
    content: () => createReadStream(media.pathOf(`${folder}/${name}`)),
    compress: false,
  }));
}

/** Writes the database as of one moment, and the media, to a new file. Returns its size. The region may be in use. */
export async function backUp(region: Region, file: string): Promise<number> {
  if (existsSync(file)) throw conflict('file_exists', `${file} already exists. Name a new file.`);
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    const { fileSize } = await region.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (db) => {
        const madeAt = region.now().toISOString();
        const index: BackupIndex = {
          format: 1,
          madeAt,
          migration: await appliedMigration(db),
          sequences: await readSequences(db),
        };
        // Listed after the snapshot began, so every file that a row names is among them.
        const media = await Promise.all(MEDIA_FOLDERS.map((folder) => mediaItems(region.media, folder)));
        const tables = (await listTables(db)).map(({ name }) => tableItem(db, name));
        return writeZip(partial, [textItem(INDEX_FILE, JSON.stringify(index)), ...media.flat(), ...tables]);
      });
    await flush(partial);
    await rename(partial, file);
    return fileSize;
  } finally {
    await rm(partial, { force: true });
  }
}
