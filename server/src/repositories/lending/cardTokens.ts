import type { Db, Tables } from '../../db/tables';
import type { MemberRow } from '../members';

export async function insertCardToken(db: Db, token: Tables['cardTokens']): Promise<void> {
  await db.insertInto('cardTokens').values(token).execute();
}

export function findCardMember(db: Db, tokenDigest: string, now: Date): Promise<MemberRow | undefined> {
  return db
    .selectFrom('cardTokens')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('members')
    .where('tokenDigest', '=', tokenDigest)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteExpiredCardTokens(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('cardTokens').where('expiresAt', '<=', now).execute();
}
