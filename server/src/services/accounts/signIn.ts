import { Refusal } from '@library/domain/errors';
import type { Credentials, Member, Session } from '@library/domain/schemas/member';
import { findMemberByNumber, type MemberRow } from '../../repositories/members';
import { passwordMatches } from '../../system/secrets';
import type { Region } from '../region';
import { startMemberSession } from './sessions';

export function toMember({ id, memberNo, name, homeLibraryId, consentGiven, status }: MemberRow): Member {
  return { id, memberNo, name, homeLibraryId, consentGiven, status, cardToken: null, cardTokenExpiresAt: null };
}

/** Starts a session for a member who has proved who they are, unless they may not use the app. */
export async function admit(region: Region, member: MemberRow): Promise<Session> {
  if (member.status === 'suspended') {
    throw new Refusal('forbidden', 'suspended', 'Your membership is suspended. Please contact your library.');
  }
  if (!member.consentGiven) {
    throw new Refusal(
      'forbidden',
      'consent_required',
      'Consent required. Agree on the e-library website, then try again.',
    );
  }
  return { token: await startMemberSession(region, member.id), member: toMember(member) };
}

export async function signInMember(region: Region, { memberNo, password }: Credentials): Promise<Session> {
  const member = await findMemberByNumber(region.db, memberNo);
  if (!(await passwordMatches(member?.passwordHash, password)) || !member) {
    throw new Refusal('unauthenticated', 'wrong_credentials', 'That member ID and password do not match.');
  }
  return admit(region, member);
}
