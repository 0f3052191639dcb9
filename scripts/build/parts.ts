import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { buildApp } from './app';
import { buildConsole } from './console';
import { filesBelow } from './files';
import { buildServer } from './server';
import { buildViewer } from './viewer';

const SHARED_SOURCES = ['package-lock.json', 'domain/src', 'scripts/build'];

const RECIPES = {
  viewer: { sources: ['viewer/src'], output: 'viewer/src/generated', build: buildViewer },
  server: { sources: ['server/src', 'server/assets'], output: 'dist/server', build: buildServer },
  console: { sources: ['console'], output: 'dist/console', build: buildConsole },
  app: { sources: ['mobile', 'viewer/src'], output: 'dist/app', build: buildApp },
};
export type Part = keyof typeof RECIPES;
export const PARTS = Object.keys(RECIPES) as Part[];

async function fingerprint(sources: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const source of sources) {
    for (const file of await filesBelow(source, /^(node_modules|generated|test|ios|android|\..*|.*\.tsbuildinfo)$/)) {
      hash.update(file).update(await readFile(file));
    }
  }
  return hash.digest('hex');
}

async function buildIfStale(part: Part): Promise<void> {
  const { sources, output, build } = RECIPES[part];
  const stamp = `.cache/built/${part}`;
  const wanted = await fingerprint([...SHARED_SOURCES, ...sources]);
  if (existsSync(output) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === wanted) return;
  console.error(`Building the ${part}...`);
  await Promise.all([stamp, output].map((path) => rm(path, { recursive: true, force: true })));
  await Promise.all(['.cache/built', output].map((path) => mkdir(path, { recursive: true })));
  await build(output);
  await writeFile(stamp, wanted);
}

/** Builds the parts whose sources have changed. The viewer goes first, since the app embeds it. */
export async function buildParts(parts: Part[]): Promise<void> {
  await buildIfStale('viewer');
  await Promise.all(parts.filter((part) => part !== 'viewer').map(buildIfStale));
}
