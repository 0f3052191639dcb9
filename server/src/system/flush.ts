import { closeSync, fsyncSync, openSync } from 'node:fs';
import { open } from 'node:fs/promises';

/** Windows refuses to sync a folder, or a file opened for reading. */
const CAN_FLUSH = process.platform !== 'win32';

/** Waits until a file's content, or a folder's list of names, is on the disk. */
export async function flush(path: string): Promise<void> {
  if (!CAN_FLUSH) return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export function flushSync(path: string): void {
  if (!CAN_FLUSH) return;
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}
