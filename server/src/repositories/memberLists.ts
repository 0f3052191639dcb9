import type { MemberQuery } from '@library/domain/schemas/memberAdmin';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { atLibraries, type LibraryScope } from './lending/places';
import { MEMBER_COLUMNS, type MemberRow } from './members';

export type MemberFilter = Omit<MemberQuery, 'page'> & { scope: LibraryScope };

function matching(db: Db, { q, library, status, scope }: MemberFilter): SelectQueryBuilder<Tables, 'members', object> {
  return db
    .selectFrom('members')
    .where(atLibraries('homeLibraryId', scope))
    .$if(Boolean(q), (members) => members.where(sql<boolean>`words @@ every_word(${q}, ':*')`))
    .$if(Boolean(library), (members) => members.where('homeLibraryId', '=', library!))
    .$if(Boolean(status), (members) => members.where('status', '=', status!));
}

export async function countMembers(db: Db, filter: MemberFilter): Promise<number> {
  const { total } = await matching(db, filter)
    .select(sql<number>`count(*)::int`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

/** In order of name, but with the member `firstId` ahead of the rest. */
export function listMembers(
  db: Db,
  filter: MemberFilter,
  offset: number,
  limit: number,
  firstId?: string,
): Promise<MemberRow[]> {
  const order = firstId ? sql`id <> ${firstId}, sort_name, id` : sql`sort_name, id`;
  // The rows that a late page skips are counted off in the index alone.
  const ids = matching(db, filter).select('id').orderBy(order).offset(offset).limit(limit);
  return db.selectFrom('members').select(MEMBER_COLUMNS).where('id', 'in', ids).orderBy(order).execute();
}

export async function* memberBatches(db: Db, filter: MemberFilter): AsyncGenerator<MemberRow[]> {
  for (let after = '0'; ;) {
    const batch = await matching(db, filter)
      .select(MEMBER_COLUMNS)
      .where('id', '>', after)
      .orderBy('id')
      .limit(2000)
      .execute();
    if (batch.length === 0) return;
    yield batch;
    after = batch.at(-1)!.id;
  }
}

export function listHomeLibraries(db: Db): Promise<{ id: string; code: string | null; name: string }[]> {
  return db.selectFrom('libraries').select(['id', 'code', 'name']).execute();
}
