import { PAGE_SIZE } from '@library/domain/limits';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import { PREPARED } from '../../db/prepared';
import type { Db, Tables } from '../../db/tables';
import { BRIEF_COLUMNS, type BriefColumns } from './titleBrief';

export type LoanRow = Selectable<Tables['loans']>;

export interface LoanDetails extends LoanRow, BriefColumns {
  libraryName: string | null;
  /** The lending library's, else the region's; null when neither has one. */
  timeZone: string | null;
  fileSize: number | null;
  unpackedSize: number | null;
  fileMd5: string | null;
}

/** Print stays out past its due time; an e-loan ends there. */
const isCurrent = (now: Date): RawBuilder<boolean> =>
  sql`(l.returned_at is null and (l.kind = 'print' or l.due_at > ${now}))`;

const detailed = (db: Db) =>
  db
    .selectFrom('loans as l')
    .innerJoin('titles as t', 't.id', 'l.titleId')
    .leftJoin('libraries as b', 'b.id', 'l.libraryId')
    .leftJoin('eresources as e', 'e.titleId', 'l.titleId')
    .selectAll('l')
    .select([...BRIEF_COLUMNS, 'b.name as libraryName', 'e.fileSize', 'e.unpackedSize', 'e.fileMd5'])
    .select(sql<string | null>`coalesce(b.time_zone, (select time_zone from region))`.as('timeZone'))
    .modifyEnd(PREPARED);

export function findLoan(db: Db, id: string): Promise<LoanDetails | undefined> {
  return detailed(db).where('l.id', '=', id).executeTakeFirst();
}

export function findLoanOfCopy(db: Db, copyId: string): Promise<LoanDetails | undefined> {
  return detailed(db).where('l.copyId', '=', copyId).where('l.returnedAt', 'is', null).executeTakeFirst();
}

/** Soonest due first. */
export function listCurrentLoans(db: Db, memberId: string, now: Date): Promise<LoanDetails[]> {
  return detailed(db)
    .where('l.memberId', '=', memberId)
    .where(isCurrent(now))
    .orderBy('l.dueAt')
    .orderBy('l.id')
    .execute();
}

export function listEveryLoan(db: Db, memberId: string): Promise<LoanDetails[]> {
  return detailed(db).where('l.memberId', '=', memberId).orderBy('l.id').execute();
}

/** Latest ended first. */
export async function pagePastLoans(
  db: Db,
  memberId: string,
  now: Date,
  page: number,
): Promise<{ rows: LoanDetails[]; total: number }> {
  const past = sql<boolean>`l.member_id = ${memberId} and not ${isCurrent(now)}`;
  const rows = await detailed(db)
    .where(past)
    .orderBy(sql`coalesce(l.returned_at, l.due_at)`, 'desc')
    .orderBy('l.id', 'desc')
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const { total } = await db
    .selectFrom('loans as l')
    .select(sql<number>`count(*)::int`.as('total'))
    .where(past)
    .executeTakeFirstOrThrow();
  return { rows, total };
}

export async function insertLoan(db: Db, loan: Insertable<Tables['loans']>): Promise<string> {
  return (await db.insertInto('loans').values(loan).returning('id').executeTakeFirstOrThrow()).id;
}

export async function endLoan(db: Db, id: string, now: Date): Promise<void> {
  await db.updateTable('loans as l').set({ returnedAt: now }).where('l.id', '=', id).where(isCurrent(now)).execute();
}
