import { basename } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { RUNS_FROM_SOURCE } from './paths';

/** Starts a `*.worker.ts` file in a thread. `module` is its path below `server/src/`, without the extension. */
export function startWorker(module: `${string}.worker`, options: WorkerOptions = {}): Worker {
  if (!RUNS_FROM_SOURCE) return new Worker(new URL(`./${basename(module)}.js`, import.meta.url), options);
  const source = JSON.stringify(new URL(`../${module}.ts`, import.meta.url).href);
  const loader = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${source}); })`;
  return new Worker(loader, { ...options, eval: true, execArgv: [] });
}
