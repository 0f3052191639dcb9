import type { Loan } from '@library/domain/schemas/loan';
import type { TitleBrief } from '@library/domain/schemas/title';

export type LoanFile = NonNullable<Loan['file']>;
export type FileLoan = Loan & { file: LoanFile };

/** An e-loan on this device. The reading place and bookmarks outlive it, so they are kept apart, by member and title. */
export interface ShelfItem {
  loanId: string;
  memberId: string;
  titleId: string;
  title: TitleBrief;
  expiresAt: string;
  /** The file that the server last said it has. */
  file: LoanFile;
  /** The whole copy that is on this device, relative to the shelf's folder. */
  localPath: string | null;
  /** `offered`: borrowed elsewhere, or cleared from this device, and not asked for since. */
  downloadState: 'offered' | 'queued' | 'downloading' | 'ready' | 'failed';
  /** Why the last download failed. */
  problem?: string;
}

export type ReadyShelfItem = ShelfItem & { localPath: string };

export const hasFile = (loan: Loan): loan is FileLoan => loan.file !== null;
export const isReadable = (item: ShelfItem): item is ReadyShelfItem => item.localPath !== null;
export const isUnderway = ({ downloadState }: ShelfItem): boolean =>
  downloadState === 'queued' || downloadState === 'downloading';
export const hasExpired = ({ expiresAt }: ShelfItem, now: number): boolean => Date.parse(expiresAt) <= now;

/** Where the server's present file belongs. A replaced file gets a new place, so the old one is usable until it lands. */
export const wantedPath = ({ loanId, file }: ShelfItem): string => `${loanId}-${file.md5}`;
export const isOutdated = (item: ShelfItem): boolean => isReadable(item) && item.localPath !== wantedPath(item);

/** The item for a loan, keeping what is known of its download. */
export function itemFor({ id, memberId, titleId, title, dueAt, file }: FileLoan, known?: ShelfItem): ShelfItem {
  const download = known ?? { localPath: null, downloadState: 'offered' };
  return { ...download, loanId: id, memberId, titleId, title, expiresAt: dueAt, file };
}

export const withoutCopy = ({ problem, ...item }: ShelfItem): ShelfItem => ({
  ...item,
  localPath: null,
  downloadState: 'offered',
});

/** An earlier copy stays readable when a newer one cannot be had. */
export const afterFailure = (item: ShelfItem, problem: string): ShelfItem => ({
  ...item,
  downloadState: isReadable(item) ? 'ready' : 'failed',
  problem,
});

/**
 * The shelf after the server has listed the member's loans. The list cannot know of the loans in `changedSince`,
 * which were borrowed or returned here after it was asked for, so those stay as they are.
 */
export function followLoans(items: ShelfItem[], loans: Loan[], changedSince: ReadonlySet<string>): ShelfItem[] {
  const listed = loans.filter(hasFile).filter(({ id }) => !changedSince.has(id));
  const known = (loan: Loan): ShelfItem | undefined => items.find(({ loanId }) => loanId === loan.id);
  return [
    ...items.filter(({ loanId }) => changedSince.has(loanId)),
    ...listed.map((loan) => itemFor(loan, known(loan))),
  ];
}

/** At launch: downloads that the app's end cut short have failed, and a copy that the system removed is offered again. */
export function afterRestart(items: ShelfItem[], savedPaths: string[] | undefined): ShelfItem[] {
  return items
    .map((item) => (isReadable(item) && savedPaths?.includes(item.localPath) === false ? withoutCopy(item) : item))
    .map((item) => (isUnderway(item) ? afterFailure(item, 'The download was interrupted.') : item));
}

/** The time that loans end by. It follows the phone's clock forwards, but never backwards. */
export interface LoanClock {
  latest: number;
  /** Added to the phone's clock. */
  correction: number;
}

export function readClock({ latest, correction }: LoanClock, phoneNow: number): LoanClock {
  const now = Math.max(latest, phoneNow + correction);
  return { latest: now, correction: now - phoneNow };
}
