import { fullTitle } from '@library/domain/fullTitle';
import { PAGE_SIZE } from '@library/domain/limits';
import type { Page } from '@library/domain/schemas/common';
import type { OverdueLoan } from '@library/domain/schemas/overdue';
import { DateTime } from 'luxon';
import { countOverdue } from '../../repositories/lending/deskLists';
import { pageOverdue } from '../../repositories/lending/overdue';
import { audit } from '../audit';
import { getLibraryCalendar } from '../libraries/reading';
import type { Region } from '../region';
import type { Shift } from './desk';

/** What a library has lent and not had back in time. It shows members' loans, so the look is audited. */
export async function listOverdue(
  region: Region,
  { staff, libraryId }: Shift,
  page: number,
): Promise<Page<OverdueLoan>> {
  const { timeZone } = await getLibraryCalendar(region, libraryId);
  const now = region.now();
  const dayOf = (instant: Date): DateTime => DateTime.fromJSDate(instant, { zone: timeZone }).startOf('day');
  const [rows, total] = await Promise.all([
    pageOverdue(region.db, libraryId, now, page),
    countOverdue(region.db, [libraryId], now),
  ]);
  if (rows.length) await audit(region, staff, 'Looked at overdue loans', `library ${libraryId}, page ${page}`);
  const items = rows.map(({ volume, dueAt, ...row }) => ({
    ...row,
    title: fullTitle({ title: row.title, volume }),
    dueDate: dayOf(dueAt).toISODate()!,
    daysLate: Math.round(dayOf(now).diff(dayOf(dueAt), 'days').days),
  }));
  return { items, total, page, pageSize: PAGE_SIZE };
}
