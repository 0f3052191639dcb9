import { conflict, notFound, Refusal } from '@library/domain/errors';
import { listCurrentLoans, type LoanDetails } from '../../repositories/lending/loans';
import { lockMember, type LockedMember, type LockedTitle } from '../../repositories/lending/locks';
import { listOpenReservations, type ReservationRow } from '../../repositories/lending/reservations';
import type { Region } from '../region';
import { settleTitle } from './settle';

/** What a member has, at the moment they ask for a title. */
export interface Standing {
  member: LockedMember;
  title: LockedTitle;
  loans: LoanDetails[];
  reservations: ReservationRow[];
  /** Their open reservation of this title. */
  reservation: ReservationRow | undefined;
}

/** Locks the member and then the title, and refuses a member who may not borrow or reserve. */
export async function takeStanding(region: Region, memberId: string, titleId: string): Promise<Standing> {
  const { db, now } = region;
  const member = await lockMember(db, memberId);
  if (!member) throw notFound('That member');
  if (member.status === 'suspended') {
    throw new Refusal('forbidden', 'suspended', 'This membership is suspended, so it cannot borrow or reserve.');
  }
  const title = await settleTitle(region, titleId);
  if (title.withdrawn) throw notFound('That title');
  const loans = await listCurrentLoans(db, memberId, now());
  // One of another title may be past its time with nobody having recorded the lapse yet.
  const reservations = (await listOpenReservations(db, memberId)).filter(
    (each) => each.titleId === titleId || each.state === 'waiting' || each.readyUntil! > now(),
  );
  return { member, title, loans, reservations, reservation: reservations.find((each) => each.titleId === titleId) };
}

export function refuseSecondLoan({ loans, title }: Standing, message = 'You have already borrowed this title.'): void {
  if (loans.some(({ titleId }) => titleId === title.id)) throw conflict('already_borrowed', message);
}

export const notHeld = (): Refusal => conflict('not_held', 'The libraries do not hold this title.');
