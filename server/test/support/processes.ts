import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { builtPath } from '../../src/system/paths';
import { freePort } from './ports';

type Environment = Record<string, string>;

/** Starts the built command line, so `npm run build -- server` must have run. `CLI` names another copy. */
export function spawnCli(args: string[], environment: Environment): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, [environment.CLI ?? builtPath('server/cli.js'), ...args], {
    env: { PATH: process.env.PATH, ...environment },
  });
}

export async function runCli(
  args: string[],
  environment: Environment,
  input = '',
): Promise<{ code: number; stdout: string; stderr: string }> {
  const child = spawnCli(args, environment);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { code, stdout, stderr };
}

export interface ApiProcess {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs `serve` (or `demo`) as a process of its own, and resolves once it is healthy. */
export async function startApi(environment: Environment, command = 'serve'): Promise<ApiProcess> {
  const port = environment.PORT ?? String(await freePort());
  const child = spawnCli([command], { ...environment, PORT: port });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || child.signalCode) throw new Error(`The server stopped:\n${output}`);
    await sleep(100);
  }
  return {
    url,
    pid: child.pid!,
    output: () => output,
    stop: async (signal) => void (child.kill(signal), await exited),
  };
}
