import { HOUR_MS, READY_HOURS } from '@library/domain/limits';
import { markToClear, readCopy, setCopyState, type CopyRow } from '../../repositories/lending/copies';
import { listNextInLine, updateReservation, type ReservationRow } from '../../repositories/lending/reservations';
import type { Region } from '../region';

// Every function here runs with its title locked.

export const readyFromNow = ({ now }: Region): { state: 'ready'; readyUntil: Date } => ({
  state: 'ready',
  readyUntil: new Date(now().getTime() + READY_HOURS * HOUR_MS),
});

export const WAITING = { state: 'waiting', readyUntil: null } as const;

/**
 * Gives a copy to `claim`, else to the next in line, else back to its own library. `at` is the library where the copy
 * is, or null while it travels.
 */
export async function routeCopy(
  region: Region,
  copy: CopyRow,
  at: string | null,
  claim?: ReservationRow,
): Promise<void> {
  const { db } = region;
  const reservation = claim ?? (await listNextInLine(db, copy.titleId, 1)).at(0);
  if (!reservation) return setCopyState(db, copy.id, at === copy.libraryId ? 'on_shelf' : 'in_transit');
  const arrived = at === reservation.pickupLibraryId;
  // Scanning a copy that is set aside already does not restart its 48 hours.
  if (arrived && reservation.state === 'ready') return;
  await updateReservation(db, reservation.id, { copyId: copy.id, ...(arrived ? readyFromNow(region) : WAITING) });
  await setCopyState(db, copy.id, arrived ? 'set_aside' : 'in_transit');
}

/** Ends a reservation, and passes on the copy that it had claimed. */
export async function endReservation(
  region: Region,
  { id, copyId, state, pickupLibraryId }: ReservationRow,
  outcome: 'fulfilled' | 'cancelled' | 'lapsed',
): Promise<void> {
  const { db, now } = region;
  await updateReservation(db, id, { state: outcome, copyId: null, endedAt: now() });
  if (!copyId) return;
  const at = state === 'ready' ? pickupLibraryId : null;
  if (at) await markToClear(db, { copyId, libraryId: at, since: now() });
  await routeCopy(region, await readCopy(db, copyId), at);
}
