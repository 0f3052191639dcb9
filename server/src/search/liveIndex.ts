import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Follower, WORKS_PER_SLICE, type Source } from './follower';
import type { WorkIndex } from './workIndex';

/** The overlay's size at which a new index is built: a number of works, or a share of the index if that is more. */
const REBUILD_AT = { works: 2000, share: 0.05 };
/** An import would soon outgrow each new index, so it is given more room. */
const REBUILD_DURING_IMPORT_AT = { works: 50_000, share: 0.15 };
const IMPORT_PAUSE_MS = 5000;
const MAX_CATCH_UP_ROUNDS = 20;

/** The index as of now: every reading includes all that was committed before it was asked for. */
export class LiveIndex {
  private lastTurn: Promise<unknown> = Promise.resolve();
  private nextTurn?: Promise<WorkIndex>;
  private rebuilding?: Promise<void>;
  private importSeenAt = -Infinity;

  private constructor(
    private readonly source: Source,
    private follower: Follower,
    private readonly closing: AbortController,
  ) {}

  static async open(source: Source): Promise<LiveIndex> {
    const closing = new AbortController();
    return new LiveIndex(source, await Follower.build(source, closing.signal), closing);
  }

  /** Answers from the index while the database is asked what has changed, and again in the rare case that anything has. */
  async read<Answer>(answer: (index: WorkIndex) => Answer): Promise<Answer> {
    const guess = async (): Promise<{ index: WorkIndex; version: number; answer: Answer }> => {
      await letOthersRun();
      const { index } = this.follower;
      return { index, version: index.version, answer: answer(index) };
    };
    const [index, early] = await Promise.all([this.catchUp(), guess()]);
    return index === early.index && index.version === early.version ? early.answer : answer(index);
  }

  /** Callers share the next turn to begin. One already under way may have missed what they must see. */
  private catchUp(): Promise<WorkIndex> {
    if (!this.nextTurn) {
      this.nextTurn = this.lastTurn.then(() => {
        this.nextTurn = undefined;
        return this.takeTurn();
      });
      this.lastTurn = this.nextTurn.catch(() => {});
    }
    return this.nextTurn;
  }

  private async takeTurn(): Promise<WorkIndex> {
    const { follower } = this;
    await follower.poll();
    if (follower.beyondRepair) {
      if (follower === this.follower) await this.rebuild();
      return this.takeTurn();
    }
    await follower.applyDue();
    return follower.index;
  }

  /** Work for idle moments: indexes what imports have deferred. */
  async tend(): Promise<void> {
    await this.catchUp();
    while (this.follower.deferred.size && !this.closing.signal.aborted) {
      this.importSeenAt = performance.now();
      await this.follower.applyDeferred();
    }
  }

  async rebuildIfOvergrown(): Promise<void> {
    const { overlaySize, builtSize } = this.follower.index;
    const limit = performance.now() - this.importSeenAt < IMPORT_PAUSE_MS ? REBUILD_DURING_IMPORT_AT : REBUILD_AT;
    if (overlaySize <= Math.max(limit.works, builtSize * limit.share)) return;
    await this.rebuild().catch((error) => {
      if (!this.closing.signal.aborted) throw error;
    });
  }

  /** Builds a new index while the old one serves, and changes over once it has caught up. */
  rebuild(): Promise<void> {
    const replace = async (): Promise<void> => {
      const next = await Follower.build(this.source, this.closing.signal);
      for (let round = 0, behind = Infinity; behind > WORKS_PER_SLICE && round < MAX_CATCH_UP_ROUNDS; round++) {
        await next.poll();
        next.flush();
        behind = next.due.size;
        await next.applyDue();
      }
      this.follower = next;
    };
    return (this.rebuilding ??= replace().finally(() => (this.rebuilding = undefined)));
  }

  /** Gives up a rebuild that is under way. */
  close(): void {
    this.closing.abort();
  }
}
