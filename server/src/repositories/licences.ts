import { sql, type RawBuilder } from 'kysely';
import { PREPARED } from '../db/prepared';
import type { Db } from '../db/tables';

/** Counts for the `eresources` row that a query calls `e`. They follow from the records and `now`, never from a timer. */
export interface LicenceCounts {
  activeLoans: RawBuilder<number>;
  /** Licences that a newcomer could borrow: not on loan, not set aside, and not owed to a waiting member. */
  free: RawBuilder<number>;
}

export function licenceCounts(now: Date): LicenceCounts {
  const activeLoans = sql<number>`(select count(*)::int from loans l
    where l.title_id = e.title_id and l.returned_at is null and l.due_at > ${now})`;
  const claims = sql<number>`(select count(*)::int from reservations r join members m on m.id = r.member_id
    where r.title_id = e.title_id and r.state in ('waiting', 'ready')
      and case r.state when 'ready' then r.ready_until > ${now} else m.status = 'active' end)`;
  return { activeLoans, free: sql<number>`greatest(0, e.licences - ${activeLoans} - ${claims})` };
}

export interface LicenceStock {
  licences: number;
  activeLoans: number;
  free: number;
}

export function findLicenceStock(db: Db, titleId: string, now: Date): Promise<LicenceStock | undefined> {
  const { activeLoans, free } = licenceCounts(now);
  return db
    .selectFrom('eresources as e')
    .select(['licences', activeLoans.as('activeLoans'), free.as('free')])
    .where('titleId', '=', titleId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}
