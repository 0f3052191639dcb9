import { conflict, invalid, notFound } from '@library/domain/errors';
import { DAY_MS, MAX_E_HOLDS, MAX_PRINT_RESERVATIONS } from '@library/domain/limits';
import type { Reservation, ReservationDraft } from '@library/domain/schemas/reservation';
import { hasCopies } from '../../repositories/lending/copies';
import { lockMember } from '../../repositories/lending/locks';
import { findPlace } from '../../repositories/lending/places';
import { findReservation, insertReservation, listReservations } from '../../repositories/lending/reservations';
import { findLicenceStock } from '../../repositories/licences';
import { inTransaction, type Region } from '../region';
import { endReservation } from './queue';
import { toReservation } from './records';
import { catchUpMember, settleTitle } from './settle';
import { notHeld, refuseSecondLoan, takeStanding, type Standing } from './standing';

const ENDED_SHOWN_DAYS = 30;

async function readReservation({ db }: Region, id: string): Promise<Reservation> {
  return toReservation((await findReservation(db, id))!);
}

async function checkHold({ db, now }: Region, { title, reservations }: Standing): Promise<void> {
  const stock = await findLicenceStock(db, title.id, now());
  if (!stock) throw notHeld();
  if (stock.free > 0) throw conflict('licence_free', 'A copy is free, so you can borrow it now.');
  if (reservations.filter(({ pickupLibraryId }) => !pickupLibraryId).length >= MAX_E_HOLDS) {
    throw conflict('reservation_limit', `You have reached the limit of ${MAX_E_HOLDS} holds. Cancel one to hold this.`);
  }
}

async function checkPrint({ db }: Region, { title, reservations }: Standing, pickup: string | null): Promise<void> {
  if (!(await hasCopies(db, title.id))) throw notHeld();
  if (!pickup || !(await findPlace(db, pickup))) {
    const message = 'Choose a library to pick it up from.';
    throw invalid(message, { fields: { pickupLibraryId: message } });
  }
  if (reservations.filter(({ pickupLibraryId }) => pickupLibraryId).length >= MAX_PRINT_RESERVATIONS) {
    throw conflict(
      'reservation_limit',
      `You have reached the limit of ${MAX_PRINT_RESERVATIONS} reservations. Cancel one to reserve this.`,
    );
  }
}

export function reserve(outer: Region, memberId: string, draft: ReservationDraft): Promise<Reservation> {
  return inTransaction(outer, async (region) => {
    const standing = await takeStanding(region, memberId, draft.titleId);
    refuseSecondLoan(standing);
    if (standing.reservation) throw conflict('already_reserved', 'You are already in the queue for this title.');
    const print = standing.title.format === 'print';
    const pickupLibraryId = print ? (draft.pickupLibraryId ?? standing.member.homeLibraryId) : null;
    await (print ? checkPrint(region, standing, pickupLibraryId) : checkHold(region, standing));
    const values = { memberId, titleId: draft.titleId, pickupLibraryId, createdAt: region.now() };
    return readReservation(region, await insertReservation(region.db, { ...values, state: 'waiting' }));
  });
}

/** Cancelling twice changes nothing, so a call whose answer was lost can be repeated. */
export function cancelReservation(outer: Region, memberId: string, id: string): Promise<Reservation> {
  return inTransaction(outer, async (region) => {
    await lockMember(region.db, memberId);
    const found = await findReservation(region.db, id);
    if (found?.memberId !== memberId) throw notFound('That reservation');
    await settleTitle(region, found.titleId);
    const reservation = (await findReservation(region.db, id))!;
    if (reservation.state === 'fulfilled' || reservation.state === 'lapsed') {
      throw conflict('reservation_ended', 'That reservation has already ended.');
    }
    if (reservation.state !== 'cancelled') {
      await endReservation(region, reservation, 'cancelled');
      await settleTitle(region, found.titleId);
    }
    return readReservation(region, id);
  });
}

/** The member's open reservations, followed by those that ended after `endedSince`. */
export async function ownReservations(
  region: Region,
  memberId: string,
  endedSince = new Date(region.now().getTime() - ENDED_SHOWN_DAYS * DAY_MS),
): Promise<Reservation[]> {
  await catchUpMember(region, memberId);
  return (await listReservations(region.db, memberId, endedSince)).map(toReservation);
}
