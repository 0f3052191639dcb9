import { join } from 'node:path';
import { connect } from '../db/connect';
import { migrate } from '../db/migrate';
import type { Db } from '../db/tables';
import { MediaStore } from '../system/mediaStore';
import type { Settings } from '../system/settings';

/** What every service works on. Services read the time from `now`, never from `Date` or the database. */
export interface Region {
  db: Db;
  media: MediaStore;
  settings: Settings;
  now: () => Date;
}

export interface RegionOptions {
  now?: () => Date;
  inMemory?: boolean;
  /** For a restore, which migrates in steps of its own. */
  unmigrated?: boolean;
}

/** Connects and migrates. Close it with `region.db.destroy()`. */
export async function openRegion(settings: Settings, options: RegionOptions = {}): Promise<Region> {
  const db = await connect(settings, options.inMemory);
  try {
    if (!options.unmigrated) await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const media = new MediaStore(join(settings.dataDir, 'media'));
  return { db, media, settings, now: options.now ?? (() => new Date()) };
}

/**
 * Runs `work` in a transaction, or in the one that `region` is already in. Inside it, use only the region passed to
 * `work`: the embedded database has one connection, so a query on the outer region would wait for ever.
 */
export function inTransaction<Result>(region: Region, work: (region: Region) => Promise<Result>): Promise<Result> {
  return region.db.isTransaction ? work(region) : region.db.transaction().execute((db) => work({ ...region, db }));
}
