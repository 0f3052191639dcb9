import { DAY_MS, E_LOAN_DAYS } from './limits';

export interface LicenceQueue {
  licences: number;
  /** When each running loan ends, in milliseconds since 1970. */
  loanEnds: number[];
  /** Holds with a licence set aside. */
  ready: number;
  /** Waiting members who would be served first. */
  ahead: number;
}

/**
 * Days until a hold placed now turns ready, if everyone before it borrows at once and keeps the book its full term.
 * Null when a licence is free, or there is none to wait for.
 */
export function estimateWaitDays({ licences, loanEnds, ready, ahead }: LicenceQueue, now: number): number | null {
  if (!licences || loanEnds.length + ready + ahead < licences) return null;
  const term = E_LOAN_DAYS * DAY_MS;
  const inUse = [...loanEnds.map((end) => end - now), ...Array<number>(ready).fill(term)].sort((a, b) => a - b);
  // Where licences were cut below the number in use, the first to come back are not lent again.
  const freeIn = [...Array<number>(Math.max(0, licences - inUse.length)).fill(0), ...inUse.slice(-licences)];
  return Math.ceil((freeIn[ahead % licences]! + Math.floor(ahead / licences) * term) / DAY_MS);
}
