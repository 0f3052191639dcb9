import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Settings } from '../system/settings';
import { TEXT_TYPES } from './textTypes';
import type { Db, Tables } from './tables';

function openPostgres(connectionString: string): PostgresPool {
  const types = new pg.TypeOverrides();
  for (const type of TEXT_TYPES) types.setTypeParser(type, String);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 10_000 });
  // A connection that the server drops fails its own query and leaves the pool; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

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
