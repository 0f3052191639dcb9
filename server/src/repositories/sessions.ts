import { sql } from 'kysely';
import type { Db, Tables } from '../db/tables';
import type { MemberRow } from './members';

export interface StaffUser {
  id: string;
  username: string;
  role: Tables['staff']['role'];
  /** A librarian's own libraries. An administrator works at all of them. */
  libraryIds: string[];
}

export async function insertMemberSession(db: Db, session: Tables['memberSessions']): Promise<void> {
  await db.insertInto('memberSessions').values(session).execute();
}

export async function deleteMemberSession(db: Db, tokenDigest: string): Promise<void> {
  await db.deleteFrom('memberSessions').where('tokenDigest', '=', tokenDigest).execute();
}

export function findSessionMember(db: Db, tokenDigest: string, now: Date): Promise<MemberRow | undefined> {
  return db
    .selectFrom('memberSessions')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('members')
    .where('tokenDigest', '=', tokenDigest)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function insertStaffSession(db: Db, session: Tables['staffSessions']): Promise<void> {
  await db.insertInto('staffSessions').values(session).execute();
}

export function findSessionStaff(db: Db, tokenDigest: string, now: Date): Promise<StaffUser | undefined> {
  return db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['staff.id', 'username', 'role'])
    .select(
      sql<string[]>`array(select library_id::text from staff_libraries where staff_id = staff.id)`.as('libraryIds'),
    )
    .where('tokenDigest', '=', tokenDigest)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}
