import { conflict, invalid, Refusal } from '@library/domain/errors';
import { MINUTE_MS } from '@library/domain/limits';
import type { Session } from '@library/domain/schemas/member';
import type { PasskeyCount, PasskeyProof, PasskeyRegistration } from '@library/domain/schemas/passkey';
import type * as WebAuthn from '@simplewebauthn/server';
import { holdMember, type MemberRow } from '../../repositories/members';
import * as passkeys from '../../repositories/passkeys';
import { inTransaction, type Region } from '../region';
import { describeRegion } from '../regionInfo';
import { signInNeeded } from './sessions';
import { admit } from './signIn';

const CHALLENGE_MS = 5 * MINUTE_MS;
const MAX_PASSKEYS = 20;

// Its certificate parsers are slow to load, and most starts never need them.
const webAuthn = (): Promise<typeof WebAuthn> => import('@simplewebauthn/server');

const siteOf = ({ settings }: Region): string => new URL(settings.publicUrl).hostname;

/** What an answer has to match. A browser names the page, iOS the bare site, and Android the app's signing key. */
function expectations(
  region: Region,
  memberId: string | null,
): Pick<WebAuthn.VerifyAuthenticationResponseOpts, 'expectedRPID' | 'expectedOrigin' | 'expectedChallenge'> {
  const { publicUrl, phoneApps } = region.settings;
  const androidOrigins = phoneApps.androidCertificates.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedRPID: siteOf(region),
    expectedOrigin: [publicUrl, `https://${siteOf(region)}`, ...androidOrigins],
    expectedChallenge: (challenge) => passkeys.spendChallenge(region.db, challenge, memberId, region.now()),
  };
}

function keepChallenge({ db, now }: Region, challenge: string, memberId: string | null): Promise<void> {
  return passkeys.insertChallenge(db, { challenge, memberId, expiresAt: new Date(now().getTime() + CHALLENGE_MS) });
}

export async function countPasskeys({ db }: Region, memberId: string): Promise<PasskeyCount> {
  return { count: (await passkeys.listPasskeys(db, memberId)).length };
}

export async function removePasskeys({ db }: Region, memberId: string): Promise<PasskeyCount> {
  await passkeys.deletePasskeys(db, memberId);
  return { count: 0 };
}

function requireRoom(count: number): void {
  if (count >= MAX_PASSKEYS)
    throw conflict('passkey_limit', `You have ${MAX_PASSKEYS} passkeys. Remove them before adding another.`);
}

export async function beginRegistration(region: Region, member: MemberRow): Promise<{ challenge: string }> {
  const existing = await passkeys.listPasskeys(region.db, member.id);
  requireRoom(existing.length);
  // Without extensions: we need none, and the app's passkey library raises an alert for each that a browser ignores.
  const { extensions, ...options } = await (
    await webAuthn()
  ).generateRegistrationOptions({
    rpID: siteOf(region),
    rpName: (await describeRegion(region)).name,
    userID: new TextEncoder().encode(`member ${member.id}`),
    userName: member.memberNo,
    userDisplayName: member.name,
    timeout: CHALLENGE_MS,
    excludeCredentials: existing.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(region, options.challenge, member.id);
  return options;
}

export async function registerPasskey(
  outer: Region,
  member: MemberRow,
  answer: PasskeyRegistration,
): Promise<PasskeyCount> {
  const failed = invalid('The passkey could not be added. Please try again.');
  const outcome = await (
    await webAuthn()
  )
    .verifyRegistrationResponse({
      response: { ...answer, clientExtensionResults: {} },
      ...expectations(outer, member.id),
    })
    .catch(() => undefined);
  if (!outcome?.verified) throw failed;
  const { id, publicKey, counter } = outcome.registrationInfo.credential;
  const key = { id, publicKey: Buffer.from(publicKey).toString('base64url'), counter: String(counter) };
  return inTransaction(outer, async (region) => {
    if ((await holdMember(region.db, member.id))?.passwordHash !== member.passwordHash) throw signInNeeded();
    const { count } = await countPasskeys(region, member.id);
    requireRoom(count);
    if (!(await passkeys.insertPasskey(region.db, { ...key, memberId: member.id, createdAt: region.now() })))
      throw failed;
    return { count: count + 1 };
  });
}

export async function beginPasskeySignIn(region: Region): Promise<{ challenge: string }> {
  const options = await (
    await webAuthn()
  ).generateAuthenticationOptions({ rpID: siteOf(region), timeout: CHALLENGE_MS, userVerification: 'required' });
  await keepChallenge(region, options.challenge, null);
  return options;
}

export async function signInWithPasskey(outer: Region, proof: PasskeyProof): Promise<Session> {
  const refused = new Refusal(
    'unauthenticated',
    'wrong_credentials',
    'That passkey does not work here. Sign in with your password, then add a new one in Settings.',
  );
  const passkey = await passkeys.findPasskey(outer.db, proof.id);
  if (!passkey) throw refused;
  const outcome = await (
    await webAuthn()
  )
    .verifyAuthenticationResponse({
      response: { ...proof, clientExtensionResults: {} },
      credential: {
        id: passkey.id,
        publicKey: Buffer.from(passkey.publicKey, 'base64url'),
        counter: Number(passkey.counter),
      },
      ...expectations(outer, null),
    })
    .catch(() => undefined);
  if (!outcome?.verified) throw refused;
  return inTransaction(outer, async (region) => {
    const member = await holdMember(region.db, passkey.memberId);
    const counter = String(outcome.authenticationInfo.newCounter);
    if (!member || !(await passkeys.recordPasskeyUse(region.db, passkey.id, counter))) throw refused;
    return admit(region, member);
  });
}
