import { Refusal } from '@library/domain/errors';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { statementName } from './prepared';
import { TEXT_TYPES } from './textTypes';

const CONNECTIONS = 10;
const CONNECTION_WAIT_MS = 10_000;
/** PostgreSQL's codes for a server that is stopping, has crashed or is starting. */
const GOING_OR_COMING = /^57P0[123]$/;
/** A newer process's migration changed the columns of a statement that this connection has prepared. */
const STALE_STATEMENT = '0A000';

/** The database cannot be reached, or has no connection to spare. */
export class DatabaseAway extends Refusal {
  constructor(cause: NodeJS.ErrnoException) {
    super('unavailable', 'unavailable', `PostgreSQL is not available: ${cause.message || cause.code}`);
  }
}

function lend(client: pg.PoolClient): PostgresPoolClient {
  let lost = false;
  const noteLoss = (): void => void (lost = true);
  client.on('error', noteLoss);
  const query = async (text: string, values: unknown[]): Promise<unknown> => {
    try {
      return await client.query({ text, values, name: statementName(text) });
    } catch (error) {
      const { code = '' } = error as pg.DatabaseError;
      lost ||= GOING_OR_COMING.test(code) || code === STALE_STATEMENT;
      throw lost ? new DatabaseAway(error as Error) : error;
    }
  };
  return { query, release: () => client.off('error', noteLoss).release(lost) } as PostgresPoolClient;
}

export function openPostgres(connectionString: string): PostgresPool {
  const types = new pg.TypeOverrides();
  for (const type of TEXT_TYPES) types.setTypeParser(type, String);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
  });
  // An idle connection that the server drops leaves the pool; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return {
    connect: () => pool.connect().then(lend, (error: Error) => Promise.reject(new DatabaseAway(error))),
    end: () => pool.end(),
  };
}
