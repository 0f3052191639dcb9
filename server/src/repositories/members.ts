import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export type MemberRow = Selectable<Tables['members']>;

export function findMemberByNumber(db: Db, memberNo: string): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where(sql`upper(member_no)`, '=', sql`upper(${memberNo})`)
    .executeTakeFirst();
}

export function insertMember(db: Db, member: Insertable<Tables['members']>): Promise<MemberRow> {
  return db.insertInto('members').values(member).returningAll().executeTakeFirstOrThrow();
}
