import { resolve } from 'node:path';
import { expo } from './expo';
import { precompress } from './files';
import { subsetIcons } from './icons';
import { addOfflineStart } from './offline';

/** The phone app's web build. */
export async function buildApp(output: string): Promise<void> {
  await subsetIcons();
  await expo(['export', '--platform', 'web', '--output-dir', resolve(output)]);
  await addOfflineStart(output);
  await precompress(output);
}
