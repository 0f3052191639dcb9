import { MINUTE_MS } from '@library/domain/limits';
import { afterAll, expect, test } from 'vitest';
import { addMember, addStaff, memberHeaders, PASSWORD, staffHeaders } from '../support/factories';
import { openTestRegion } from '../support/region';
import { makeAuthenticator } from './authenticator';
import { callsTo } from './calls';

const FINGERPRINT = Array(32).fill('FB').join(':');
const IOS = 'https://library.example';
const ANDROID = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const region = await openTestRegion({
  PUBLIC_URL: IOS,
  IOS_APP_IDS: 'ABCDE12345.example.library',
  ANDROID_PACKAGE: 'example.library',
  ANDROID_CERT_SHA256: FINGERPRINT,
});
const { call } = callsTo(await region.app());
const admin = await staffHeaders(region, await addStaff(region));
afterAll(() => region.close());

const challenge = async () => (await call('POST /auth/passkey/options')).body;
const offer = (proof) => call('POST /auth/passkey', {}, proof);

async function enrol(origin = IOS) {
  const member = await addMember(region);
  const session = await memberHeaders(region, member);
  const phone = makeAuthenticator('library.example', origin);
  const added = await call(
    'POST /me/passkeys',
    session,
    phone.create((await call('POST /me/passkeys/options', session)).body),
  );
  expect(added.body).toEqual({ count: 1 });
  return { member, session, phone, signIn: async () => offer(phone.get(await challenge())) };
}

test('the association files name the apps of the settings', async () => {
  expect((await call('GET /.well-known/apple-app-site-association')).body).toEqual({
    webcredentials: { apps: ['ABCDE12345.example.library'] },
  });
  expect((await call('GET /.well-known/assetlinks.json')).body).toMatchObject([
    { target: { namespace: 'android_app', package_name: 'example.library', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test.each([IOS, ANDROID])('a passkey signs in from %s, once for each challenge', async (origin) => {
  const { member, phone } = await enrol(origin);
  const proof = phone.get(await challenge());
  const { token } = (await offer(proof)).body;
  expect((await call('GET /me', { authorization: `Bearer ${token}` })).body.id).toBe(member.id);
  expect((await offer(proof)).status).toBe(401);
});

test('another site, a locked phone, another key and an old challenge are refused', async () => {
  const [{ phone, session }, other] = [await enrol(), await enrol()];
  const late = phone.get(await challenge());
  region.advance(5 * MINUTE_MS);
  const { id, rawId } = late;
  for (const proof of [
    late,
    phone.get(await challenge(), { from: 'https://elsewhere.example' }),
    phone.get(await challenge(), { unlocked: false }),
    phone.get((await call('POST /me/passkeys/options', session)).body),
    { ...other.phone.get(await challenge()), id, rawId },
  ]) {
    expect((await offer(proof)).status).toBe(401);
  }
  const again = phone.create((await call('POST /me/passkeys/options', other.session)).body);
  expect((await call('POST /me/passkeys', other.session, again)).status).toBe(422);
});

test('a passkey gets the checks of a password, and ends with a reset or its removal', async () => {
  const { member, signIn } = await enrol();
  await call(
    'POST /consent/decision',
    {},
    { memberNo: member.memberNo, password: PASSWORD, given: false, noticeVersion: 1 },
  );
  expect(await signIn()).toMatchObject({ status: 403, body: { code: 'consent_required' } });
  await call(`PUT /staff/members/${member.id}/status`, admin, { status: 'suspended' });
  expect(await signIn()).toMatchObject({ status: 403, body: { code: 'suspended' } });

  const [reset, removed] = [await enrol(), await enrol()];
  await call(`PUT /staff/members/${reset.member.id}/password`, admin, { password: 'a new start' });
  expect([(await reset.signIn()).status, (await call('GET /me', reset.session)).status]).toEqual([401, 401]);
  expect((await removed.signIn()).status).toBe(200);
  await call('DELETE /me/passkeys', removed.session);
  expect((await removed.signIn()).status).toBe(401);
});
