import { MINUTE_MS } from '@library/domain/limits';
import type { Loan } from '@library/domain/schemas/loan';
import { QueryObserver } from '@tanstack/react-query';
import { http } from '../api/http';
import { currentLoansQuery } from '../api/loans';
import { queries } from '../api/queries';
import { remindOf } from './reminders';
import { useSession } from './session';
import { changedHere, changeShelf, correctClock, expireLoans, loanTime, useShelf } from './shelf';
import { downloadLoan, refreshLoans } from './shelfDownloads';
import { followLoans, hasExpired } from './shelfRules';

/** How far the server's clock was ahead of the phone's when it last listed the loans. */
let serverLead = 0;

function noteServerTime(date: unknown): void {
  const lead = Date.parse(String(date)) - Date.now();
  serverLead = Math.abs(lead) > MINUTE_MS ? lead : 0;
}

/** Loans end by the later of the two clocks, unless `fetchBorrowed` has found the phone's to be wrong. */
function follow(loans: Loan[]): void {
  expireLoans();
  correctClock(useShelf.getState().clock.correction < 0 ? serverLead : Math.max(0, serverLead));
  changeShelf((items) => followLoans(items, loans, changedHere).filter((item) => !hasExpired(item, loanTime())));
}

function watchLoans(memberId: string): () => void {
  const observer = new QueryObserver(queries, { ...currentLoansQuery(memberId), staleTime: 0 });
  const stopFollowing = queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query !== observer.getCurrentQuery()) return;
    const { action } = event;
    if (action.type === 'fetch') changedHere.clear();
    if (action.type !== 'success') return;
    if (!action.manual) follow(action.data as Loan[]);
    remindOf(action.data as Loan[]);
  });
  const stopObserving = observer.subscribe(() => {});
  return () => [stopFollowing, stopObserving].forEach((stop) => stop());
}

/** While a member is signed in, the shelf and the reminders follow each list of their loans, whoever asked for it. */
export function keepFollowingLoans(): void {
  http.interceptors.response.use((response) => {
    if (response.config.url === '/me/loans') noteServerTime(response.headers.date);
    return response;
  });
  let stop: (() => void) | undefined;
  const restart = (): void => {
    const { token, member } = useSession.getState();
    stop?.();
    stop = token && member ? watchLoans(member.id) : undefined;
  };
  useSession.subscribe(({ token }, before) => token !== before.token && restart());
  restart();
}

/** Downloads a title that is not on the shelf, if the server says that the member has it on loan. */
export async function fetchBorrowed(titleId: string): Promise<void> {
  const loan = (await refreshLoans()).find((candidate) => candidate.titleId === titleId && candidate.file);
  if (!loan) return;
  if (Date.parse(loan.dueAt) <= loanTime()) correctClock(serverLead);
  downloadLoan(loan);
}
