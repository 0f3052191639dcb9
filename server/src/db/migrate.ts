import { Migrator, sql, type Migration } from 'kysely';
import region from './migrations/001-region';
import libraries from './migrations/002-libraries';
import catalogue from './migrations/003-catalogue';
import eresources from './migrations/004-eresources';
import accounts from './migrations/005-accounts';
import lending from './migrations/006-lending';
import type { Db } from './tables';
import search from './migrations/007-search';

/** A released migration is never edited: add the next one here. */
const MIGRATIONS: Record<string, string> = {
  '001-region': region,
  '002-libraries': libraries,
  '003-catalogue': catalogue,
  '004-eresources': eresources,
  '005-accounts': accounts,
  '006-lending': lending,
  '007-search': search,
};

const asMigration = (script: string): Migration => ({ up: async (db) => void (await sql.raw(script).execute(db)) });

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

/**
 * Brings the database up to the migration named, or to the latest. It runs in one transaction under an advisory lock,
 * so any number of processes may start at once.
 */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [name, asMigration(script)]),
  );
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => migrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
