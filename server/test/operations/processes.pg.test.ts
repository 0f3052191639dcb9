import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { MIGRATION_NAMES } from '../../src/db/migrate';
import { addLicensedTitle, addMember, memberHeaders, PASSWORD } from '../support/factories';
import { startPostgres } from '../support/postgres';
import { startApi } from '../support/processes';
import { openTestRegion } from '../support/region';
import { overHttp } from './overHttp';
import { rush, RUSH } from './rush';
import { eventually, stallInsert } from './stall';

const postgres = await startPostgres({ fsync: 'off' });
const environment = { DATABASE_URL: postgres.url, DATA_DIR: await mkdtemp(join(tmpdir(), 'public-library-')) };
// The database is still empty: all three set about migrating it.
const apis = await Promise.all([1, 2, 3].map(() => startApi(environment)));
const region = await openTestRegion(environment);
afterAll(async () => {
  await Promise.all(apis.map((api) => api.stop('SIGKILL')));
  await region.close();
  await postgres.stop();
  await rm(environment.DATA_DIR, { recursive: true });
});

test('processes that start at once on an empty database migrate it once, and all serve', async () => {
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(region.db);
  expect(rows.map(({ name }) => name)).toEqual(MIGRATION_NAMES);
  for (const api of apis) expect((await fetch(`${api.url}/search?q=any`)).status).toBe(200);
  expect(apis.map((api) => api.output()).join()).not.toContain('failed');
});

test('500 members rush a title with 10 licences: 10 loans, and a queue in the order told', async () => {
  const crowd = [];
  while (crowd.length < RUSH.members) crowd.push(await memberHeaders(region, await addMember(region)));
  const titleId = await rush(region, [apis[0].url, apis[1].url], crowd);
  const { body } = await overHttp(() => apis[2].url)('GET', `/titles/${titleId}`);
  expect(body.eresource).toMatchObject({ licences: 10, activeLoans: 10 });
}, 400_000);

test('SIGTERM lets a request under way finish, then closes its connection and exits', async () => {
  const api = apis[2];
  const [title, member] = [await addLicensedTitle(region, 1), await addMember(region)];
  const { authorization } = await memberHeaders(region, member);
  const stall = await stallInsert(postgres.url, 'loans');
  // A bare socket, since a reverse proxy would keep its connection open for as long as it was let.
  const socket = connect(Number(new URL(api.url).port), '127.0.0.1');
  await once(socket, 'connect');
  const body = JSON.stringify({ titleId: title.id });
  const headers = `authorization: ${authorization}\r\ncontent-type: application/json\r\ncontent-length: ${body.length}`;
  socket.write(`POST /loans HTTP/1.1\r\nhost: library\r\n${headers}\r\n\r\n${body}`);
  await stall.reached();

  let exited = false;
  void api.stop('SIGTERM').then(() => (exited = true));
  const answer = text(socket);
  await eventually(() => expect(fetch(`${api.url}/health`)).rejects.toThrow());
  await stall.release();
  await eventually(() => expect(exited).toBe(true));
  expect(await answer).toMatch(/^HTTP\/1.1 201 /);
  expect(await region.db.selectFrom('loans').select('id').where('memberId', '=', member.id).execute()).toHaveLength(1);
});

test('the log holds no token, password, search or reading history, even when the errors quote them', async () => {
  const api = apis[0];
  const send = overHttp(() => api.url);
  const title = await addLicensedTitle(region, 1, { id: '918273645', title: 'Living with Lupus' });
  const member = await addMember(region, { id: '546372819', memberNo: 'M-PRIVATE' });
  const headers = await memberHeaders(region, member);
  const signIn = (password) => send('POST', '/auth/login', {}, { memberNo: member.memberNo, password });
  await send('GET', '/search?q=lupus', headers);
  await send('GET', '/nowhere?q=lupus', headers);
  await fetch(`${api.url}/titles/%E0%A4%A?q=lupus`);
  await signIn('a wrong password');

  await sql`
    create function quote_row() returns trigger language plpgsql as $$ begin raise 'cannot store %', new; end $$;
    create trigger broken before insert on loans for each row execute function quote_row();
    create trigger broken before insert on purchase_requests for each row execute function quote_row();
    create trigger broken before insert on member_sessions for each row execute function quote_row();
    alter table search_changes rename to hidden`.execute(region.db);
  const failures = [
    await send('POST', '/loans', headers, { titleId: title.id }),
    await send('POST', '/requests', headers, { title: 'More\n    at lupus', author: 'A. Doctor' }),
    await signIn(PASSWORD),
    await send('GET', '/search?q=lupus', headers),
  ];
  expect(failures.map(({ status }) => status)).toEqual([500, 500, 500, 500]);
  await eventually(() => expect(api.output().match(/request failed/g)).toHaveLength(4));

  expect(api.output()).toContain('"route":"/loans"');
  const token = headers.authorization.split(' ')[1];
  for (const secret of [token, PASSWORD, 'a wrong password', 'lupus', title.id, member.id, member.memberNo])
    expect((api.output() + JSON.stringify(failures)).toLowerCase()).not.toContain(secret.toLowerCase());
});
