import { existsSync } from 'node:fs';
import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { postgresFolder } from '../../../scripts/programs.mjs';
import { freePort } from './ports';

export interface Postgres {
  url: string;
  /** Stops it as a crash would, and starts it again on the same data. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

/** The user to run a server as when we are root, which PostgreSQL refuses to be. */
export function unprivileged(): { uid: number; gid: number } | undefined {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/** Starts PostgreSQL on loopback, empty or on the data in a `kept` folder. `settings` are lines of `postgresql.conf`. */
export async function startPostgres(settings: Record<string, string> = {}, kept?: string): Promise<Postgres> {
  const programs = postgresFolder();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = kept ?? (await mkdtemp(join(tmpdir(), 'public-library-pg-')));
  const user = unprivileged();
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(join(programs, program), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });

  const port = await freePort();
  const options = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings });
  const start = (): Promise<unknown> =>
    run(
      'pg_ctl',
      '-l',
      join(folder, 'log'),
      '-o',
      options.map(([name, value]) => `-c ${name}=${value}`).join(' '),
      'start',
    );
  const halt = (): Promise<unknown> => run('pg_ctl', '-m', 'immediate', 'stop');
  if (!existsSync(join(folder, 'data/PG_VERSION')))
    await run('initdb', '-U', 'library', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://library@127.0.0.1:${port}/postgres`,
    crashAndRestart: async () => void (await halt().then(start)),
    stop: () =>
      kept
        ? run('pg_ctl', '-m', 'fast', 'stop').then(() => {})
        : halt().then(() => rm(folder, { recursive: true, force: true })),
  };
}
