import { mkdtemp, readdir, readFile, rm, stat, truncate, copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { seedDemo } from '../../src/demo/seed';
import { DEMO_MEMBERS, DEMO_PASSWORD } from '../../src/demo/signIns';
import { listTables, readRows } from '../../src/repositories/dump';
import { backUp } from '../../src/services/backup/backUp';
import { addTitle } from '../support/factories';
import { startPostgres } from '../support/postgres';
import { runCli } from '../support/processes';
import { openTestRegion } from '../support/region';

const scratch = await mkdtemp(join(tmpdir(), 'public-library-backup-'));
const file = join(scratch, 'region.zip');
const postgres = await startPostgres({ timezone: 'Asia/Seoul' });
const target = { DATABASE_URL: postgres.url, DATA_DIR: join(scratch, 'moved') };
const before = await openTestRegion();
await seedDemo(before);
await addTitle(before, { title: 'Line\nbreak \u2028 "quote" \\ 불편한 😀', subjects: ['a,b', '{c}'] });
await backUp(before, file);
afterAll(() => Promise.all([before.close(), postgres.stop(), rm(scratch, { recursive: true })]));

const contents = (region) =>
  region.db.transaction().execute(async (db) => {
    await db
      .selectNoFrom((eb) => eb.fn('set_config', [eb.val('timezone'), eb.val('UTC'), eb.lit(true)]).as('zone'))
      .execute();
    const all = {};
    for (const { name } of await listTables(db)) {
      const rows = [];
      for await (const lines of readRows(db, name)) rows.push(...lines);
      all[name] = rows.sort();
    }
    for (const key of await readdir(region.media.root, { recursive: true })) {
      if (/\.\w+$/.test(key)) all[key] = (await readFile(region.media.pathOf(key))).toString('base64');
    }
    return all;
  });

test('a backup is private to its owner, and never replaces a file', async () => {
  expect((await stat(file)).mode & 0o077).toBe(0);
  await expect(backUp(before, file)).rejects.toThrow('already exists');
});

test('a cut-off backup is refused by name', async () => {
  const cut = join(scratch, 'cut.zip');
  await copyFile(file, cut);
  await truncate(cut, 100_000);
  expect(await runCli(['restore', cut], target)).toMatchObject({ code: 1, stderr: expect.stringContaining('damaged') });
});

test('a region moves from the embedded database to PostgreSQL with every row and file', async () => {
  expect(await runCli(['restore', file], target)).toMatchObject({ code: 0, stderr: '' });
  const after = await openTestRegion(target);
  try {
    const expected = await contents(before);
    expect(expected.members.length * expected.copies.length).toBeGreaterThan(0);
    expect(await contents(after)).toEqual(expected);

    const app = await after.app();
    expect((await app.inject('/search?q=moby')).json()).toEqual(
      (await (await before.app()).inject('/search?q=moby')).json(),
    );
    const body = { memberNo: DEMO_MEMBERS.fresh.memberNo, password: DEMO_PASSWORD };
    expect((await app.inject({ method: 'POST', url: '/auth/login', body })).statusCode).toBe(200);
    await addTitle(after, { title: 'Added afterwards' });
    expect((await app.inject('/search?q=added+afterwards')).json().total).toBe(1);
  } finally {
    await after.close();
  }
  expect(await runCli(['restore', file], target)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already in use'),
  });
});
