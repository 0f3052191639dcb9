import { afterAll, expect, test } from 'vitest';
import { listStaffAccounts } from '../../src/services/accounts/staffAccounts';
import { addLibrary, addMember, PASSWORD, staffHeaders } from '../support/factories';
import { startPostgres } from '../support/postgres';
import { runCli, startApi } from '../support/processes';
import { openTestRegion } from '../support/region';

const postgres = await startPostgres();
const region = await openTestRegion({ DATABASE_URL: postgres.url });
const environment = { DATABASE_URL: postgres.url, DATA_DIR: region.settings.dataDir };
const apis = await Promise.all([startApi(environment), startApi(environment)]);
afterAll(async () => {
  await Promise.all(apis.map((api) => api.stop()));
  await region.close();
  await postgres.stop();
});

const send = async (n, method, path, body, headers = {}) =>
  (
    await fetch(apis[n % 2]!.url + path, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    })
  ).status;
const staff = (args, input = `${PASSWORD}\n`) => runCli(['staff', ...args], environment, input);

test('guesses spread over two processes share one allowance', async () => {
  const { memberNo } = await addMember(region);
  const statuses = await Promise.all(
    Array.from({ length: 30 }, (_, n) => send(n, 'POST', '/auth/login', { memberNo, password: `guess ${n}` })),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
});

test('the first account made by command is an administrator, and one always remains', async () => {
  const library = await addLibrary(region, { code: 'HAR' });
  expect(await staff(['add', 'ann'], '')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No password was given'),
  });
  expect(await staff(['add', 'ann'])).toEqual({ code: 0, stdout: 'Added ann as an administrator.\n', stderr: '' });
  await Promise.all([
    staff(['add', 'bob', '--admin']),
    staff(['add', 'cat', '--library', 'har']),
    staff(['password', 'ann'], 'a new password'),
  ]);
  const accounts = await listStaffAccounts(region);
  expect(accounts).toMatchObject([
    { role: 'admin' },
    { role: 'admin' },
    { role: 'librarian', libraryIds: [library.id] },
  ]);
  expect(await send(0, 'POST', '/staff/login', { username: 'ann', password: 'a new password' })).toBe(200);

  const stepDown = async (n) =>
    send(
      n,
      'PUT',
      `/staff/accounts/${accounts[n]!.id}`,
      { role: 'librarian' },
      await staffHeaders(region, accounts[n]!),
    );
  expect((await Promise.all([stepDown(0), stepDown(1)])).sort()).toEqual([200, 409]);
});
