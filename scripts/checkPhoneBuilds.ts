// Checks what can be checked of the iOS and Android builds without either platform's SDK.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { buildParts } from './build/parts';
import { checkBundles } from './phones/bundles';
import { checkNativeProjects } from './phones/nativeProjects';

await buildParts(['viewer']);
// Below the checkout, so that copies of the app find its packages.
await mkdir('.cache', { recursive: true });
const scratch = resolve(await mkdtemp(join('.cache', 'phones-')));
try {
  await checkNativeProjects(scratch);
  await checkBundles(scratch);
} finally {
  await rm(scratch, { recursive: true, force: true });
}
