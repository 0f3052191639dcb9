import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { startPostgres, type Postgres } from '../support/postgres';
import { runCli, spawnCli } from '../support/processes';
import { catalogueRegion, csv } from './support';

const TITLES = 2000;
let postgres: Postgres;
// Registered first, so that it runs after the region has closed.
afterAll(() => postgres.stop());
const at = catalogueRegion(async () => ({ DATABASE_URL: (postgres = await startPostgres({ fsync: 'off' })).url }));

it('ends with everything once after a killed import and two more at the same time', async () => {
  const { dataDir } = at.region.settings;
  const environment = { DATABASE_URL: postgres.url, DATA_DIR: dataDir };
  const file = join(dataDir, 'catalogue.csv');
  const rows = (library: string) =>
    Array.from({ length: TITLES }, (_, n) => `Title ${n % 1000},Jo Roe,${1900 + Math.floor(n / 1000)},${library},2`);
  await writeFile(file, csv('title,author,year,library,copies', ...rows('CEN'), ...rows('HB')));
  const command = ['import', 'catalogue', file, '--json', '--branch', 'HB=Harbour'];

  const killed = spawnCli(command, environment);
  const exited = once(killed, 'exit');
  await vi.waitUntil(() => at.region.db.selectFrom('titles').select('id').limit(1).executeTakeFirst(), {
    timeout: 100_000,
    interval: 10,
  });
  killed.kill('SIGKILL');
  await exited;

  for (const { code, stdout } of await Promise.all([runCli(command, environment), runCli(command, environment)])) {
    expect(code).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({ read: 2 * TITLES, rejected: [], warnings: [] });
  }
  const titles = await at.titles();
  expect([titles.length, new Set(titles.map(({ workId }) => workId)).size]).toEqual([TITLES, 1000]);
  expect(await at.copies()).toHaveLength(4 * TITLES);
});
