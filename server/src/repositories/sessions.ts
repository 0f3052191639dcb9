import type { StaffAccount } from '@library/domain/schemas/staff';
import { PREPARED } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { MEMBER_COLUMNS, type MemberRow } from './members';
import { selectStaffAccounts } from './staff';

export type StaffUser = StaffAccount;

export async function insertMemberSession(db: Db, session: Tables['memberSessions']): Promise<void> {
  await db.insertInto('memberSessions').values(session).execute();
}

export async function deleteMemberSession(db: Db, tokenDigest: string): Promise<void> {
  await db.deleteFrom('memberSessions').where('tokenDigest', '=', tokenDigest).execute();
}

export async function deleteSessionsOfMember(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom('memberSessions').where('memberId', '=', memberId).execute();
}

export function findSessionMember(db: Db, tokenDigest: string, now: Date): Promise<MemberRow | undefined> {
  return db
    .selectFrom('memberSessions')
    .innerJoin('members', 'members.id', 'memberId')
    .select(MEMBER_COLUMNS)
    .where('tokenDigest', '=', tokenDigest)
    .where('expiresAt', '>', now)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export async function insertStaffSession(db: Db, session: Tables['staffSessions']): Promise<void> {
  await db.insertInto('staffSessions').values(session).execute();
}

export function findSessionStaff(db: Db, tokenDigest: string, now: Date): Promise<StaffUser | undefined> {
  return selectStaffAccounts(db)
    .innerJoin('staffSessions', 'staffId', 'staff.id')
    .where('tokenDigest', '=', tokenDigest)
    .where('expiresAt', '>', now)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export async function deleteStaffSession(db: Db, tokenDigest: string): Promise<void> {
  await db.deleteFrom('staffSessions').where('tokenDigest', '=', tokenDigest).execute();
}

export async function deleteSessionsOfStaff(db: Db, staffId: string): Promise<void> {
  await db.deleteFrom('staffSessions').where('staffId', '=', staffId).execute();
}

export async function deleteExpired(db: Db, now: Date): Promise<void> {
  for (const table of ['memberSessions', 'staffSessions', 'passkeyChallenges', 'passwordAttempts'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
