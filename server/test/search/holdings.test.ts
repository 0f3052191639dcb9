import { DAY_MS, HOUR_MS } from '@library/domain/limits';
import { afterAll, expect, test } from 'vitest';
import { saveTitle } from '../../src/services/catalogue/titles';
import { addCopy, addLibrary, addLicensedTitle, addMember, addTitle } from '../support/factories';
import { openTestRegion } from '../support/region';
import { get, titlesOf } from './support';

const region = await openTestRegion();
const { db } = region;
const app = await region.app();
afterAll(() => region.close());

const [central, harbour] = [await addLibrary(region), await addLibrary(region)];
const inDays = (days) => new Date(region.now().getTime() + days * DAY_MS);
const found = async (query) => titlesOf(await get(app, '/search', query));
const isFree = async ({ title }) => (await found({ q: title, available: 1 })).length === 1;

async function lend(title, days = 14) {
  const loan = { titleId: title.id, kind: 'eresource' as const, loanedAt: region.now(), dueAt: inDays(days) };
  await db
    .insertInto('loans')
    .values({ ...loan, memberId: (await addMember(region)).id })
    .execute();
}

async function queue(title, values = {}) {
  const member = await addMember(region);
  const hold = { titleId: title.id, memberId: member.id, createdAt: region.now(), state: 'waiting' as const };
  await db
    .insertInto('reservations')
    .values({ ...hold, ...values })
    .execute();
  return member;
}

test('one novel in three formats, its author written two ways, is one result with three badges', async () => {
  const editions = { print: 'Shelley, Mary', ebook: 'Mary Shelley', audiobook: 'Mary Shelley' };
  for (const [format, author] of Object.entries(editions))
    await saveTitle(region, { title: 'Frankenstein', author, format });
  const { items } = await get(app, '/search', { q: 'frankenstein' });
  expect(items.map(({ formats }) => formats.map(({ format, held }) => [format, held]))).toEqual([
    [
      ['print', false],
      ['ebook', false],
      ['audiobook', false],
    ],
  ]);
});

test('a badge adds up its editions and opens one that can be had; filters hold together', async () => {
  const old = await addTitle(region, { title: 'Kidnapped', year: 1990 });
  const reprint = await addTitle(region, { title: 'Kidnapped', year: 2020, workId: old.workId });
  await addLicensedTitle(region, 1, { title: 'Kidnapped', workId: old.workId });
  await addLicensedTitle(region, 1, { title: 'Kidnapped Again' });
  await addCopy(region, old.id, central.id, { state: 'on_loan' });
  await addCopy(region, reprint.id, central.id, { state: 'in_transit' });
  await addCopy(region, reprint.id, harbour.id);
  const q = 'kidnapped';
  expect((await get(app, '/search', { q })).items[0].formats[0]).toEqual({
    format: 'print',
    medium: 'book',
    titleId: reprint.id,
    held: true,
    available: true,
    holdings: [
      { libraryId: central.id, copiesAvailable: 0, copiesTotal: 2 },
      { libraryId: harbour.id, copiesAvailable: 1, copiesTotal: 1 },
    ],
  });
  expect(await found({ q, library: central.id })).toEqual(['Kidnapped']);
  expect(await found({ q, library: central.id, available: true })).toEqual([]);
  expect(await found({ q, library: `${central.id},${harbour.id}`, available: true })).toEqual(['Kidnapped']);
  expect(await found({ q, library: central.id, format: 'print,ebook' })).toEqual(['Kidnapped', 'Kidnapped Again']);
});

test('a licence comes free when its loan or ready hold runs out, and not while an active member waits', async () => {
  const title = await addLicensedTitle(region, 1, { title: 'Middlemarch' });
  await lend(title, 2);
  expect(await isFree(title)).toBe(false);
  region.advance(2 * DAY_MS);
  expect(await isFree(title)).toBe(true);
  region.advance(-DAY_MS);
  expect(await isFree(title)).toBe(false);
  region.advance(DAY_MS);

  await queue(title, { state: 'ready', readyUntil: inDays(2) });
  expect(await isFree(title)).toBe(false);
  region.advance(49 * HOUR_MS);
  expect(await isFree(title)).toBe(true);

  const member = await queue(title);
  expect(await isFree(title)).toBe(false);
  await db.updateTable('members').set({ status: 'suspended' }).where('id', '=', member.id).execute();
  expect(await isFree(title)).toBe(true);
});

