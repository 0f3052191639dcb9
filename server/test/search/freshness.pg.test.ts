import { afterAll, expect, test } from 'vitest';
import { deferIndexing, flushIndexing, pruneChanges } from '../../src/repositories/searchChanges';
import { LiveIndex } from '../../src/search/liveIndex';
import { matchText } from '../../src/search/query/match';
import { inTransaction } from '../../src/services/region';
import { addLicensedTitle, addMember, addTitle, memberHeaders } from '../support/factories';
import { startPostgres } from '../support/postgres';
import { startApi } from '../support/processes';
import { openTestRegion } from '../support/region';

const postgres = await startPostgres({ autovacuum: 'off' });
const region = await openTestRegion({ DATABASE_URL: postgres.url });
const environment = { DATABASE_URL: postgres.url, DATA_DIR: region.settings.dataDir };
const apis = await Promise.all([startApi(environment), startApi(environment)]);
afterAll(async () => {
  await Promise.all(apis.map((api) => api.stop()));
  await region.close();
  await postgres.stop();
});

const total = async (api, query) => (await (await fetch(`${api.url}/search?${query}`)).json()).total;
const count = (live, q) => live.read((index) => matchText(index, q).docs.size);

test('a loan or return through one process shows in the next search of both, among other writers', async () => {
  const borrowAndReturn = async (title) => {
    const { id: titleId } = await addLicensedTitle(region, 1, { title });
    const headers = { ...(await memberHeaders(region, await addMember(region))), 'content-type': 'application/json' };
    const post = (api, path, body) => fetch(api.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    const free = () => Promise.all(apis.map((api) => total(api, `q=${title}&available=true`)));
    for (let round = 0; round < 10; round++) {
      const loan = await (await post(apis[round % 2], '/loans', { titleId })).json();
      expect(await free()).toEqual([0, 0]);
      await post(apis[round % 2], `/loans/${loan.id}/return`, {});
      expect(await free()).toEqual([1, 1]);
    }
  };
  await Promise.all(['Persuasion', 'Villette', 'Cranford', 'Nostromo'].map(borrowAndReturn));
});

test('a transaction that commits after a later one is not missed', async () => {
  await inTransaction(region, async (slow) => {
    await addTitle(slow, { title: 'Tortoise' });
    await addTitle(region, { title: 'Hare' });
    expect([await total(apis[0], 'q=hare'), await total(apis[0], 'q=tortoise')]).toEqual([1, 0]);
  });
  expect(await total(apis[0], 'q=tortoise')).toBe(1);
});

test("searches do not wait for an import's batches until it ends", async () => {
  const live = await LiveIndex.open(region);
  const importBatch = (title) =>
    inTransaction(region, async (batch) => {
      await deferIndexing(batch.db);
      await addTitle(batch, { title });
    });
  await importBatch('Almanac');
  expect(await count(live, 'almanac')).toBe(0);
  await live.tend();
  expect(await count(live, 'almanac')).toBe(1);

  await importBatch('Gazetteer');
  await addTitle(region, { title: 'Psalter' });
  expect([await count(live, 'gazetteer'), await count(live, 'psalter')]).toEqual([0, 1]);
  await flushIndexing(region.db);
  expect(await count(live, 'gazetteer')).toBe(1);
});

test('an index that slept through a pruning is built afresh, and one that kept up is not', async () => {
  const [asleep, awake] = [await LiveIndex.open(region), await LiveIndex.open(region)];
  await addTitle(region, { title: 'Winkle' });
  const kept = await awake.read((index) => index);
  await pruneChanges(region.db, 0);
  expect(await count(asleep, 'winkle')).toBe(1);
  expect((await awake.read((index) => index)) === kept).toBe(true);
});

test('searches go on after the database has crashed', async () => {
  await postgres.crashAndRestart();
  await addTitle(region, { title: 'Phoenix' });
  expect(await total(apis[1], 'q=phoenix')).toBe(1);
});
