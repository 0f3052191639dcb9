import { conflict } from '@library/domain/errors';
import type { ConsentChoice, ConsentDecision, ConsentNotice, ConsentStanding } from '@library/domain/schemas/consent';
import { insertDecisions, insertNotice, listDecisions, listNotices } from '../../repositories/consent';
import { takeWritingTurn } from '../../repositories/importLock';
import { updateMember, type MemberRow } from '../../repositories/members';
import { deleteSessionsOfMember, type StaffUser } from '../../repositories/sessions';
import { audit } from '../audit';
import { inTransaction, type Region } from '../region';

/** Newest first. */
export async function consentNotices({ db }: Region, limit = 200): Promise<ConsentNotice[]> {
  const notices = await listNotices(db, limit);
  return notices.map((notice) => ({ ...notice, publishedAt: notice.publishedAt?.toISOString() ?? null }));
}

const currentNotice = async (region: Region): Promise<ConsentNotice> => (await consentNotices(region, 1))[0]!;

/** A changed wording is a new version. Consent given to an earlier one stands, and goes on naming that one. */
export function publishNotice(outer: Region, staff: StaffUser, text: string): Promise<ConsentNotice> {
  return inTransaction(outer, async (region) => {
    await takeWritingTurn(region.db, 'consent notice');
    const current = await currentNotice(region);
    if (current.text === text) return current;
    const version = current.version + 1;
    await insertNotice(region.db, { version, text, publishedAt: region.now() });
    await audit(region, staff, 'Published the consent notice', `version ${version}`);
    return currentNotice(region);
  });
}

export async function decisionsOf({ db }: Region, memberId: string): Promise<ConsentDecision[]> {
  const decisions = await listDecisions(db, memberId);
  return decisions.map(({ at, given, noticeVersion }) => ({ at: at.toISOString(), given, noticeVersion }));
}

export async function consentStanding(region: Region, { id, name, consentGiven }: MemberRow): Promise<ConsentStanding> {
  return { name, consentGiven, decisions: await decisionsOf(region, id), notice: await currentNotice(region) };
}

/** Agreeing needs the current wording to have been shown; withdrawing always works, and ends the member's sessions. */
export async function decideConsent(
  region: Region,
  member: MemberRow,
  choice: Pick<ConsentChoice, 'given' | 'noticeVersion'>,
): Promise<ConsentStanding> {
  const { db, now } = region;
  const { given } = choice;
  const standing = await consentStanding(region, member);
  const noticeVersion = standing.notice.version;
  if (given && choice.noticeVersion !== noticeVersion) {
    throw conflict('notice_changed', 'The notice has just been changed. Please read it again before you agree.');
  }
  if (given === member.consentGiven && (!given || standing.decisions[0]?.noticeVersion === noticeVersion))
    return standing;
  await insertDecisions(db, [{ memberId: member.id, at: now(), given, noticeVersion }]);
  if (!given) await deleteSessionsOfMember(db, member.id);
  return consentStanding(region, await updateMember(db, member.id, { consentGiven: given }));
}
