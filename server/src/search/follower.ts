import { MINUTE_MS } from '@library/domain/limits';
import type { Db } from '../db/tables';
import { changesSince, currentSnapshot, type Snapshot } from '../repositories/searchChanges';
import { readWorks } from '../repositories/searchRows';
import { buildIndex } from './buildIndex';
import { worksOf } from './work';
import type { WorkIndex } from './workIndex';

export interface Source {
  db: Db;
  now: () => Date;
}

/** As many as are indexed in a few milliseconds, during which no request is served. */
export const WORKS_PER_SLICE = 100;
/** A smaller step back is a clock being trimmed, and is sat out. */
const CLOCK_SET_BACK_MS = MINUTE_MS;
const ALWAYS_PATCHED = 5000;

function firstSlice(workIds: Set<number>): number[] {
  const slice: number[] = [];
  for (const id of workIds) if (slice.push(id) === WORKS_PER_SLICE) break;
  return slice;
}

/** Keeps one index in step with the database. Calls of `poll` and `applyDue` must not overlap. */
export class Follower {
  /** Works that a search must wait for. */
  readonly due = new Set<number>();
  /** Works that an import changed, which are indexed between searches. */
  readonly deferred = new Set<number>();
  /** The deferred works being read. One that falls due meanwhile is struck out, as that reading may be the older. */
  private reading = new Set<number>();
  private lost = false;

  private constructor(
    private readonly source: Source,
    readonly index: WorkIndex,
    private cursor: Snapshot,
    private latestTime: number,
  ) {}

  static async build(source: Source, signal: AbortSignal): Promise<Follower> {
    const now = source.now();
    const cursor = await currentSnapshot(source.db);
    return new Follower(source, await buildIndex(source.db, now, signal), cursor, now.getTime());
  }

  /** Whether the index can only be put right, or is sooner put right, by building another. */
  get beyondRepair(): boolean {
    return this.lost || this.due.size > Math.max(ALWAYS_PATCHED, this.index.builtSize / 4);
  }

  /** Notes what has been committed since the last call, and what the clock has changed. */
  async poll(): Promise<void> {
    const { db } = this.source;
    if ((await currentSnapshot(db)) !== this.cursor) {
      const changes = await changesSince(db, this.cursor);
      for (const id of changes.now) this.due.add(id);
      for (const id of changes.later) this.deferred.add(id);
      if (changes.flush) this.flush();
      this.lost ||= changes.pruned;
      this.cursor = changes.snapshot;
    }
    const now = this.source.now().getTime();
    this.lost ||= now < this.latestTime - CLOCK_SET_BACK_MS;
    this.latestTime = Math.max(now, this.latestTime);
    for (const id of this.index.expiredWorks(now)) this.due.add(id);
  }

  flush(): void {
    for (const id of [...this.deferred, ...this.reading]) this.due.add(id);
    this.deferred.clear();
  }

  async applyDue(): Promise<void> {
    while (this.due.size) {
      const slice = firstSlice(this.due);
      await this.reindex(slice, () => slice);
      for (const id of slice) for (const pending of [this.due, this.deferred, this.reading]) pending.delete(id);
    }
  }

  /** Indexes one slice of the deferred works. It may overlap the other calls, but not itself. */
  async applyDeferred(): Promise<void> {
    const slice = firstSlice(this.deferred);
    for (const id of slice) this.deferred.delete(id);
    this.reading = new Set(slice);
    try {
      await this.reindex(slice, () => this.reading);
    } catch (error) {
      for (const id of this.reading) this.deferred.add(id);
      throw error;
    } finally {
      this.reading.clear();
    }
  }

  private async reindex(workIds: number[], stillWanted: () => Iterable<number>): Promise<void> {
    const rows = await readWorks(this.source.db, workIds, this.source.now());
    const works = new Map(worksOf(rows).map((work) => [work.id, work]));
    for (const id of stillWanted()) this.index.update(id, works.get(id));
  }
}
