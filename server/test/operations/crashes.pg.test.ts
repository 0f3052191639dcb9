import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { DAY_MS } from '@library/domain/limits';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { describeJob, SILENCE_MS } from '../../src/services/imports/jobs/store';
import { actors, outcome } from '../lending/support';
import { addLibrary, addLicensedTitle, addStaff, staffHeaders } from '../support/factories';
import { makeEpub } from '../support/makeEpub';
import { startPostgres } from '../support/postgres';
import { runCli, spawnCli, startApi } from '../support/processes';
import { openTestRegion } from '../support/region';
import { formWith, overHttp } from './overHttp';
import { eventually, stallInsert } from './stall';

const postgres = await startPostgres({ fsync: 'off' });
const region = await openTestRegion({ DATABASE_URL: postgres.url });
const environment = { DATABASE_URL: postgres.url, DATA_DIR: region.settings.dataDir };
let api = await startApi(environment);
afterAll(async () => {
  await api.stop();
  await region.close();
  await postgres.stop();
});

const send = overHttp(() => api.url);
const { member } = actors(region, send);
const admin = await staffHeaders(region, await addStaff(region));
await addLibrary(region, { code: 'CEN' });

async function killAndRestart() {
  await api.stop('SIGKILL');
  api = await startApi(environment);
}

test('kill -9 in mid-borrow keeps the loans acknowledged, and leaves the interrupted hold ready to borrow', async () => {
  const [title, other, reader, waiter] = [
    await addLicensedTitle(region, 1),
    await addLicensedTitle(region, 1),
    await member(),
    await member(),
  ];
  const loan = (await reader.borrow(title)).body;
  await waiter.reserve(title);
  await reader.giveBack(loan);
  await reader.borrow(other);

  // By this point the transaction has marked the hold fulfilled.
  const stall = await stallInsert(postgres.url, 'loans');
  const cut = waiter.borrow(title).catch(() => 'no answer');
  await stall.reached();
  await killAndRestart();
  await stall.release();

  expect(await cut).toBe('no answer');
  expect(await reader.loans()).toMatchObject([{ titleId: other.id }]);
  expect([await waiter.loans(), await waiter.reservations()]).toMatchObject([[], [{ state: 'ready' }]]);
  expect(outcome(await waiter.borrow(title))).toBe('201');
});

const BOOKS = 450;
const bookList = (name) =>
  `title,author,library,copies\n${Array.from({ length: BOOKS }, (_, at) => `${name} ${at},Ann Lee,CEN,2`).join('\n')}`;

/** Holds an import up in its last batch, between a title and its copies. */
async function stallImport(name) {
  await sql`create or replace function title_of(bigint) returns text language sql
    as $$ select title from titles where id = $1 $$`.execute(region.db);
  return stallInsert(postgres.url, 'copies', `title_of(new.title_id) = '${name} ${BOOKS - 1}'`);
}

async function imported(name) {
  const { rows } = await sql<{ copies: number }>`
    select (select count(*)::int from copies where title_id = t.id) as copies
    from titles t where title like ${`${name} %`}`.execute(region.db);
  expect(rows.filter(({ copies }) => copies !== 2)).toEqual([]);
  return rows.length;
}

test('kill -9 of an import command leaves whole records, and running it again adds the rest', async () => {
  const file = join(environment.DATA_DIR, 'books.csv');
  await writeFile(file, bookList('Almanac'));
  const stall = await stallImport('Almanac');
  const child = spawnCli(['import', 'catalogue', file], environment);
  await stall.reached();
  child.kill('SIGKILL');
  await once(child, 'exit');
  await stall.release();

  const kept = await imported('Almanac');
  expect(kept > 0 && kept < BOOKS).toBe(true);
  await eventually(async () => expect((await send('GET', '/search?q=almanac')).body.total).toBe(kept));
  const again = await runCli(['import', 'catalogue', file, '--json'], environment);
  expect(JSON.parse(again.stdout)).toMatchObject({ created: BOOKS - kept, unchanged: kept, rejected: [] });
  expect(await imported('Almanac')).toBe(BOOKS);
});

test("kill -9 in the middle of the console's import marks it interrupted, and it can be run again", async () => {
  const job = (await send('POST', '/staff/imports?kind=catalogue', admin, formWith('b.csv', bookList('Atlas')))).body;
  const run = () => send('POST', `/staff/imports/${job.id}/run`, admin, {});
  const stall = await stallImport('Atlas');
  await run();
  await stall.reached();
  await killAndRestart();
  await stall.release();

  expect(await imported('Atlas')).toBeLessThan(BOOKS);
  const touchedAt = new Date(Date.now() - SILENCE_MS - 1);
  await region.db.updateTable('importJobs').set({ touchedAt }).execute();
  expect((await describeJob(region, job.id)).state).toBe('interrupted');
  await run();
  await eventually(async () => expect((await describeJob(region, job.id)).state).toBe('done'));
  expect(await imported('Atlas')).toBe(BOOKS);
});

test('kill -9 in mid-upload publishes nothing, its scrap is swept, and the same upload then works', async () => {
  const epub = await makeEpub();
  const files = async () =>
    (await readdir(region.media.root, { recursive: true })).filter((name) =>
      /^(scratch|books|originals)\/./.test(name),
    );
  const headers = { ...admin, 'content-type': 'multipart/form-data; boundary=edge' };
  const half = request(`${api.url}/staff/eresources/uploads`, { method: 'POST', headers }).on('error', () => {});
  half.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="book.epub"\r\n\r\n');
  half.write(epub.subarray(0, epub.length / 2));
  await eventually(async () => expect((await files()).join()).toMatch(/scratch.*original/));
  await killAndRestart();

  expect(await region.db.selectFrom('mediaUploads').select('id').execute()).toEqual([]);
  await region.media.sweepScratch(new Date(Date.now() + 2 * DAY_MS));
  expect(await files()).toEqual([]);

  const upload = (await send('POST', '/staff/eresources/uploads', admin, formWith('book.epub', epub))).body;
  await killAndRestart();
  const published = await send('POST', '/staff/eresources', admin, { uploadId: upload.id, licences: 1 });
  expect(published.body).toMatchObject({ title: 'The River', licences: 1 });
});

test('a PostgreSQL crash is answered with 503, loses nothing acknowledged, and service resumes by itself', async () => {
  const [title, early, late] = [
    await addLicensedTitle(region, 2, { title: 'Phoenix' }),
    await member(),
    await member(),
  ];
  await early.borrow(title);
  const stall = await stallInsert(postgres.url, 'loans');
  const cut = late.borrow(title);
  await stall.reached();

  let down = true;
  const restarted = postgres.crashAndRestart().finally(() => (down = false));
  const meanwhile = new Set();
  while (down) for (const path of ['/health', '/search?q=phoenix']) meanwhile.add((await send('GET', path)).status);
  await restarted;

  expect(await cut).toEqual({
    status: 503,
    body: { code: 'unavailable', message: 'The service is unavailable for a moment. Please try again shortly.' },
  });
  expect([...meanwhile].filter((status) => status !== 200 && status !== 503)).toEqual([]);
  expect([await early.loans(), await late.loans()]).toMatchObject([[{ titleId: title.id }], []]);
  expect((await send('GET', '/search?q=phoenix&available=true')).body.total).toBe(1);
  expect(outcome(await late.borrow(title))).toBe('201');
  expect((await send('GET', '/search?q=phoenix&available=true')).body.total).toBe(0);
});
