import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { findProgram } from '../../../scripts/programs.mjs';
import { runCli, startApi } from '../support/processes';

const DATA_DIR = await mkdtemp(join(tmpdir(), 'public-library-embedded-'));
const members = join(DATA_DIR, 'members.csv');
await writeFile(members, 'member no,name,password,consent\n7,Ada,a long password,yes\n');
await runCli(['import', 'members', members], { DATA_DIR });
let api = await startApi({ DATA_DIR });
afterAll(async () => {
  await api.stop();
  await rm(DATA_DIR, { recursive: true });
});

const signIn = async () => {
  const body = JSON.stringify({ memberNo: '7', password: 'a long password' });
  const answer = await fetch(`${api.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  return (await answer.json()).token;
};

test('a second process on the same folder is refused, and told why', async () => {
  const { code, stderr } = await runCli(['import', 'members', members], { DATA_DIR });
  expect(code).toBe(1);
  expect(stderr).toContain(`Process ${api.pid} is already using the embedded database`);
});

test.skipIf(!findProgram(['strace']) || process.getuid?.() !== 0)(
  'the log is synced to the disk before a write is acknowledged',
  async () => {
    const trace = join(DATA_DIR, 'trace');
    const strace = spawn('strace', [
      '-y',
      '-e',
      'trace=fsync,pwrite64,write,writev',
      '-o',
      trace,
      '-p',
      String(api.pid),
    ]);
    await once(strace.stderr, 'data');
    await signIn();
    strace.kill();
    await once(strace, 'exit');

    const calls = (await readFile(trace, 'utf8')).split('\n');
    const answered = calls.findIndex((call) => call.includes('HTTP/1.1 200'));
    const onLog = calls.slice(0, answered).filter((call) => call.includes('/pg_wal/'));
    expect(answered).toBeGreaterThan(0);
    expect(onLog.slice(-2).map((call) => call.split('(')[0])).toEqual(['pwrite64', 'fsync']);
  },
);

test('after kill -9 the server starts at once, with what it had acknowledged', async () => {
  const token = await signIn();
  await api.stop('SIGKILL');
  api = await startApi({ DATA_DIR });
  expect((await fetch(`${api.url}/me`, { headers: { authorization: `Bearer ${token}` } })).status).toBe(200);
});
