import { PAGE_SIZE } from '@library/domain/limits';
import type { ImportKind } from '@library/domain/schemas/imports';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export type JobRow = Selectable<Tables['importJobs']>;
export type JobChanges = Updateable<Tables['importJobs']>;

export function insertJob(db: Db, job: Insertable<Tables['importJobs']>): Promise<JobRow> {
  return db.insertInto('importJobs').values(job).returningAll().executeTakeFirstOrThrow();
}

/** Inside a transaction the job stays locked until it ends. */
export function findJob(db: Db, id: string): Promise<JobRow | undefined> {
  const query = db.selectFrom('importJobs').selectAll().where('id', '=', id);
  return (db.isTransaction ? query.forUpdate() : query).executeTakeFirst();
}

export async function pageJobs(db: Db, page: number): Promise<{ rows: JobRow[]; total: number }> {
  const jobs = db.selectFrom('importJobs');
  const rows = await jobs
    .selectAll()
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const { total } = await jobs.select(sql<number>`count(*)::int`.as('total')).executeTakeFirstOrThrow();
  return { rows, total };
}

export function updateJob(db: Db, id: string, changes: JobChanges): Promise<JobRow> {
  return db.updateTable('importJobs').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Returns the job's state, or undefined when it has since been removed or started again. */
export async function updateAttempt(
  db: Db,
  { id, attempt }: JobRow,
  changes: JobChanges,
): Promise<JobRow['state'] | undefined> {
  const update = db.updateTable('importJobs').set(changes).where('id', '=', id).where('attempt', '=', attempt);
  return (await update.returning('state').executeTakeFirst())?.state;
}

export async function interruptRunningJobs(db: Db): Promise<void> {
  await db.updateTable('importJobs').set({ state: 'interrupted' }).where('state', '=', 'running').execute();
}

export async function deleteJob(db: Db, id: string): Promise<void> {
  await db.deleteFrom('importJobs').where('id', '=', id).execute();
}

export function jobsWithFileSince(
  db: Db,
  file: 'fileKey' | 'rejectedKey',
  kind: ImportKind,
  before: Date,
): Promise<JobRow[]> {
  return db
    .selectFrom('importJobs')
    .selectAll()
    .where(file, 'is not', null)
    .where('kind', '=', kind)
    .where('touchedAt', '<', before)
    .execute();
}
