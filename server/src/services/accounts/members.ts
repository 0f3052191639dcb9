import { conflict, notFound, Refusal } from '@library/domain/errors';
import type { Member } from '@library/domain/schemas/member';
import type { MemberDetails, MemberFile, MemberListing, NewMember } from '@library/domain/schemas/memberAdmin';
import { takeWritingTurn } from '../../repositories/importLock';
import {
  deleteMember,
  findMemberByNumber,
  holdMember,
  insertMembers,
  updateMember,
  type MemberRow,
} from '../../repositories/members';
import { listPasskeys } from '../../repositories/passkeys';
import type { StaffUser } from '../../repositories/sessions';
import { hashPassword } from '../../system/secrets';
import { audit } from '../audit';
import { lendingRecordsOf, releaseMember, type LendingRecords } from '../lending/memberRecords';
import { catchUpMember } from '../lending/settle';
import { inTransaction, type Region } from '../region';
import { decisionsOf } from './consent';
import { requireKnownLibraries } from './homeLibraries';
import { replaceMemberPassword, toListing } from './signIn';
import { requireLibrary } from './staffScope';

/** A member's record belongs to their home library; with none, to the administrators. */
function requireHome(staff: StaffUser, homeLibraryId: string | null): void {
  if (homeLibraryId) requireLibrary(staff, homeLibraryId);
  else if (staff.role !== 'admin') {
    throw new Refusal('forbidden', 'other_library', 'Only an administrator can manage a member with no home library.');
  }
}

export async function requireOwnMember({ db }: Region, staff: StaffUser, id: string): Promise<MemberRow> {
  const member = await holdMember(db, id);
  if (!member) throw notFound('That member');
  requireHome(staff, member.homeLibraryId);
  return member;
}

/** Does `work` on a member of one of the staff's libraries, and records `action` in the same transaction. */
function audited<Result>(
  outer: Region,
  staff: StaffUser,
  id: string,
  action: string,
  work: (region: Region, member: MemberRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(outer, async (region) => {
    const result = await work(region, await requireOwnMember(region, staff, id));
    await audit(region, staff, action, `member ${id}`);
    return result;
  });
}

/** Starts a transaction in which `details` are fit to save, for a new member or the member `id`. */
function withSoundDetails<Result>(
  outer: Region,
  staff: StaffUser,
  details: MemberDetails & { id?: string },
  work: (region: Region) => Promise<Result>,
): Promise<Result> {
  const { id, memberNo, homeLibraryId } = details;
  requireHome(staff, homeLibraryId);
  return inTransaction(outer, async (region) => {
    await takeWritingTurn(region.db, 'members');
    await requireKnownLibraries(region, 'homeLibraryId', homeLibraryId ? [homeLibraryId] : []);
    const holder = await findMemberByNumber(region.db, memberNo);
    if (holder && holder.id !== id) {
      const message = 'Another member has this ID.';
      throw conflict('member_no_taken', message, { fields: { memberNo: message } });
    }
    return work(region);
  });
}

export async function addMember(
  outer: Region,
  staff: StaffUser,
  { password, ...details }: NewMember,
): Promise<MemberListing> {
  const passwordHash = await hashPassword(password);
  return withSoundDetails(outer, staff, details, async (region) => {
    const [member] = await insertMembers(region.db, [{ ...details, passwordHash }]);
    await audit(region, staff, 'Added a member', `member ${member!.id}`);
    return toListing(member!);
  });
}

export function editMember(
  outer: Region,
  staff: StaffUser,
  id: string,
  details: MemberDetails,
): Promise<MemberListing> {
  return withSoundDetails(outer, staff, { ...details, id }, (region) =>
    audited(region, staff, id, 'Edited a member', async ({ db }) => toListing(await updateMember(db, id, details))),
  );
}

export async function setMemberStatus(
  region: Region,
  staff: StaffUser,
  id: string,
  status: Member['status'],
): Promise<MemberListing> {
  const action = status === 'active' ? 'Reinstated a member' : 'Suspended a member';
  const member = await audited(region, staff, id, action, ({ db }) => updateMember(db, id, { status }));
  if (status === 'active') await catchUpMember(region, id);
  return toListing(member);
}

export async function resetMemberPassword(
  outer: Region,
  staff: StaffUser,
  id: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await audited(outer, staff, id, "Reset a member's password", (region) =>
    replaceMemberPassword(region, id, passwordHash),
  );
}

export async function memberFile(region: Region, member: MemberRow): Promise<MemberFile> {
  const passkeys = await listPasskeys(region.db, member.id);
  return {
    ...toListing(member),
    consentDecisions: await decisionsOf(region, member.id),
    passkeys: passkeys.map(({ createdAt }) => ({ createdAt: createdAt.toISOString() })),
  };
}

/** Everything that is kept about a member, but for secrets. */
export async function exportMemberData(
  region: Region,
  staff: StaffUser,
  id: string,
): Promise<LendingRecords & { member: MemberFile }> {
  const member = await audited(region, staff, id, "Exported a member's data", memberFile);
  return { member, ...(await lendingRecordsOf(region, id)) };
}

/** Past loans stay in the figures, with no name on them. Everything else goes. */
export function eraseMember(outer: Region, staff: StaffUser, id: string): Promise<void> {
  return audited(outer, staff, id, 'Erased a member', async (region) => {
    await releaseMember(region, id);
    await deleteMember(region.db, id);
  });
}
