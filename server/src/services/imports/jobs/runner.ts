import { Refusal } from '@library/domain/errors';
import type { ImportDigest, ImportOptions, ImportReport } from '@library/domain/schemas/imports';
import * as jobs from '../../../repositories/importJobs';
import type { StaffUser } from '../../../repositories/sessions';
import { audit } from '../../audit';
import { inTransaction, type Region } from '../../region';
import { runImport } from '../importer';
import { IMPORTERS } from './importers';
import { rejectedRows } from './rejectedRows';
import { discardFile, keepFile, pathOfFile, requireIdle, requireJob, SILENCE_MS, subjectOf } from './store';

const REMARKS_KEPT = 100;
const HEARTBEAT_MS = SILENCE_MS / 6;
const BROKE_DOWN = 'Something went wrong on our side. What was saved so far is kept, and it is safe to run it again.';

/** Ends an import between two batches. */
class Halt extends Error {
  constructor(readonly state: 'stopped' | 'interrupted') {
    super(state);
  }
}

/** A report with only the first of its remarks. */
export function digestOf(report: ImportReport): ImportDigest {
  const { rejected, warnings } = report;
  return {
    ...report,
    rejected: rejected.slice(0, REMARKS_KEPT),
    warnings: warnings.slice(0, REMARKS_KEPT),
    rejectedCount: rejected.length,
    warningCount: warnings.length,
  };
}

/** Runs the imports that were started in this process. Their state is in the database, for every process to see. */
export class JobRunner {
  private readonly running = new Set<Promise<void>>();
  private closing = false;

  private constructor(
    private readonly region: Region,
    private readonly onError: (error: Error) => void,
  ) {}

  static async open(region: Region, onError: (error: Error) => void): Promise<JobRunner> {
    // No other process can have the embedded database open, so nothing is still running there.
    if (!region.settings.databaseUrl) await jobs.interruptRunningJobs(region.db);
    return new JobRunner(region, onError);
  }

  async start(staff: StaffUser, id: string, options: ImportOptions): Promise<void> {
    const job = await inTransaction(this.region, async (region) => {
      const before = await requireJob(region, id);
      requireIdle(region, before);
      pathOfFile(region, before);
      await discardFile(region, before, 'rejectedKey');
      await audit(region, staff, 'Started an import', subjectOf(before));
      const fresh = { state: 'running', share: 0, report: null, failure: null } as const;
      return jobs.updateJob(region.db, id, { ...fresh, options, attempt: before.attempt + 1, touchedAt: region.now() });
    });
    const heartbeat = setInterval(() => this.note(job, {}).catch(this.onError), HEARTBEAT_MS);
    const run = this.finish(job)
      .catch(this.onError)
      .finally(() => {
        clearInterval(heartbeat);
        this.running.delete(run);
      });
    this.running.add(run);
  }

  private note(job: jobs.JobRow, changes: jobs.JobChanges): Promise<jobs.JobRow['state'] | undefined> {
    return jobs.updateAttempt(this.region.db, job, { ...changes, touchedAt: this.region.now() });
  }

  private async importFile(job: jobs.JobRow): Promise<jobs.JobChanges> {
    const { region } = this;
    const path = pathOfFile(region, job);
    const report = await runImport(region, IMPORTERS[job.kind], path, {
      ...job.options,
      onProgress: async (soFar, share) => {
        if ((await this.note(job, { share, report: digestOf(soFar) })) !== 'running') throw new Halt('stopped');
        if (this.closing) throw new Halt('interrupted');
      },
    });
    const rejectedKey = report.rejected.length
      ? await keepFile(region, await rejectedRows(job.kind, path, job.options, report.rejected))
      : null;
    return { state: 'done', share: 1, report: digestOf(report), rejectedKey };
  }

  private async finish(job: jobs.JobRow): Promise<void> {
    const ending = await this.importFile(job).catch((error: Error): jobs.JobChanges => {
      if (error instanceof Halt) return { state: error.state };
      if (!(error instanceof Refusal)) this.onError(error);
      return { state: 'failed', failure: error instanceof Refusal ? error.message : BROKE_DOWN };
    });
    if (job.kind === 'members' && ending.state === 'done') await discardFile(this.region, job, 'fileKey');
    await this.note(job, ending);
  }

  /** Interrupts what is running, after the batch that it is on. */
  async close(): Promise<void> {
    this.closing = true;
    await Promise.all(this.running);
  }
}
