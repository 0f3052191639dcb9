import { sql, type Insertable, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import { PREPARED } from '../../db/prepared';
import type { Db, Tables } from '../../db/tables';
import { licenceCounts } from '../licences';
import { BRIEF_COLUMNS, type BriefColumns } from './titleBrief';

export type ReservationRow = Selectable<Tables['reservations']>;

export interface ReservationDetails extends ReservationRow, BriefColumns {
  pickupLibraryName: string | null;
  position: number;
}

// Written out, not bound, so that the planner can use the partial indexes.
const IS_OPEN = sql<boolean>`r.state in ('waiting', 'ready')`;

/** Waiting, with no copy on its way, for a member who is not suspended. */
export const IS_IN_LINE = sql<boolean>`r.state = 'waiting' and r.copy_id is null
  and not exists (select from members m where m.id = r.member_id and m.status = 'suspended')`;

const isLapsed = (now: Date): RawBuilder<boolean> => sql`r.state = 'ready' and r.ready_until <= ${now}`;

const detailed = (db: Db) =>
  db
    .selectFrom('reservations as r')
    .innerJoin('titles as t', 't.id', 'r.titleId')
    .leftJoin('libraries as b', 'b.id', 'r.pickupLibraryId')
    .selectAll('r')
    .select([...BRIEF_COLUMNS, 'b.name as pickupLibraryName'])
    .select(
      sql<number>`case when r.state = 'waiting' then (select count(*)::int from reservations q
        where q.title_id = r.title_id and q.state = 'waiting' and q.id <= r.id) else 0 end`.as('position'),
    )
    .modifyEnd(PREPARED);

export function findReservation(db: Db, id: string): Promise<ReservationDetails | undefined> {
  return detailed(db).where('r.id', '=', id).executeTakeFirst();
}

/** The open ones, ready first, and then those that ended after `endedSince`. */
export function listReservations(db: Db, memberId: string, endedSince: Date): Promise<ReservationDetails[]> {
  return detailed(db)
    .where('r.memberId', '=', memberId)
    .where((where) => where.or([IS_OPEN, where('r.endedAt', '>', endedSince)]))
    .orderBy(sql`r.ended_at desc nulls first, r.ready_until nulls last, r.id`)
    .execute();
}

/** By rising title id, the order in which titles are locked. */
export function listOpenReservations(db: Db, memberId: string): Promise<ReservationRow[]> {
  return db
    .selectFrom('reservations as r')
    .selectAll()
    .where('memberId', '=', memberId)
    .where(IS_OPEN)
    .orderBy('titleId')
    .modifyEnd(PREPARED)
    .execute();
}

/** In queue order. */
export function listReady(db: Db, titleId: string): Promise<ReservationRow[]> {
  return db
    .selectFrom('reservations')
    .selectAll()
    .where('titleId', '=', titleId)
    .where(sql<boolean>`state = 'ready'`)
    .orderBy('id')
    .modifyEnd(PREPARED)
    .execute();
}

export function listNextInLine(db: Db, titleId: string, limit: number): Promise<ReservationRow[]> {
  return db
    .selectFrom('reservations as r')
    .selectAll()
    .where('r.titleId', '=', titleId)
    .where(IS_IN_LINE)
    .orderBy('r.id')
    .limit(limit)
    .execute();
}

export interface Claim extends ReservationRow {
  name: string;
  memberNo: string;
  status: 'active' | 'suspended';
}

/** The reservation that a copy is set aside for or travelling to, with its member. */
export function findClaim(db: Db, copyId: string): Promise<Claim | undefined> {
  return db
    .selectFrom('reservations as r')
    .innerJoin('members as m', 'm.id', 'r.memberId')
    .selectAll('r')
    .select(['m.name', 'm.memberNo', 'm.status'])
    .where('r.copyId', '=', copyId)
    .executeTakeFirst();
}

export async function insertReservation(db: Db, values: Insertable<Tables['reservations']>): Promise<string> {
  return (await db.insertInto('reservations').values(values).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateReservation(db: Db, id: string, values: Updateable<Tables['reservations']>): Promise<void> {
  await db.updateTable('reservations').set(values).where('id', '=', id).execute();
}

/** Titles with a ready reservation past its time. */
export async function listLapsedTitles(db: Db, now: Date): Promise<string[]> {
  const { rows } = await sql<{ titleId: string }>`
    select distinct r.title_id from reservations r where ${isLapsed(now)} order by 1`.execute(db);
  return rows.map(({ titleId }) => titleId);
}

/** Those, and titles with an unused licence beside a waiting member. */
export async function listUnsettledTitles(db: Db, now: Date, among?: string[]): Promise<string[]> {
  const chosen = among ? sql`r.title_id = any(${among}::bigint[])` : sql`true`;
  const { rows } = await sql<{ titleId: string }>`
    select r.title_id from reservations r where ${isLapsed(now)} and ${chosen}
    union
    select e.title_id from eresources e
    where e.title_id in (select r.title_id from reservations r where ${IS_IN_LINE} and ${chosen})
      and e.licences > ${licenceCounts(now).activeLoans}
        + (select count(*) from reservations r where r.title_id = e.title_id and r.state = 'ready')
    order by 1`.execute(db);
  return rows.map(({ titleId }) => titleId);
}
