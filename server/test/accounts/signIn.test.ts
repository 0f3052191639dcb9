import { afterAll, expect, test } from 'vitest';
import { addMember, PASSWORD } from '../support/factories';
import { openTestRegion } from '../support/region';

const region = await openTestRegion();
const app = await region.app();
afterAll(() => region.close());

const signIn = (memberNo, password = PASSWORD) =>
  app.inject({ method: 'POST', url: '/auth/login', body: { memberNo, password } });

test('a session works until the member signs out, and its token is not stored', async () => {
  const member = await addMember(region);
  const { token } = (await signIn(member.memberNo.toLowerCase())).json();
  const headers = { authorization: `Bearer ${token}` };
  expect((await app.inject({ url: '/me', headers })).json()).toMatchObject({ id: member.id, name: member.name });
  expect(JSON.stringify(await region.db.selectFrom('memberSessions').selectAll().execute())).not.toContain(token);

  await app.inject({ method: 'POST', url: '/auth/logout', headers });
  expect((await app.inject({ url: '/me', headers })).statusCode).toBe(401);
});

test.each([
  [{ consentGiven: false }, 'consent_required'],
  [{ status: 'suspended' }, 'suspended'],
])('a member with %o is told why only after the right password', async (values, code) => {
  const member = await addMember(region, values);
  expect((await signIn(member.memberNo, 'wrong')).statusCode).toBe(401);
  const answer = await signIn(member.memberNo);
  expect([answer.statusCode, answer.json().code]).toEqual([403, code]);
  expect(await region.db.selectFrom('memberSessions').selectAll().where('memberId', '=', member.id).execute()).toEqual(
    [],
  );
});

test('the API reference lists the routes', async () => {
  expect(Object.keys((await app.inject('/docs/json')).json().paths)).toContain('/auth/login');
});
