import { afterAll, expect, test } from 'vitest';
import { addCopy, addLibrary, addLicensedTitle, addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { actors, outcome } from './support';

const region = await openTestRegion();
afterAll(() => region.close());
const { member, desk } = actors(region);
region.setTime('2027-06-15T12:00:00Z');

test.each([
  [{ title: '  ' }, 'title'],
  [{ author: undefined }, 'author'],
  [{ isbn: '123456789' }, 'isbn'],
  [{ isbn: '97801234567890' }, 'isbn'],
  [{ year: 1899 }, 'year'],
  [{ year: 2028 }, 'year'],
  [{ year: 2000.5 }, 'year'],
  [{ year: 0 }, 'year'],
  [{ note: 'x'.repeat(2001) }, 'note'],
])('faulty draft %# is refused at its field', async (draft, field) => {
  const answer = await (await member()).request(draft);
  expect([outcome(answer), Object.keys(answer.body.fields)]).toEqual(['422 invalid', [field]]);
});

test.each([
  [{}, { isbn: null, year: null, publisher: '', note: '', staffNote: null }],
  [
    { isbn: '', year: 1900 },
    { isbn: null, year: 1900 },
  ],
  [
    { isbn: '0-8044-2957-x', year: 2027 },
    { isbn: '080442957X', year: 2027 },
  ],
  [{ isbn: '123 456 789 0123' }, { isbn: '1234567890123' }],
])('%o is accepted', async (draft, saved) => {
  expect(await (await member()).request(draft)).toMatchObject({ status: 201, body: { state: 'submitted', ...saved } });
});

test('a held ISBN of either length is a duplicate; a record with no holdings only prefills', async () => {
  const ada = await member();
  const record = await addTitle(region, {
    isbn: '9780740748479',
    author: 'Bill Watterson',
    publisher: 'AMP',
    year: 2005,
  });
  expect((await ada.call('GET', '/isbn/0-7407-4847-5')).body).toEqual({
    ...{ titleId: record.id, title: record.title, held: false },
    ...{ author: 'Bill Watterson', publisher: 'AMP', year: 2005 },
  });
  expect(outcome(await ada.request({ isbn: '0740748475' }))).toBe('201');
  expect(outcome(await ada.request({ title: 'Respelled', isbn: '9780740748479' }))).toBe('409 already_requested');

  await addCopy(region, record.id, (await addLibrary(region)).id);
  const ebook = await addLicensedTitle(region, 1, { isbn: '9780141439518' });
  expect((await ada.request({ isbn: '0740748475' })).body).toMatchObject({
    code: 'duplicate_isbn',
    titleId: record.id,
  });
  expect((await ada.request({ isbn: '978-0-14-143951-8' })).body.titleId).toBe(ebook.id);

  await addTitle(region, { otherIsbns: ['9780160833083'] });
  for (const isbn of ['9780160833083', 'nonsense']) expect((await ada.call('GET', `/isbn/${isbn}`)).status).toBe(404);
});

test('staff decide the requests of their own libraries, and the member sees the state and the note', async () => {
  const [central, harbour] = [await addLibrary(region), await addLibrary(region)];
  const [ada, own, other] = [await member({ homeLibraryId: central.id }), await desk(central), await desk(harbour)];
  const { id } = (await ada.request({})).body;
  const decide = (staff, state, staffNote?) => staff.call('PUT', `/staff/requests/${id}`, { state, staffNote });
  const queue = async (staff, state = 'open') => (await staff.call('GET', `/staff/requests?state=${state}`)).body;

  expect(await queue(own)).toMatchObject({
    total: 1,
    items: [{ id, memberName: ada.name, libraryName: central.name }],
  });
  expect([(await queue(other)).total, outcome(await decide(other, 'rejected'))]).toEqual([0, '403 other_library']);
  expect(outcome(await decide(own, 'arrived'))).toBe('409 wrong_state');
  await decide(own, 'accepted', 'On order');
  await decide(own, 'arrived');
  expect((await ada.call('GET', '/me/requests')).body.items).toMatchObject([
    { state: 'arrived', staffNote: 'On order' },
  ]);
  expect([(await queue(own)).total, (await queue(own, 'arrived')).total]).toEqual([0, 1]);
  expect(
    await region.db.selectFrom('auditEntries').selectAll().where('subject', '=', `request ${id}`).execute(),
  ).toHaveLength(2);
});

test("three a month, and this year, follow the home library's calendar", async () => {
  region.setTime('2027-12-31T23:00:00+11:00');
  const ada = await member({ homeLibraryId: (await addLibrary(region, { timeZone: 'Australia/Sydney' })).id });
  for (const title of ['One', 'Two', 'Three']) expect(outcome(await ada.request({ title }))).toBe('201');
  const refused = await ada.request({ title: 'Four' });
  expect([outcome(refused), refused.body.message]).toEqual(['409 request_limit', expect.stringContaining('1 January')]);

  region.setTime('2028-01-01T00:30:00+11:00');
  expect(outcome(await ada.request({ title: 'Four', year: 2028 }))).toBe('201');
  expect((await ada.call('GET', '/me/requests')).body.leftThisMonth).toBe(2);
});
