import { CompiledQuery, sql } from 'kysely';
import type { Db } from '../db/tables';

/**
 * Which transactions had committed at one moment, as PostgreSQL prints it. A sequence number would not do as a cursor:
 * transactions commit in another order than they draw their numbers.
 */
export type Snapshot = string;

export interface Changes {
  snapshot: Snapshot;
  /** Some of the changes since the cursor are no longer on record. */
  pruned: boolean;
  /** An import has ended, so nothing may be put off any longer. */
  flush: boolean;
  now: number[];
  later: number[];
}

const SNAPSHOT = CompiledQuery.raw('select pg_current_snapshot()::text as snapshot');

export async function currentSnapshot(db: Db): Promise<Snapshot> {
  return (await db.executeQuery<{ snapshot: Snapshot }>(SNAPSHOT)).rows[0]!.snapshot;
}

/** The works changed by transactions that had not committed at `cursor`. */
export async function changesSince(db: Db, cursor: Snapshot): Promise<Changes> {
  const since = sql`${cursor}::pg_snapshot`;
  const works = (urgency: string): unknown => sql`(select coalesce(json_agg(id), '[]') from (
    select unnest(work_ids) as id from fresh where urgency = ${urgency}
    union select (select work_id from titles where id = title_id)
    from (select distinct unnest(title_ids) as title_id from fresh where urgency = ${urgency}) changed
  ) works where id is not null)`;
  const { rows } = await sql<Changes>`
    with fresh as (
      select * from search_changes
      where xid >= pg_snapshot_xmax(${since}) and xid < pg_snapshot_xmax(pg_current_snapshot())
        or xid = any(array(select pg_snapshot_xip(${since})))
    )
    select pg_current_snapshot()::text as snapshot,
      exists (select from search_horizon
        where xid >= pg_snapshot_xmin(${since}) and xid < pg_snapshot_xmin(pg_current_snapshot())) as pruned,
      exists (select from fresh where urgency = 'flush') as flush,
      ${works('now')} as now, ${works('later')} as later`.execute(db);
  return rows[0]!;
}

/** Lets searches go ahead without this transaction's changes, which reach them a moment later. For an import's batches. */
export async function deferIndexing(transaction: Db): Promise<void> {
  await sql`set local library.search_urgency = 'later'`.execute(transaction);
}

/** Makes every search from now on wait for the deferred changes. For the end of an import. */
export async function flushIndexing(db: Db): Promise<void> {
  await sql`insert into search_changes (urgency) values ('flush')`.execute(db);
}

/** Ages are by the database's clock, which stamped the rows. */
export async function pruneChanges(db: Db, olderThanMs: number): Promise<void> {
  await sql`
    with gone as (
      delete from search_changes
      where noted_at <= now() - ${olderThanMs} * interval '1 millisecond'
        and xid < pg_snapshot_xmin(pg_current_snapshot())
      returning xid
    )
    update search_horizon set xid = newest.xid from (select xid from gone order by xid desc limit 1) newest
    where search_horizon.xid < newest.xid or search_horizon.xid >= pg_snapshot_xmax(pg_current_snapshot())`.execute(db);
}
