import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Settings } from '../system/settings';
import { openPostgres } from './postgres';
import type { Db, Tables } from './tables';

/** Columns are snake_case in SQL and camelCase in code, also in the rows of raw queries. */
export async function connect(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>, inMemory = false): Promise<Db> {
  const pool = settings.databaseUrl
    ? openPostgres(settings.databaseUrl)
    : await (await import('./embedded')).openEmbedded(inMemory ? undefined : settings.dataDir);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
