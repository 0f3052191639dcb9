import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { filesBelow } from './files';

const WORKER = 'offline.js';
const NOT_KEPT = /^(offline\.js|metadata\.json|.*\.map)$/;

/** Tells the service worker which files make up this build. Any change to them changes the worker, so browsers update. */
export async function addOfflineStart(output: string): Promise<void> {
  const files = await filesBelow(output, NOT_KEPT);
  const contents = await Promise.all(files.map((file) => readFile(file)));
  const build = {
    id: createHash('sha256').update(Buffer.concat(contents)).digest('hex').slice(0, 16),
    files: files.map((file) => relative(output, file).split(sep).join('/')),
  };
  const worker = join(output, WORKER);
  await writeFile(worker, `const BUILD = ${JSON.stringify(build)};\n${await readFile(worker, 'utf8')}`);
}
