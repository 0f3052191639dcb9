import { z } from 'zod';

/** A backup is a zip of this file, `tables/NAME.jsonl` with a row to a line, and `media/KEY`. */
export const INDEX_FILE = 'backup.json';

export const backupIndexSchema = z.object({
  format: z.literal(1),
  madeAt: z.iso.datetime(),
  /** The last migration that the database had. */
  migration: z.string(),
  sequences: z.record(z.string(), z.string()),
});
export type BackupIndex = z.infer<typeof backupIndexSchema>;

/** Files waiting to be imported are left out: a members file holds passwords. */
export const MEDIA_FOLDERS = ['images', 'books', 'originals'];

export const tableFile = (table: string): string => `tables/${table}.jsonl`;
