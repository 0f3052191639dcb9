import { PAGE_SIZE } from '@library/domain/limits';
import type { AuditPage, AuditQuery } from '@library/domain/schemas/staff';
import { DateTime } from 'luxon';
import { listAuditEntries } from '../../repositories/audit';
import type { Region } from '../region';
import { describeRegion } from '../regionInfo';

const COUNTED_AHEAD = 10 * PAGE_SIZE;

/** Newest first, up to the end of the region's day `until`. */
export async function readAuditLog(region: Region, { q, until, page }: AuditQuery): Promise<AuditPage> {
  const zone = (await describeRegion(region)).timeZone;
  const before = until ? DateTime.fromISO(until, { zone }).plus({ days: 1 }).startOf('day').toJSDate() : undefined;
  const offset = (page - 1) * PAGE_SIZE;
  const ahead = await listAuditEntries(region.db, { q, before }, offset, COUNTED_AHEAD + 1);
  return {
    items: ahead.slice(0, PAGE_SIZE).map((entry) => ({ ...entry, at: entry.at.toISOString() })),
    total: offset + Math.min(ahead.length, COUNTED_AHEAD),
    more: ahead.length > COUNTED_AHEAD,
    page,
    pageSize: PAGE_SIZE,
  };
}
