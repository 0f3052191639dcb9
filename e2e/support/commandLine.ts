import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCli, startApi } from '../../server/test/support/processes';
import { expect } from './test';

export const MEMBER = { memberNo: '2001', password: 'a long enough password' };

/** Imports one member and the given files through the command line, then runs `work` against `serve`. */
export async function withImportedRegion(
  imports: string[][],
  work: (url: string) => Promise<void>,
  environment = {},
): Promise<void> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'public-library-cli-'));
  const members = join(DATA_DIR, 'members.csv');
  await writeFile(members, `member no,name,password,consent\n${MEMBER.memberNo},Ada,${MEMBER.password},yes\n`);
  for (const args of [['members', members], ...imports]) {
    const { code, stderr } = await runCli(['import', ...args, '--json'], { ...environment, DATA_DIR });
    expect(code, stderr).toBe(0);
  }
  const api = await startApi({ ...environment, DATA_DIR });
  try {
    await work(api.url);
  } finally {
    await api.stop();
    await rm(DATA_DIR, { recursive: true });
  }
}
