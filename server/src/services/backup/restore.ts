import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { conflict, invalid } from '@library/domain/errors';
import { migrate, MIGRATION_NAMES } from '../../db/migrate';
import type { Db } from '../../db/tables';
import { withZip, type ZipReader } from '../../formats/zip/readZip';
import * as dump from '../../repositories/dump';
import { flush } from '../../system/flush';
import type { MediaStore } from '../../system/mediaStore';
import type { Region } from '../region';
import { backupIndexSchema, INDEX_FILE, MEDIA_FOLDERS, tableFile, type BackupIndex } from './format';

/** A backup is the administrator's own file, and as large as the region. */
const NO_LIMITS = { files: Infinity, totalBytes: Infinity, fileBytes: Infinity };
const BATCH_CHARACTERS = 2 ** 21;

function readIndex(zip: ZipReader): BackupIndex {
  if (!zip.find(INDEX_FILE)) throw invalid('That file is not a backup made by `public-library backup`.');
  const index = backupIndexSchema.safeParse(JSON.parse(zip.read(INDEX_FILE).toString())).data;
  if (!index || !MIGRATION_NAMES.includes(index.migration))
    throw invalid('That backup was made by a later release. Upgrade first.');
  return index;
}

async function loadTable(db: Db, zip: ZipReader, table: dump.DumpedTable): Promise<void> {
  if (!zip.find(tableFile(table.name))) throw invalid(`The backup is incomplete: it has no table "${table.name}".`);
  const decoder = new TextDecoder();
  let pending = '';
  const insertWholeLines = async (): Promise<void> => {
    const lines = pending.split('\n');
    pending = lines.pop()!;
    await dump.insertRows(db, table, lines);
  };
  for await (const chunk of zip.stream(tableFile(table.name))) {
    pending += decoder.decode(chunk, { stream: true });
    if (pending.length > BATCH_CHARACTERS) await insertWholeLines();
  }
  await insertWholeLines();
}

async function unpackMedia(media: MediaStore, zip: ZipReader): Promise<void> {
  for (const name of zip.names.filter((entry) =>
    MEDIA_FOLDERS.some((folder) => entry.startsWith(`media/${folder}/`)),
  )) {
    const path = media.pathOf(name.slice('media/'.length));
    await mkdir(dirname(path), { recursive: true });
    await pipeline(zip.stream(name), createWriteStream(path));
    await flush(path);
  }
}

/**
 * Fills an empty, unmigrated region from a backup, whole or not at all. The rows are loaded into the tables of their
 * own release and migrated from there. Returns when the backup was made.
 */
export function restore({ db, media }: Region, file: string): Promise<string> {
  return withZip(file, NO_LIMITS, async (zip) => {
    const index = readIndex(zip);
    await migrate(db, index.migration);
    await db.transaction().execute(async (inside) => {
      if ((await dump.appliedMigration(inside)) !== index.migration || (await dump.holdsRecords(inside))) {
        throw conflict('not_empty', 'This region is already in use. Restore into a new DATA_DIR or an empty database.');
      }
      await unpackMedia(media, zip);
      const tables = await dump.listTables(inside);
      await dump.reloadTables(inside, tables, async () => {
        for (const table of tables) await loadTable(inside, zip, table);
      });
      for (const [name, last] of Object.entries(index.sequences)) await dump.setSequence(inside, name, last);
    });
    await migrate(db);
    return index.madeAt;
  });
}
