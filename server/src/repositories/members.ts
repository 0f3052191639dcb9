import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export type MemberRow = Selectable<Tables['members']>;
export type NewMemberRow = Insertable<Tables['members']>;

/** Leaves out the columns that exist only for finding and sorting. */
export const MEMBER_COLUMNS = [
  'id',
  'memberNo',
  'name',
  'passwordHash',
  'homeLibraryId',
  'consentGiven',
  'status',
] as const;

export function findMemberByNumber(db: Db, memberNo: string): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where(sql`upper(member_no)`, '=', sql`upper(${memberNo})`)
    .executeTakeFirst();
}

/** The members who have these numbers, each under the number as it was asked for. */
export async function findMembersByNumber(db: Db, memberNos: string[]): Promise<Map<string, MemberRow>> {
  const rows = await db
    .selectFrom(sql<{ asked: string }>`(select unnest(${memberNos}::text[]) as asked)`.as('numbers'))
    .innerJoin('members', (join) => join.on(sql`upper(member_no)`, '=', sql`upper(asked)`))
    .select(['asked', ...MEMBER_COLUMNS])
    .execute();
  return new Map(rows.map(({ asked, ...member }) => [asked, member]));
}

/** Reads a member, and in a transaction keeps others from changing them until it ends. */
export function holdMember(db: Db, id: string): Promise<MemberRow | undefined> {
  return db.selectFrom('members').select(MEMBER_COLUMNS).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Skips a member whose number is taken. */
export async function insertMembers(db: Db, members: NewMemberRow[]): Promise<MemberRow[]> {
  if (members.length === 0) return [];
  return db
    .insertInto('members')
    .values(members)
    .onConflict((taken) => taken.doNothing())
    .returning(MEMBER_COLUMNS)
    .execute();
}

export function updateMember(db: Db, id: string, values: Updateable<Tables['members']>): Promise<MemberRow> {
  return db.updateTable('members').set(values).where('id', '=', id).returning(MEMBER_COLUMNS).executeTakeFirstOrThrow();
}

export async function deleteMember(db: Db, id: string): Promise<void> {
  await db.deleteFrom('members').where('id', '=', id).execute();
}
