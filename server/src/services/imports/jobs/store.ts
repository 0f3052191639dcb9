import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { conflict, notFound, Refusal } from '@library/domain/errors';
import { DAY_MS, HOUR_MS, PAGE_SIZE } from '@library/domain/limits';
import type { Page } from '@library/domain/schemas/common';
import { importKindSchema, type ImportJob, type ImportKind } from '@library/domain/schemas/imports';
import * as jobs from '../../../repositories/importJobs';
import type { StaffUser } from '../../../repositories/sessions';
import { audit } from '../../audit';
import { inTransaction, type Region } from '../../region';

export const MAX_UPLOAD_BYTES = 4 * 2 ** 30;
/** A running job that has not been heard from for this long died with its process. */
export const SILENCE_MS = 30_000;
const KEPT_MS = 7 * DAY_MS;
/** These hold passwords. They go as soon as their import is done, and after this long if it never is. */
const MEMBER_FILES_KEPT_MS = HOUR_MS;
const MAX_FILE_NAME = 200;

export function stateOf({ now }: Region, { state, touchedAt }: jobs.JobRow): ImportJob['state'] {
  return state === 'running' && now().getTime() - touchedAt.getTime() > SILENCE_MS ? 'interrupted' : state;
}

function viewOf(region: Region, job: jobs.JobRow): ImportJob {
  return {
    ...job,
    state: stateOf(region, job),
    createdAt: job.createdAt.toISOString(),
    hasFile: job.fileKey !== null,
    hasRejectedRows: job.rejectedKey !== null,
  };
}

export async function requireJob({ db }: Region, id: string): Promise<jobs.JobRow> {
  const job = await jobs.findJob(db, id);
  if (!job) throw notFound('That import');
  return job;
}

export function requireIdle(region: Region, job: jobs.JobRow): void {
  if (stateOf(region, job) === 'running') throw conflict('import_running', 'This import is running.');
}

export function pathOfFile({ media }: Region, { fileKey }: jobs.JobRow): string {
  if (!fileKey) throw conflict('file_gone', 'The file is no longer kept. Upload it again.');
  return media.pathOf(fileKey);
}

export const subjectOf = ({ id, kind, fileName }: jobs.JobRow): string => `import ${id} of ${kind}: ${fileName}`;

export const describeJob = async (region: Region, id: string): Promise<ImportJob> =>
  viewOf(region, await requireJob(region, id));

export async function listJobs(region: Region, page: number): Promise<Page<ImportJob>> {
  const { rows, total } = await jobs.pageJobs(region.db, page);
  return { items: rows.map((job) => viewOf(region, job)), total, page, pageSize: PAGE_SIZE };
}

/** Writes a stream into the store's `imports` folder, which is never served, and returns its key. */
export function keepFile({ media }: Region, content: AsyncIterable<string | Buffer>): Promise<string> {
  return media.withScratch(async (folder) => {
    const path = join(folder, 'file');
    await pipeline(content, createWriteStream(path, { mode: 0o600 }));
    return media.keep(path, 'imports', 'dat');
  });
}

export async function receiveFile(
  outer: Region,
  staff: StaffUser,
  kind: ImportKind,
  name: string,
  content: Readable & { truncated: boolean },
): Promise<ImportJob> {
  const fileKey = await keepFile(outer, content);
  try {
    if (content.truncated) {
      throw new Refusal('too_large', 'too_large', 'The file is larger than 4 GB. Import it from the command line.');
    }
    return await inTransaction(outer, async (region) => {
      const now = region.now();
      const upload = { kind, fileKey, fileName: name.slice(0, MAX_FILE_NAME), staffName: staff.username };
      const job = await jobs.insertJob(region.db, { ...upload, createdAt: now, touchedAt: now });
      await audit(region, staff, 'Uploaded a file to import', subjectOf(job));
      return viewOf(region, job);
    });
  } catch (error) {
    await outer.media.remove(fileKey);
    throw error;
  }
}

/** The job's process notices after the batch that it is on. */
export function stopJob(outer: Region, staff: StaffUser, id: string): Promise<void> {
  return inTransaction(outer, async (region) => {
    const job = await requireJob(region, id);
    if (job.state !== 'running') return;
    await jobs.updateJob(region.db, id, { state: 'stopped' });
    await audit(region, staff, 'Stopped an import', subjectOf(job));
  });
}

export function removeJob(outer: Region, staff: StaffUser, id: string): Promise<void> {
  return inTransaction(outer, async (region) => {
    const job = await requireJob(region, id);
    requireIdle(region, job);
    for (const key of [job.fileKey, job.rejectedKey]) if (key) await region.media.remove(key);
    await jobs.deleteJob(region.db, id);
    await audit(region, staff, 'Removed an import', subjectOf(job));
  });
}

export async function openRejectedRows(region: Region, id: string): Promise<Readable> {
  const { rejectedKey } = await requireJob(region, id);
  if (!rejectedKey) throw notFound('A list of rejected rows');
  return createReadStream(region.media.pathOf(rejectedKey));
}

/** The file goes before its key does, so that a crash between the two leaves nothing behind. */
export async function discardFile(region: Region, job: jobs.JobRow, file: 'fileKey' | 'rejectedKey'): Promise<void> {
  const key = job[file];
  if (!key) return;
  await region.media.remove(key);
  await jobs.updateAttempt(region.db, job, { [file]: null });
}

export async function discardOldFiles(region: Region): Promise<void> {
  for (const kind of importKindSchema.options) {
    for (const file of ['fileKey', 'rejectedKey'] as const) {
      const keptMs = kind === 'members' && file === 'fileKey' ? MEMBER_FILES_KEPT_MS : KEPT_MS;
      const before = new Date(region.now().getTime() - keptMs);
      for (const job of await jobs.jobsWithFileSince(region.db, file, kind, before))
        await discardFile(region, job, file);
    }
  }
}
