import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { addLicensedTitle, addMember, addStaff, memberHeaders, staffHeaders } from '../support/factories';
import { caller, catalogueRegion, csv, fileForm, type Call } from './support';

const at = catalogueRegion();
let admin: Call, librarian: Call, member: Call;
beforeAll(async () => {
  admin = caller(at.region, await staffHeaders(at.region, await addStaff(at.region)));
  librarian = caller(at.region, await staffHeaders(at.region, await addStaff(at.region, [at.harbour])));
  member = caller(at.region, await memberHeaders(at.region, await addMember(at.region)));
});
const found = async (query: string) =>
  (await admin('GET', `/staff/titles?${query}`)).body.items.map(({ title }: { title: string }) => title);

it('finds titles by words, ISBN and barcode, a page at a time', async () => {
  const tides = Array.from({ length: 25 }, (_, n) => `Tides ${n},Al Doe,,,`);
  await at.load(
    csv(
      'title,author,isbn,library,barcode',
      'Dunes,Jo Roe,0740748475,CEN,B1',
      'Dunes,Jo Roe,9780160833083,,',
      ...tides,
    ),
  );
  expect(await found('q=roe dun')).toEqual(['Dunes', 'Dunes']);
  expect(await found('q=978-0-7407-4847-9')).toContain('Dunes');
  expect(await found('q=b1')).toEqual(['Dunes']);
  expect(await found('q=dunes&format=ebook')).toEqual([]);
  expect(new Set([...(await found('q=tides')), ...(await found('q=tides&page=2'))]).size).toBe(25);
  expect((await admin('GET', '/staff/titles?page=2')).body).toMatchObject({
    total: 27,
    items: { 6: { title: 'Dunes', copies: 1 } },
  });
});

it('adds and edits a title, with its faults named by field', async () => {
  const faulty = await admin('POST', '/staff/titles', { title: ' ', format: 'print', isbn: '123', language: 'Elvish' });
  expect(Object.keys(faulty.body.fields)).toEqual(['title', 'isbn', 'language']);
  const { body: title } = await librarian('POST', '/staff/titles', {
    title: 'Dunes',
    author: 'Roe, Jo',
    format: 'print',
    isbn: '0-7407-4847-5',
    language: 'French',
  });
  expect(title).toMatchObject({ author: 'Jo Roe', isbn: '9780740748479', language: 'fr' });
  const ebook = await addLicensedTitle(at.region, 1);
  expect((await admin('PUT', `/staff/titles/${ebook.id}`, { title: 'Dunes', format: 'print' })).body.code).toBe(
    'format_in_use',
  );
  const edited = await admin('PUT', `/staff/titles/${ebook.id}`, { title: 'Dunes', author: 'Jo Roe', format: 'ebook' });
  expect(edited.body.grouped).toMatchObject([{ id: title.id }]);
  const log = await at.region.db.selectFrom('auditEntries').select('action').execute();
  expect(log.map(({ action }) => action)).toEqual(['Added a title', 'Edited a title']);
});

it('keeps a librarian to their own copies', async () => {
  await at.load(csv('title,library,barcode', 'Dunes,CEN,B1'));
  const { id, titleId } = (await at.copies())[0]!;
  const add = (copies: object) => librarian('POST', `/staff/titles/${titleId}/copies`, copies);
  expect((await add({ libraryId: at.central })).status).toBe(403);
  expect((await add({ libraryId: at.harbour, barcode: 'B1' })).body.fields).toHaveProperty('barcode');
  const { copies } = (await add({ libraryId: at.harbour, count: 2 })).body;
  expect(copies).toHaveLength(3);
  expect((await librarian('PUT', `/staff/copies/${id}`, { libraryId: at.harbour })).status).toBe(403);
  expect((await librarian('PUT', `/staff/copies/${copies[1].id}`, { libraryId: at.central })).status).toBe(403);
  expect((await librarian('POST', `/staff/titles/${titleId}/withdraw`)).status).toBe(403);
  expect((await librarian('PUT', `/staff/copies/${copies[1].id}`, { state: 'withdrawn' })).body.copies[1].state).toBe(
    'withdrawn',
  );
});

it('removes nothing from under a member, and imports do not bring back what was withdrawn', async () => {
  const file = csv('title,library', 'Dunes,CEN');
  await at.load(file);
  const { id, titleId } = (await at.copies())[0]!;
  const withdraw = async () =>
    [
      await admin('PUT', `/staff/copies/${id}`, { state: 'withdrawn' }),
      await admin('POST', `/staff/titles/${titleId}/withdraw`),
    ].map(({ body }) => body.code);
  const reservation = await member('POST', '/reservations', { titleId, pickupLibraryId: at.central });
  expect(await withdraw()).toEqual(['title_in_use', 'title_in_use']);
  await member('DELETE', `/reservations/${reservation.body.id}`);

  const { db, now } = at.region;
  await db.updateTable('copies').set({ state: 'on_loan' }).execute();
  await db.insertInto('loans').values({ titleId, copyId: id, kind: 'print', loanedAt: now(), dueAt: now() }).execute();
  expect(await withdraw()).toEqual(['copy_in_use', 'title_in_use']);
  await db.updateTable('loans').set({ returnedAt: now() }).execute();
  await db.updateTable('copies').set({ state: 'on_shelf' }).execute();
  expect(await withdraw()).toEqual([undefined, undefined]);

  expect(await at.load(file)).toMatchObject({ unchanged: 1 });
  expect([await found('q=dunes'), await found('q=dunes&withdrawn=true')]).toEqual([[], ['Dunes']]);
  await admin('POST', `/staff/titles/${titleId}/restore`);
  expect(await found('q=dunes')).toEqual(['Dunes']);
});

it('splits and joins works for good', async () => {
  const file = (language: string) =>
    csv(
      'title,author,year,format,language',
      `Dunes,Jo Roe,1990,,${language}`,
      `Dunes,Jo Roe,2000,,${language}`,
      `Sands,Jo Roe,2010,,${language}`,
      'Dunes,Jo Roe,2020,DVD,',
    );
  await at.load(file(''));
  const [first, second, third, film] = (await at.titles()).map(({ id }) => id);
  await admin('POST', `/staff/titles/${second}/split`);
  await admin('POST', `/staff/titles/${third}/join`, { titleId: first });
  expect((await admin('POST', `/staff/titles/${film}/join`, { titleId: first })).status).toBe(409);
  expect(await at.load(file('en'))).toMatchObject({ updated: 3 });
  expect(await at.works()).toEqual([0, 1, 0, 3]);
});

it('replaces a cover and deletes the old picture', async () => {
  await at.load(csv('title', 'Dunes'));
  const path = `/staff/titles/${(await at.titles())[0]!.id}/cover`;
  const picture = await sharp({ create: { width: 20, height: 30, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  expect((await admin('PUT', path, fileForm('not a picture'))).status).toBe(422);
  expect((await admin('PUT', path, fileForm(picture))).body.coverUrl).toMatch(/webp$/);
  const stored = at.region.media.pathOf((await at.titles())[0]!.coverKey!);
  expect(existsSync(stored)).toBe(true);
  expect((await admin('DELETE', path)).body.coverUrl).toBeNull();
  expect(existsSync(stored)).toBe(false);
});
