import { notFound } from '@library/domain/errors';
import { lockTitle, type LockedTitle } from '../../repositories/lending/locks';
import * as reservations from '../../repositories/lending/reservations';
import { findLicenceStock } from '../../repositories/licences';
import { inTransaction, type Region } from '../region';
import { endReservation, readyFromNow, WAITING } from './queue';

/** Makes the ready holds exactly as many as the licences that are not on loan, as far as members are waiting. */
async function shareLicences(region: Region, titleId: string, ready: reservations.ReservationRow[]): Promise<void> {
  const { db, now } = region;
  const stock = await findLicenceStock(db, titleId, now());
  const unlent = stock ? Math.max(0, stock.licences - stock.activeLoans) : 0;
  // When staff take licences away, the latest ready holds go back to their places in the queue.
  for (const { id } of ready.slice(unlent)) await reservations.updateReservation(db, id, WAITING);
  if (unlent <= ready.length) return;
  for (const { id } of await reservations.listNextInLine(db, titleId, unlent - ready.length)) {
    await reservations.updateReservation(db, id, readyFromNow(region));
  }
}

/**
 * Locks a title until the transaction ends, lapses its ready reservations that are past their time, and promotes the
 * next in line. Call it before changing a title's copies, and after changing its licences.
 */
export function settleTitle(outer: Region, titleId: string): Promise<LockedTitle> {
  return inTransaction(outer, async (region) => {
    const title = await lockTitle(region.db, titleId);
    if (!title) throw notFound('That title');
    const stillReady = [];
    for (const reservation of await reservations.listReady(region.db, titleId)) {
      if (reservation.readyUntil! > region.now()) stillReady.push(reservation);
      else await endReservation(region, reservation, 'lapsed');
    }
    if (title.format !== 'print') await shareLicences(region, titleId, stillReady);
    return title;
  });
}

/** Settles the titles that the clock has left behind, all or only those `among`. It locks nothing when there are none. */
export async function catchUp(region: Region, among?: string[]): Promise<void> {
  if (among?.length === 0) return;
  for (const titleId of await reservations.listUnsettledTitles(region.db, region.now(), among)) {
    await settleTitle(region, titleId);
  }
}

/** The part of `catchUp` that print needs, which is cheap however many holds are waiting. */
export async function recordLapses(region: Region): Promise<void> {
  for (const titleId of await reservations.listLapsedTitles(region.db, region.now()))
    await settleTitle(region, titleId);
}

/** Brings every queue that a member stands in up to date: before showing them, and after reinstating the member. */
export async function catchUpMember(region: Region, memberId: string): Promise<void> {
  const open = await reservations.listOpenReservations(region.db, memberId);
  await catchUp(
    region,
    open.map(({ titleId }) => titleId),
  );
}
