import { HOUR_MS } from '@library/domain/limits';
import { afterAll, expect, test } from 'vitest';
import { audit } from '../../src/services/audit';
import { addLibrary, addStaff, PASSWORD, staffHeaders } from '../support/factories';
import { openTestRegion } from '../support/region';
import { callsTo } from './calls';

const region = await openTestRegion({ PUBLIC_URL: 'https://library.example' });
const { call } = callsTo(await region.app());
const [chief, library] = [await addStaff(region), await addLibrary(region, { name: 'Harbour' })];
const asChief = () => staffHeaders(region, chief);
afterAll(() => region.close());

const cookieOf = ({ headers }) => ({ cookie: headers['set-cookie'].split(';')[0] });
const logIn = (username, password = PASSWORD, headers = {}) =>
  call('POST /staff/login', headers, { username, password });

test('a session is a guarded cookie that ends at sign-out or after twelve hours', async () => {
  const [first, second] = [await logIn(chief.username.toUpperCase()), await logIn(chief.username)];
  expect(first.headers['set-cookie']).toMatch(/; HttpOnly; Secure; SameSite=Strict$/);
  expect(first.body).toEqual({ id: chief.id, username: chief.username, role: 'admin', libraryIds: [] });
  await call('POST /staff/logout', cookieOf(first));
  expect((await call('GET /staff/me', cookieOf(first))).status).toBe(401);
  expect((await call('GET /staff/me', cookieOf(second))).status).toBe(200);
  region.advance(12 * HOUR_MS);
  expect((await call('GET /staff/me', cookieOf(second))).status).toBe(401);
});

test.each([
  [{}, 200],
  [{ 'sec-fetch-site': 'same-origin' }, 200],
  [{ origin: 'https://library.example' }, 200],
  [{ origin: 'http://desk.example:8080', host: 'desk.example:8080' }, 200],
  [{ 'sec-fetch-site': 'cross-site' }, 403],
  [{ 'sec-fetch-site': 'same-site', origin: 'https://blog.library.example' }, 403],
  [{ origin: 'https://library.example.elsewhere.example' }, 403],
  [{ origin: 'null' }, 403],
])('a staff call with %o gets %i', async (headers, status) => {
  const edit = { name: 'Wrenmouth', timeZone: 'Europe/London' };
  expect((await call('PUT /staff/region', { ...(await asChief()), ...headers }, edit)).status).toBe(status);
  expect((await logIn(chief.username, PASSWORD, headers)).status).toBe(status);
});

test('the last administrator can be neither removed nor made a librarian', async () => {
  const admin = await asChief();
  expect((await call(`DELETE /staff/accounts/${chief.id}`, admin)).body.code).toBe('last_admin');
  expect((await call(`PUT /staff/accounts/${chief.id}`, admin, { role: 'librarian' })).body.code).toBe('last_admin');
  expect((await call('GET /staff/me', admin)).body.role).toBe('admin');
});

test('changes to an account apply to its open session, and are in the log', async () => {
  const admin = await asChief();
  const account = { username: 'Zoë', password: PASSWORD, role: 'librarian', libraryIds: [library.id] };
  expect((await call('POST /staff/accounts', admin, { ...account, libraryIds: ['999'] })).status).toBe(422);
  const { id } = (await call('POST /staff/accounts', admin, account)).body;
  expect((await call('POST /staff/accounts', admin, { ...account, username: 'zoë' })).body.code).toBe('username_taken');

  const session = cookieOf(await logIn('zoë'));
  expect((await call('GET /staff/audit', session)).status).toBe(403);
  await call(`PUT /staff/accounts/${id}`, admin, { role: 'admin' });
  expect((await call('GET /staff/audit', session)).status).toBe(200);
  await call(`DELETE /staff/accounts/${id}`, admin);
  expect((await call('GET /staff/me', session)).status).toBe(401);

  expect(
    (await call('GET /staff/audit?q=zoe', admin)).body.items.map(({ action, subject }) => [action, subject]),
  ).toEqual([
    ['Removed a staff account', 'Zoë'],
    ['Edited a staff account', 'Zoë: administrator'],
    ['Signed in', ''],
    ['Added a staff account', 'Zoë: librarian at Harbour'],
  ]);
});

test("changing one's own password needs the old one and ends the other sessions", async () => {
  const librarian = await addStaff(region, [library.id]);
  const [here, elsewhere] = [await staffHeaders(region, librarian), await staffHeaders(region, librarian)];
  const change = (password) => call('PUT /staff/me/password', here, { password, newPassword: 'another password' });
  expect((await change('wrong')).body.fields).toEqual({ password: 'That is not your current password.' });
  expect((await call('GET /staff/me', cookieOf(await change(PASSWORD)))).status).toBe(200);
  expect((await call('GET /staff/me', elsewhere)).status).toBe(401);
  expect((await logIn(librarian.username, 'another password')).status).toBe(200);
});

test("the log is paged, matches whole words, and ends a day by the region's clock", async () => {
  expect((await call('PUT /staff/region', await asChief(), { name: 'Coast', timeZone: 'Mars/Olympus' })).status).toBe(
    422,
  );
  await call('PUT /staff/region', await asChief(), { name: 'Coast', timeZone: 'Australia/Sydney' });
  region.setTime('2030-06-01T13:30:00Z');
  for (let n = 0; n < 205; n++) await audit(region, chief, 'Tidied', `shelf ${n}`);
  region.setTime('2030-06-01T14:30:00Z');
  await audit(region, chief, 'Tidied', 'after midnight');
  const log = async (query) => (await call(`GET /staff/audit?${query}`, await asChief())).body;
  expect(await log('q=tidied')).toMatchObject({ total: 200, more: true });
  expect(await log('q=tidied&page=11')).toMatchObject({ total: 206, more: false, items: { length: 6 } });
  expect((await log('q=shelf+17')).items).toMatchObject([{ subject: 'shelf 17' }]);
  expect((await log('until=2030-06-01')).items[0].subject).toBe('shelf 204');
});
