import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { counted } from '@library/domain/counts';
import { Refusal } from '@library/domain/errors';
import { MINUTE_MS } from '@library/domain/limits';
import pLimit from 'p-limit';
import { oneLine } from '../../formats/prepared';
import type { PreparationJob, PreparedMedia } from '../../formats/prepareMedia';
import type { PreparationOutcome } from '../../formats/prepareMedia.worker';
import { tooLarge } from '../../formats/zip/refusals';
import { startWorker } from '../../system/workers';

export interface PreparationCaps {
  heapMb: number;
  ms: number;
}

const CAPS: PreparationCaps = { heapMb: 1536, ms: 5 * MINUTE_MS };
const CHARS_PER_PRINTED_PAGE = 2000;
const REST_MS = 5000;
const inTurn = pLimit(2);

/** Workers between files. Starting one takes longer than preparing most books, so each waits a little for more. */
const resting = new Map<Worker, { heapMb: number; timer: NodeJS.Timeout }>();

function rest(worker: Worker, heapMb: number): void {
  const timer = setTimeout(() => resting.delete(worker) && void worker.terminate(), REST_MS).unref();
  resting.set(worker, { heapMb, timer });
  worker.unref();
}

function wake(heapMb: number): Worker {
  for (const [worker, rested] of resting) {
    if (rested.heapMb !== heapMb) continue;
    clearTimeout(rested.timer);
    resting.delete(worker);
    worker.ref();
    return worker;
  }
  const worker = startWorker('formats/prepareMedia.worker', { resourceLimits: { maxOldGenerationSizeMb: heapMb } });
  return worker.on('error', () => resting.delete(worker));
}

async function run(job: PreparationJob, { heapMb, ms }: PreparationCaps): Promise<PreparationOutcome> {
  const worker = wake(heapMb);
  try {
    worker.postMessage(job);
    const [outcome] = await once(worker, 'message', { signal: AbortSignal.timeout(ms) });
    rest(worker, heapMb);
    return outcome;
  } catch (error) {
    await worker.terminate();
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ABORT_ERR') throw tooLarge('The file is too large or complex: preparing it took too long.');
    if (code === 'ERR_WORKER_OUT_OF_MEMORY')
      throw tooLarge('The file is too large or complex: it needs too much memory.');
    throw error;
  }
}

/** Prepares a file in a thread of its own, within caps on memory and time, two files at most at once. */
export async function prepareInWorker(job: PreparationJob, caps = CAPS): Promise<PreparedMedia> {
  const outcome = await inTurn(run, job, caps);
  if ('prepared' in outcome) return outcome.prepared;
  throw new Refusal(outcome.refused.kind, outcome.refused.code, outcome.refused.message);
}

/** The columns that describe a prepared file. */
export function factsOf({ manifest, fileSize, unpackedSize, fileMd5, mimeType, warnings }: PreparedMedia): Pick<
  PreparedMedia,
  'fileSize' | 'unpackedSize' | 'fileMd5' | 'mimeType' | 'warnings'
> & {
  extent: string;
} {
  const facts = { fileSize, unpackedSize, fileMd5, mimeType, warnings: warnings.map(oneLine) };
  if (manifest.kind === 'audiobook') {
    const minutes = Math.ceil(manifest.duration / 60);
    const length = minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
    return { ...facts, extent: `${counted(manifest.chapters.length, 'chapter')}, ${length}` };
  }
  const pages = Math.ceil(manifest.chars / CHARS_PER_PRINTED_PAGE);
  const extent =
    manifest.layout === 'fixed' ? counted(manifest.parts.length, 'fixed page') : `About ${counted(pages, 'page')}`;
  return { ...facts, extent };
}
