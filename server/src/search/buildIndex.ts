import { on } from 'node:events';
import type { ResourceLimits } from 'node:worker_threads';
import type { Db } from '../db/tables';
import { readWorkRange, workRangeStarts, type TitleRowsJson } from '../repositories/searchRows';
import { startWorker } from '../system/workers';
import { BUILDERS, type IndexData } from './build/halves';
import { WorkIndex } from './workIndex';

const TITLES_PER_READ = 1000;
/** So few are indexed sooner than a thread starts. */
const READS_WITHOUT_WORKER = 2;
const READS_AHEAD = 4;

/** Several times what a thread needs. V8 collects sooner under a limit, so garbage does not swell the process. */
const heapLimits = (titles: number): ResourceLimits => ({
  maxYoungGenerationSizeMb: 16,
  maxOldGenerationSizeMb: 256 + titles / 1000,
});

type Read = () => Promise<TitleRowsJson>;

async function buildHere(reads: Read[]): Promise<IndexData> {
  const [text, stock] = [new BUILDERS.text(), new BUILDERS.stock()];
  for (const read of reads) {
    const rows = await read();
    text.add(rows);
    stock.add(rows);
  }
  return { ...text.finish(), ...stock.finish() };
}

async function buildInWorkers(reads: Read[], signal: AbortSignal): Promise<IndexData> {
  const titles = reads.length * TITLES_PER_READ;
  const threads = Object.keys(BUILDERS).map((half) => {
    const worker = startWorker('search/searchIndex.worker', {
      workerData: { half, titles },
      resourceLimits: heapLimits(titles),
    });
    return { worker, answers: on(worker, 'message', { signal }) };
  });
  const askAll = (rows: TitleRowsJson | null): Promise<unknown[]> =>
    Promise.all(
      threads.map(async ({ worker, answers }) => {
        worker.postMessage(rows);
        const answer = await answers.next();
        if (answer.done) throw new Error('The search index worker has stopped.');
        return answer.value[0];
      }),
    );
  const feed = async (): Promise<void> => {
    for (let read; (read = reads.shift());) await askAll(await read());
  };
  try {
    await Promise.all(Array.from({ length: READS_AHEAD }, feed));
    return Object.assign({}, ...(await askAll(null)));
  } finally {
    reads.length = 0;
    await Promise.all(threads.map(({ worker }) => worker.terminate()));
  }
}

/** Indexes the whole catalogue. It is read in many transactions, so changes made meanwhile must be applied after. */
export async function buildIndex(db: Db, now: Date, signal: AbortSignal): Promise<WorkIndex> {
  const starts = await workRangeStarts(db, TITLES_PER_READ);
  const reads = starts.map((first, at) => () => readWorkRange(db, first, starts[at + 1], now));
  return WorkIndex.load(await (reads.length > READS_WITHOUT_WORKER ? buildInWorkers(reads, signal) : buildHere(reads)));
}
