import { afterAll, expect, test } from 'vitest';
import { addMember, addStaff, memberHeaders, PASSWORD, staffHeaders } from '../support/factories';
import { openTestRegion } from '../support/region';
import { callsTo } from './calls';

const region = await openTestRegion();
const { call, signIn } = callsTo(await region.app());
region.setTime('2027-03-01T10:00:00Z');
const admin = await staffHeaders(region, await addStaff(region));
afterAll(() => region.close());

const onWebsite = (page, { memberNo }, more = {}) =>
  call(`POST /consent/${page}`, {}, { memberNo, password: PASSWORD, ...more });

test('consent is recorded with its time and wording, and only for the wording now in force', async () => {
  const member = await addMember(region, { consentGiven: false });
  expect((await onWebsite('standing', member)).body).toMatchObject({ consentGiven: false, notice: { version: 1 } });

  for (let again = 0; again < 2; again++)
    await call('POST /staff/consent-notices', admin, { text: 'We keep your loans.' });
  expect((await onWebsite('decision', member, { given: true, noticeVersion: 1 })).body.code).toBe('notice_changed');
  expect((await signIn(member.memberNo)).status).toBe(403);

  for (let again = 0; again < 2; again++) await onWebsite('decision', member, { given: true, noticeVersion: 2 });
  await call('POST /staff/consent-notices', admin, { text: 'We keep your loans and requests.' });
  expect((await signIn(member.memberNo)).status).toBe(200);
  expect((await call(`GET /staff/members/${member.id}`, admin)).body.consentDecisions).toEqual([
    { at: expect.stringMatching(/^2027-03-01T10:0/), given: true, noticeVersion: 2 },
  ]);
  expect((await call('GET /staff/consent-notices', admin)).body.items[1].text).toBe('We keep your loans.');
});

test('withdrawing ends every session, also for a suspended member who saw an older wording', async () => {
  const member = await addMember(region, { status: 'suspended' });
  const session = await memberHeaders(region, member);
  expect((await onWebsite('decision', member, { given: false, noticeVersion: 0, password: 'wrong' })).status).toBe(401);
  expect((await call('GET /me', session)).status).toBe(200);
  expect((await onWebsite('decision', member, { given: false, noticeVersion: 0 })).body.consentGiven).toBe(false);
  expect((await call('GET /me', session)).status).toBe(401);
});

test('a changed password replaces the old one and ends its sessions', async () => {
  const member = await addMember(region);
  const session = await memberHeaders(region, member);
  expect((await onWebsite('password', member, { newPassword: 'short' })).body.fields).toEqual({
    newPassword: 'Use at least 8 characters.',
  });
  expect((await onWebsite('password', member, { newPassword: 'a longer one' })).status).toBe(204);
  const answers = [
    await call('GET /me', session),
    await signIn(member.memberNo),
    await signIn(member.memberNo, 'a longer one'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([401, 401, 200]);
});
