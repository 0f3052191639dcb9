import { parentPort, workerData } from 'node:worker_threads';
import type { TitleRowsJson } from '../repositories/searchRows';
import { BUILDERS, type Half } from './build/halves';

function buffersIn(part: unknown): ArrayBuffer[] {
  if (ArrayBuffer.isView(part)) return [part.buffer as ArrayBuffer];
  return typeof part === 'object' && part ? Object.values(part).flatMap(buffersIn) : [];
}

const { half, titles } = workerData as { half: Half; titles: number };
const builder = new BUILDERS[half](titles);

/** Answers each message in turn: rows with null, and the closing null with its half of the index. */
parentPort!.on('message', (rows: TitleRowsJson | null) => {
  const data = rows === null ? builder.finish() : (builder.add(rows), null);
  parentPort!.postMessage(data, buffersIn(data));
});
