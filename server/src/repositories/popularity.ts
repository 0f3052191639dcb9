import { DAY_MS, POPULARITY_DAYS } from '@library/domain/limits';
import { sql, type RawBuilder } from 'kysely';

export const POPULARITY_MS = POPULARITY_DAYS * DAY_MS;

/**
 * One row about the `titles` row that a query calls `t`: `count` is its loans in the last 30 days, ours and imported,
 * and `oldest` the time of the first of them to fall out.
 */
export function recentLoans(now: Date): RawBuilder<{ count: number; oldest: Date | null }> {
  const since = new Date(now.getTime() - POPULARITY_MS);
  const imported = sql`t.imported_loans > 0 and t.imported_loans_at > ${since}`;
  return sql`(select count(*)::int + case when ${imported} then t.imported_loans else 0 end as count,
      least(min(loaned_at), case when ${imported} then t.imported_loans_at end) as oldest
    from loans where title_id = t.id and loaned_at > ${since})`;
}