test('most borrowed counts the last 30 days of held works, imported loans too', async () => {
  region.advance(31 * DAY_MS);
  const ranking = async (query = {}) =>
    (await get(app, '/most-borrowed', query)).items.map(({ title, loanCount30d }) => [title, loanCount30d]);
  const imported = { importedLoans: 3, importedLoansAt: region.now() };
  await addCopy(region, (await addTitle(region, { title: 'Ivanhoe', ...imported })).id, central.id);
  await addTitle(region, { title: 'Unheld', ...imported });
  const ebook = await addLicensedTitle(region, 9, { title: 'Dracula' });
  await lend(ebook);
  region.advance(10 * DAY_MS);
  await lend(ebook);
  expect(await ranking()).toEqual([
    ['Ivanhoe', 3],
    ['Dracula', 2],
  ]);
  expect(await ranking({ library: central.id })).toEqual([['Ivanhoe', 3]]);
  region.advance(21 * DAY_MS);
  expect(await ranking()).toEqual([['Dracula', 1]]);
  region.advance(10 * DAY_MS);
  expect(await ranking()).toEqual([]);
});

test("new arrivals are the 20 newest held works, dated by the region's calendar", async () => {
  const addedAt = (day) => new Date(Date.UTC(2099, 5, day, 23, 30));
  for (let day = 1; day <= 21; day++)
    await addLicensedTitle(region, 1, { title: `June ${day}`, addedAt: addedAt(day) });
  await addTitle(region, { title: 'On order', addedAt: addedAt(25) });
  const { items } = await get(app, '/new-arrivals');
  expect(titlesOf({ items })).toEqual(Array.from({ length: 20 }, (_, at) => `June ${21 - at}`));
  expect(items[0]).toMatchObject({ id: items[0].formats[0].titleId, format: 'ebook', addedAt: '2099-06-22' });
});

test('titles sort without their article and by volume number, authors by surname', async () => {
  const books = [
    { title: 'The Bell', author: 'Zoe Adams Jr.', volume: '10' },
    { title: 'Éclair', author: '' },
    { title: 'Bell', author: 'Young, Amy', volume: '9' },
    { title: 'An Apple', author: 'Ann Marsh' },
  ];
  for (const book of books) await addTitle(region, { ...book, category: 'Sorting' });
  expect(await found({ category: 'sorting', sort: 'title' })).toEqual(['An Apple', 'Bell', 'The Bell', 'Éclair']);
  expect(await found({ category: 'sorting', sort: 'author' })).toEqual(['The Bell', 'An Apple', 'Bell', 'Éclair']);
});

test('categories count the works that can be borrowed electronically', async () => {
  await addLicensedTitle(region, 1, { category: 'Travel' });
  await addLicensedTitle(region, 1, { category: 'Travel', format: 'audiobook' });
  await addLicensedTitle(region, 1, { category: 'Art' });
  await addLicensedTitle(region, 1, { category: 'Art', withdrawn: true });
  await addTitle(region, { category: 'Law', format: 'ebook' });
  expect((await get(app, '/categories')).items).toEqual([
    { name: 'Art', ebooks: 1, audiobooks: 0 },
    { name: 'Travel', ebooks: 1, audiobooks: 1 },
  ]);
});

test('a title shows its holdings, editions, queue, wait and more by its author', async () => {
  const print = await addTitle(region, { title: 'Jane Eyre', author: 'Charlotte Brontë' });
  const ebook = await addLicensedTitle(region, 1, { title: 'Jane Eyre', author: print.author, workId: print.workId });
  const gone = await addTitle(region, { title: 'Jane Eyre', workId: print.workId, withdrawn: true });
  await addLicensedTitle(region, 1, { title: 'Villette', author: 'Bronte, Charlotte' });
  await addLicensedTitle(region, 1, { title: 'Agnes Grey', author: 'Anne Brontë' });
  await addCopy(region, print.id, harbour.id, { callNumber: 'F BRO' });
  expect(await get(app, `/titles/${ebook.id}`)).toMatchObject({ available: true, waitDays: null, loanCount30d: 0 });

  await lend(ebook, 3);
  await queue(ebook);
  const detail = await get(app, `/titles/${ebook.id}`);
  expect(detail).toMatchObject({
    held: true,
    available: false,
    eresource: { licences: 1, activeLoans: 1 },
    loanCount30d: 1,
    queueLength: 1,
    waitDays: 17,
    editions: [
      { id: print.id, available: true },
      { id: ebook.id, available: false },
    ],
  });
  expect(titlesOf({ items: detail.moreByAuthor })).toEqual(['Villette']);
  expect(await get(app, `/titles/${print.id}`)).toMatchObject({
    eresource: null,
    waitDays: null,
    holdings: [{ libraryId: harbour.id, callNumber: 'F BRO', copiesTotal: 1, copiesAvailable: 1 }],
  });
  for (const id of [gone.id, '999999', 'x']) expect((await app.inject(`/titles/${id}`)).statusCode).toBe(404);
});
