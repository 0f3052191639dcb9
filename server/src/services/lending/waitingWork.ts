import type { WaitingWork } from '@library/domain/schemas/desk';
import { countOverdue, countTasks } from '../../repositories/lending/deskLists';
import type { LibraryScope } from '../../repositories/lending/places';
import { countRequests } from '../../repositories/lending/requests';
import type { StaffUser } from '../../repositories/sessions';
import type { Region } from '../region';
import { recordLapses } from './settle';

export const scopeOf = ({ role, libraryIds }: StaffUser): LibraryScope => (role === 'admin' ? 'all' : libraryIds);

/** The dashboard's lending figures, for the libraries where `staff` works. */
export async function countWaitingWork(region: Region, staff: StaffUser): Promise<WaitingWork> {
  await recordLapses(region);
  const { db, now } = region;
  const scope = scopeOf(staff);
  const [toFetch, ready, toClear, overdue, undecidedRequests] = await Promise.all([
    countTasks(db, 'to-fetch', scope),
    countTasks(db, 'ready', scope),
    countTasks(db, 'to-clear', scope),
    countOverdue(db, scope, now()),
    countRequests(db, ['submitted', 'reviewing'], scope),
  ]);
  return { toFetch, ready, toClear, overdue, undecidedRequests };
}
