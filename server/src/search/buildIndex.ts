import { on } from 'node:events';
import type { Db } from '../db/tables';
import { readWorkRange, workRangeStarts, type TitleRowsJson } from '../repositories/searchRows';
import { startWorker } from '../system/workers';
import { IndexBuilder, type IndexData } from './builder';
import { WorkIndex } from './workIndex';

const TITLES_PER_READ = 1000;
/** So few are indexed sooner than a thread starts. */
const READS_WITHOUT_WORKER = 2;
const READS_AHEAD = 3;
/** A small young generation keeps the thread's short-lived garbage from swelling the process. */
const WORKER_LIMITS = { maxYoungGenerationSizeMb: 24 };

type Read = () => Promise<TitleRowsJson>;

async function buildHere(reads: Read[]): Promise<IndexData> {
  const builder = new IndexBuilder();
  for (const read of reads) builder.add(await read());
  return builder.finish();
}

async function buildInWorker(reads: Read[], signal: AbortSignal): Promise<IndexData> {
  const worker = startWorker('search/searchIndex.worker', { resourceLimits: WORKER_LIMITS });
  const answers = on(worker, 'message', { signal });
  const ask = async (rows: TitleRowsJson | null): Promise<IndexData> => {
    worker.postMessage(rows);
    const answer = await answers.next();
    if (answer.done) throw new Error('The search index worker has stopped.');
    return answer.value[0];
  };
  const feed = async (): Promise<void> => {
    for (let read; (read = reads.shift());) await ask(await read());
  };
  try {
    await Promise.all(Array.from({ length: READS_AHEAD }, feed));
    return await ask(null);
  } finally {
    reads.length = 0;
    await worker.terminate();
  }
}

/** Indexes the whole catalogue. It is read in many transactions, so changes made meanwhile must be applied after. */
export async function buildIndex(db: Db, now: Date, signal: AbortSignal): Promise<WorkIndex> {
  const starts = await workRangeStarts(db, TITLES_PER_READ);
  const reads = starts.map((first, at) => () => readWorkRange(db, first, starts[at + 1], now));
  return WorkIndex.load(await (reads.length > READS_WITHOUT_WORKER ? buildInWorker(reads, signal) : buildHere(reads)));
}
