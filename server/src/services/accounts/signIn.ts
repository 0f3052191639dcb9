import { Refusal } from '@library/domain/errors';
import type { Credentials, Member, Session } from '@library/domain/schemas/member';
import type { MemberListing } from '@library/domain/schemas/memberAdmin';
import { findMemberByNumber, holdMember, updateMember, type MemberRow } from '../../repositories/members';
import { deletePasskeys } from '../../repositories/passkeys';
import { deleteSessionsOfMember } from '../../repositories/sessions';
import { issueCardToken } from '../lending/card';
import { inTransaction, type Region } from '../region';
import { startMemberSession } from './sessions';
import { checkPassword, forgetAttempts } from './throttle';

const noMatch = (): Refusal =>
  new Refusal('unauthenticated', 'wrong_credentials', 'That member ID and password do not match.');

export const toListing = ({ passwordHash, ...listing }: MemberRow): MemberListing => listing;

export async function toMember(region: Region, member: MemberRow): Promise<Member> {
  return { ...toListing(member), ...(await issueCardToken(region, member.id)) };
}

/** Checks a member's password, then does `work` in a transaction in which that is still their password. */
export async function asMember<Result>(
  outer: Region,
  { memberNo, password }: Credentials,
  address: string,
  work: (region: Region, member: MemberRow) => Promise<Result>,
): Promise<Result> {
  const holder = await findMemberByNumber(outer.db, memberNo);
  if (!(await checkPassword(outer, { kind: 'member', name: memberNo, holder, password, address })) || !holder)
    throw noMatch();
  return inTransaction(outer, async (region) => {
    const member = await holdMember(region.db, holder.id);
    if (member?.passwordHash !== holder.passwordHash) throw noMatch();
    return work(region, member);
  });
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
  return { token: await startMemberSession(region, member.id), member: await toMember(region, member) };
}

/** Also ends the sessions and passkeys that anyone who knew the old password could have made. */
export async function replaceMemberPassword(region: Region, memberId: string, passwordHash: string): Promise<void> {
  await updateMember(region.db, memberId, { passwordHash });
  await deleteSessionsOfMember(region.db, memberId);
  await deletePasskeys(region.db, memberId);
  await forgetAttempts(region, 'member', memberId);
}
