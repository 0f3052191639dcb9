import pg from 'pg';
import { vi } from 'vitest';

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 60_000, interval: 25 });

/** Holds up any transaction at the point where it inserts a row of `table` that meets `condition`, until released. */
export async function stallInsert(url: string, table: string, condition = 'true') {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  await client.query(`
    create or replace function stall() returns trigger language plpgsql
      as $$ begin perform pg_advisory_xact_lock_shared(7, 7); return new; end $$;
    create or replace trigger stall before insert on ${table} for each row when (${condition}) execute function stall();
    select pg_advisory_lock(7, 7)`);
  const waiting = `select from pg_locks where (classid, objid, granted) = (7, 7, false)`;
  return {
    reached: () =>
      eventually(async () => {
        if (!(await client.query(waiting)).rowCount) throw new Error(`Nothing is inserting into ${table}.`);
      }),
    release: () => client.end(),
  };
}
