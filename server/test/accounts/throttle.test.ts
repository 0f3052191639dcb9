import { DAY_MS, MINUTE_MS } from '@library/domain/limits';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { pruneExpired } from '../../src/services/accounts/sessions';
import { THROTTLE } from '../../src/services/accounts/throttle';
import { addMember, addStaff, PASSWORD, staffHeaders } from '../support/factories';
import { openTestRegion } from '../support/region';
import { callsTo } from './calls';

const region = await openTestRegion();
const { call, signIn } = callsTo(await region.app());
afterAll(() => region.close());
beforeEach(() => region.advance(THROTTLE.minutes * MINUTE_MS));

const atOnce = async (times, send) =>
  (await Promise.all(Array.from({ length: times }, (_, n) => send(n)))).map(({ status }) => status).sort();
const tenThenRefused = [...Array(10).fill(401), ...Array(5).fill(429)];

test('guesses sent at once get ten tries, and even the right password then waits', async () => {
  const { memberNo } = await addMember(region);
  expect(await atOnce(15, (n) => signIn(n % 2 ? memberNo.toLowerCase() : memberNo, `guess ${n}`))).toEqual(
    tenThenRefused,
  );
  expect((await signIn(memberNo)).body.code).toBe('too_many_attempts');
  expect((await call('POST /consent/standing', {}, { memberNo, password: PASSWORD })).status).toBe(429);
  expect((await signIn(memberNo, PASSWORD, '192.0.2.7')).status).toBe(200);
  region.advance(THROTTLE.minutes * MINUTE_MS);
  expect((await signIn(memberNo)).status).toBe(200);
});

test('an unknown member, the consent page and staff are throttled alike', async () => {
  const [{ memberNo }, { username }] = [await addMember(region), await addStaff(region)];
  expect(await atOnce(15, () => signIn('nobody', 'guess'))).toEqual(tenThenRefused);
  expect(await atOnce(15, () => call('POST /consent/standing', {}, { memberNo, password: 'guess' }))).toEqual(
    tenThenRefused,
  );
  expect(await atOnce(15, () => call('POST /staff/login', {}, { username, password: 'guess' }))).toEqual(
    tenThenRefused,
  );
});

test('right passwords sent at once all succeed', async () => {
  const { memberNo } = await addMember(region);
  expect(await atOnce(15, () => signIn(memberNo))).toEqual(Array(15).fill(200));
});

test("one person's guessing does not lock out the others on the same address", async () => {
  const [visitor, target] = [await addMember(region), await addMember(region)];
  await atOnce(THROTTLE.noisyAddress, (n) => signIn(`stranger ${n}`, 'guess'));
  expect((await signIn(visitor.memberNo, 'a slip')).status).toBe(401);
  expect((await signIn(visitor.memberNo)).status).toBe(200);
  expect(await atOnce(4, () => signIn(target.memberNo, 'guess'))).toEqual([401, 401, 401, 429]);
});

test('guesses from many addresses add up, until staff reset the password', async () => {
  const { id, memberNo } = await addMember(region);
  const statuses = await atOnce(THROTTLE.onAccount + 1, (n) => signIn(memberNo, 'guess', `192.0.2.${n}`));
  expect(statuses.slice(-2)).toEqual([401, 429]);
  await call(`PUT /staff/members/${id}/password`, await staffHeaders(region, await addStaff(region)), {
    password: 'a new start',
  });
  expect((await signIn(memberNo, 'a new start')).status).toBe(200);
});

test('pruning removes what has expired and nothing else', async () => {
  const counts = () =>
    Promise.all(
      (['memberSessions', 'staffSessions', 'passwordAttempts', 'passkeyChallenges'] as const).map(
        async (table) => (await region.db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  for (const wait of [200 * DAY_MS, 0]) {
    await signIn((await addMember(region)).memberNo);
    await staffHeaders(region, await addStaff(region));
    await signIn('nobody', 'guess');
    await call('POST /auth/passkey/options');
    region.advance(wait);
  }
  await pruneExpired(region);
  expect(await counts()).toEqual([1, 1, 1, 1]);
});
