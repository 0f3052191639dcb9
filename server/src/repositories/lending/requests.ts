import { PAGE_SIZE } from '@library/domain/limits';
import type { RequestState } from '@library/domain/requests';
import type { IsbnMatch } from '@library/domain/schemas/request';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import { atLibraries, type LibraryScope } from './places';

export type RequestRow = Selectable<Tables['purchaseRequests']>;

export interface QueuedRow extends RequestRow {
  memberName: string;
  memberNo: string;
  libraryName: string | null;
}

/** The catalogue's record of an ISBN-13. Where several have it, one that is held comes first. */
export function findIsbnMatch(db: Db, isbn: string): Promise<IsbnMatch | undefined> {
  const held = sql<boolean>`not t.withdrawn and (exists (select from holdings h where h.title_id = t.id)
    or exists (select from eresources e where e.title_id = t.id))`;
  return db
    .selectFrom('titles as t')
    .select(['id as titleId', 'title', 'author', 'publisher', 'year', held.as('held')])
    .where('isbn', '=', isbn)
    .orderBy('held', 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

/** Latest first. */
export function listRequestsOf(db: Db, memberId: string): Promise<RequestRow[]> {
  return db.selectFrom('purchaseRequests').selectAll().where('memberId', '=', memberId).orderBy('id', 'desc').execute();
}

export function insertRequest(db: Db, values: Insertable<Tables['purchaseRequests']>): Promise<RequestRow> {
  return db.insertInto('purchaseRequests').values(values).returningAll().executeTakeFirstOrThrow();
}

export function lockRequest(db: Db, id: string): Promise<RequestRow | undefined> {
  return db.selectFrom('purchaseRequests').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export function updateRequest(db: Db, id: string, values: Updateable<Tables['purchaseRequests']>): Promise<RequestRow> {
  return db.updateTable('purchaseRequests').set(values).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

const queue = (db: Db, states: readonly RequestState[], scope: LibraryScope) =>
  db.selectFrom('purchaseRequests as r').where('r.state', 'in', states).where(atLibraries('r.library_id', scope));

export async function countRequests(db: Db, states: readonly RequestState[], scope: LibraryScope): Promise<number> {
  const counted = queue(db, states, scope).select(sql<number>`count(*)::int`.as('total'));
  return (await counted.executeTakeFirstOrThrow()).total;
}

export function pageRequests(
  db: Db,
  states: readonly RequestState[],
  scope: LibraryScope,
  { page, order }: { page: number; order: 'asc' | 'desc' },
): Promise<QueuedRow[]> {
  const onPage = queue(db, states, scope)
    .selectAll()
    .orderBy('id', order)
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
  return db
    .selectFrom(onPage.as('r'))
    .innerJoin('members as m', 'm.id', 'r.memberId')
    .leftJoin('libraries as b', 'b.id', 'r.libraryId')
    .selectAll('r')
    .select(['m.name as memberName', 'm.memberNo', 'b.name as libraryName'])
    .orderBy('r.id', order)
    .execute();
}
