import { Refusal } from '@library/domain/errors';
import { DAY_MS, HOUR_MS } from '@library/domain/limits';
import type { MemberRow } from '../../repositories/members';
import * as sessions from '../../repositories/sessions';
import { newToken, tokenDigest } from '../../system/secrets';
import type { Region } from '../region';

const MEMBER_SESSION_MS = 180 * DAY_MS;
const STAFF_SESSION_MS = 12 * HOUR_MS;

export const signInNeeded = (): Refusal => new Refusal('unauthenticated', 'sign_in_required', 'Please sign in.');

export async function startMemberSession({ db, now }: Region, memberId: string): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(now().getTime() + MEMBER_SESSION_MS);
  await sessions.insertMemberSession(db, { tokenDigest: tokenDigest(token), memberId, expiresAt });
  return token;
}

export function endMemberSession({ db }: Region, token: string): Promise<void> {
  return sessions.deleteMemberSession(db, tokenDigest(token));
}

export async function memberOfSession({ db, now }: Region, token: string | undefined): Promise<MemberRow> {
  const member = token && (await sessions.findSessionMember(db, tokenDigest(token), now()));
  if (!member) throw signInNeeded();
  return member;
}

export async function startStaffSession({ db, now }: Region, staffId: string): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(now().getTime() + STAFF_SESSION_MS);
  await sessions.insertStaffSession(db, { tokenDigest: tokenDigest(token), staffId, expiresAt });
  return token;
}

export async function staffOfSession({ db, now }: Region, token: string | undefined): Promise<sessions.StaffUser> {
  const staff = token && (await sessions.findSessionStaff(db, tokenDigest(token), now()));
  if (!staff) throw signInNeeded();
  return staff;
}

export function endStaffSession({ db }: Region, token: string): Promise<void> {
  return sessions.deleteStaffSession(db, tokenDigest(token));
}

/** Clears away sessions, passkey challenges and failed attempts that no longer count. */
export function pruneExpired({ db, now }: Region): Promise<void> {
  return sessions.deleteExpired(db, now());
}
