import { afterAll, expect, test } from 'vitest';
import { addCopy, addLibrary, addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { actors } from './support';

const region = await openTestRegion();
afterAll(() => region.close());
const { member, desk } = actors(region);

test("a desk lists its own overdue loans by the library's calendar, and the look is audited", async () => {
  region.setTime('2027-03-01T20:00:00Z');
  const [here, elsewhere] = [await addLibrary(region, { timeZone: 'America/New_York' }), await addLibrary(region)];
  const ada = await member({ name: 'Ada' });
  const atHere = await desk(here);
  async function lend(library, title: string, due: string) {
    const copy = await addCopy(region, (await addTitle(region, { title })).id, library.id);
    expect((await (await desk(library)).lend(ada, copy, due)).status).toBe(200);
    return copy;
  }
  await lend(here, 'Yesterday', '2027-03-19');
  const oldest = await lend(here, 'Oldest', '2027-03-10');
  await lend(here, 'Today', '2027-03-20');
  await lend(elsewhere, 'Elsewhere', '2027-03-10');
  await atHere.checkIn(await lend(here, 'Returned', '2027-03-10'));

  // Still the 20th in New York, and its clocks changed on the 14th.
  region.setTime('2027-03-21T02:00:00Z');
  expect((await atHere.call('GET', `/staff/desk/${here.id}/overdue`)).body).toMatchObject({
    total: 2,
    items: [
      { title: 'Oldest', barcode: oldest.barcode, memberName: 'Ada', dueDate: '2027-03-10', daysLate: 10 },
      { title: 'Yesterday', memberNo: ada.memberNo, daysLate: 1 },
    ],
  });
  expect((await atHere.call('GET', `/staff/desk/${here.id}/overdue?page=2`)).body).toMatchObject({
    total: 2,
    items: [],
  });
  const looks = region.db
    .selectFrom('auditEntries')
    .select('staffName')
    .where('action', '=', 'Looked at overdue loans');
  expect(await looks.execute()).toEqual([{ staffName: atHere.username }]);
});
