import { mkdir, writeFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import { callsTo } from '../accounts/calls';
import * as make from '../support/factories';
import { openTestRegion } from '../support/region';
import { ACCESS, CALLERS } from './table';

const region = await openTestRegion();
const { call } = callsTo(await region.app());
afterAll(() => region.close());

const ISBN = '9780740748479';
await make.addTitle(region, { isbn: ISBN });
await mkdir(region.media.pathOf('books'), { recursive: true });
await writeFile(region.media.pathOf('books/none.zip'), 'x');

/** New callers and records for each route, so that no row depends on another. */
async function setScene() {
  const [library, elsewhere] = [await make.addLibrary(region), await make.addLibrary(region)];
  const member = await make.addMember(region, { homeLibraryId: library.id });
  const [title, ebook] = [await make.addTitle(region), await make.addLicensedTitle(region, 1)];
  const copy = await make.addCopy(region, title.id, library.id);
  const account = await make.addStaff(region, [elsewhere.id]);
  const callers = {
    guest: {},
    member: await make.memberHeaders(region, member),
    otherMember: await make.memberHeaders(region, await make.addMember(region)),
    librarian: await make.staffHeaders(region, account),
    admin: await make.staffHeaders(region, await make.addStaff(region)),
  };
  const asMember = async (route, body) => (await call(route, callers.member, body)).body;
  const loan = await asMember('POST /loans', { titleId: ebook.id });
  const reservation = await asMember('POST /reservations', { titleId: title.id, pickupLibraryId: library.id });
  const request = await asMember('POST /requests', { title: 'Wanted', author: 'Someone' });
  const records = {
    library,
    member,
    title,
    ebook,
    copy,
    account,
    loan,
    reservation,
    request,
    isbn: { id: ISBN },
    none: { id: '999999' },
  };
  return { callers, fill: (text: string) => text.replace(/\{(\w+)\}/g, (_, name) => records[name].id) };
}

const rowOf = (row): [string, object] => (Array.isArray(row) ? [row[0], row[1]] : [row, {}]);
const shapeOf = (route: string) => route.replace(/\{\w+\}/g, '{}');

test('the table has every route of the API reference, once', async () => {
  const { paths } = (await call('GET /docs/json')).body;
  const documented = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const listed = Object.values(ACCESS).flatMap(({ routes }) => routes.map((row) => rowOf(row)[0]));
  expect(listed.map(shapeOf).sort()).toEqual(documented.map(shapeOf).sort());
});

describe.each(Object.entries(ACCESS))('open to %s', (_, { expected, routes }) => {
  test.each(routes.map(rowOf))('%s', async (route, body) => {
    const { callers, fill } = await setScene();
    const sent = /^(POST|PUT)/.test(route) ? JSON.parse(fill(JSON.stringify(body))) : undefined;
    const outcomes: unknown[] = [];
    for (const caller of CALLERS) {
      const { status } = await call(fill(route), callers[caller], sent);
      outcomes.push([401, 403, 404].includes(status) || status >= 500 ? status : 'in');
    }
    expect(outcomes).toEqual(expected);
  });
});

test("no list shows one member's records to another, or to another library's staff", async () => {
  const { callers } = await setScene();
  const sizes = (route, ...headers) =>
    Promise.all(headers.map(async (who) => (await call(route, who)).body.items.length));
  for (const list of ['loans', 'reservations', 'requests']) {
    expect(await sizes(`GET /me/${list}`, callers.member, callers.otherMember), list).toEqual([1, 0]);
  }
  for (const list of ['members', 'requests'])
    expect(await sizes(`GET /staff/${list}`, callers.librarian), list).toEqual([0]);
});
