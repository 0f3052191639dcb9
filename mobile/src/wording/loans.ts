import { DAY_MS } from '@library/domain/limits';
import type { Loan } from '@library/domain/schemas/loan';
import type { Reservation } from '@library/domain/schemas/reservation';
import dayjs from 'dayjs';
import type { Tone } from '../theme';
import { timeLeft } from './durations';

const SOON_DAYS = 3;

export interface Status {
  label: string;
  tone: Tone;
}

/** "Wed 20 Jan 2027". A plain date is spelled as it stands, and an instant by the phone's calendar. */
export const spellDay = (date: string): string => dayjs(date).format('ddd D MMM YYYY');

/** "Fri 8 Jan, 14:05". */
export const spellMoment = (instant: string): string => dayjs(instant).format('ddd D MMM, HH:mm');

const urgency = (days: number): Tone => (days <= SOON_DAYS ? 'caution' : 'good');

export function loanStatus({ state, kind, dueAt, returnedAt }: Loan, now: number): Status {
  if (returnedAt) return { label: returnedAt > dueAt ? 'Returned late' : 'Returned', tone: 'plain' };
  const left = Date.parse(dueAt) - now;
  if (kind === 'eresource') {
    const ended = state === 'expired' || left <= 0;
    return ended
      ? { label: 'Expired', tone: 'plain' }
      : { label: timeLeft(left), tone: urgency(Math.round(left / DAY_MS)) };
  }
  // Print is due at the end of the library's day, so the whole days before that instant are the library's days.
  const days = Math.floor(left / DAY_MS);
  if (state === 'overdue' || days < 0) return { label: 'Overdue', tone: 'bad' };
  return { label: `Due ${['today', 'tomorrow'][days] ?? `in ${days} days`}`, tone: urgency(days) };
}

export function loanDetail({ state, dueDate, returnedAt, libraryName }: Loan): string {
  const when = returnedAt
    ? `Returned ${spellDay(returnedAt)}`
    : `${state === 'expired' ? 'Ended' : 'Due'} ${spellDay(dueDate)}`;
  return libraryName ? `${when} · ${libraryName}` : when;
}

const RESERVATION_STATUSES: Record<Reservation['state'], Status> = {
  waiting: { label: 'Waiting', tone: 'accent' },
  ready: { label: 'Ready', tone: 'good' },
  fulfilled: { label: 'Fulfilled', tone: 'plain' },
  cancelled: { label: 'Cancelled', tone: 'plain' },
  lapsed: { label: 'Lapsed', tone: 'plain' },
};

export const reservationStatus = ({ state }: Reservation): Status => RESERVATION_STATUSES[state];

export function reservationDetail(reservation: Reservation): string {
  const { state, position, inTransit, readyUntil, createdAt, pickupLibraryName: pickup } = reservation;
  if (state === 'ready') return `${pickup ? `Pick it up at ${pickup}\n` : 'Borrow it '}by ${spellMoment(readyUntil!)}`;
  if (state === 'lapsed') return `Not ${pickup ? 'picked up' : 'borrowed'} by ${spellMoment(readyUntil!)}`;
  if (state !== 'waiting') return `Placed ${spellDay(createdAt)}`;
  const place = `Position ${position} in the queue`;
  return pickup ? `${place}\n${inTransit ? 'On its way to' : 'Pickup at'} ${pickup}` : place;
}

/** At most the last four characters, and never more than half. */
export function maskedNumber(memberNo: string): string {
  const hidden = memberNo.length - Math.min(4, Math.floor(memberNo.length / 2));
  return '•'.repeat(Math.min(hidden, 8)) + memberNo.slice(hidden);
}
