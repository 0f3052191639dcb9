import type { Loan } from '@library/domain/schemas/loan';
import { create } from 'zustand';
import { authorization, onServer } from '../api/http';
import { currentLoansQuery } from '../api/loans';
import { queries } from '../api/queries';
import { deleteBooksExcept, freeSpace, saveBook, saveCover, spaceNeeded } from '../device/bookFiles';
import { StorageFailure } from '../device/bookFileTypes';
import { byteSize } from '../wording/sizes';
import { useSession } from './session';
import { changedHere, changeItem, changeShelf, running, shelfItem, shelfItems } from './shelf';
import { afterFailure, hasFile, isUnderway, itemFor, wantedPath, withoutCopy, type ShelfItem } from './shelfRules';

/** Two, so that a long audiobook does not keep an e-book waiting. */
const MOST_AT_ONCE = 2;
const MOST_SILENT_SECONDS = 15;

/** How much of each running download has arrived, in whole percent, by loan. */
export const useDownloadProgress = create<Record<string, number>>(() => ({}));

async function requireSpace({ file }: ShelfItem): Promise<void> {
  const [needed, free] = [spaceNeeded(file), await freeSpace()];
  if (needed > free)
    throw new StorageFailure(`Not enough storage: this needs ${byteSize(needed)}, and ${byteSize(free)} is free.`);
}

async function transfer(item: ShelfItem, stop: AbortController): Promise<void> {
  const { loanId, titleId, title, file } = item;
  const localPath = wantedPath(item);
  let silentSeconds = 0;
  let arrived = false;
  // Counted in ticks, which pause with the app, so that time spent in the background is not taken for silence.
  const watchdog = setInterval(() => !arrived && ++silentSeconds > MOST_SILENT_SECONDS && stop.abort(), 1000);
  try {
    await saveBook({
      localPath,
      url: onServer(`/eresources/${titleId}/file`),
      headers: { Authorization: authorization() ?? '' },
      expected: file,
      signal: stop.signal,
      onProgress: (bytes) => {
        [silentSeconds, arrived] = [0, bytes >= file.size];
        const percent = Math.min(100, Math.floor((100 * bytes) / file.size));
        if (percent !== useDownloadProgress.getState()[loanId]) useDownloadProgress.setState({ [loanId]: percent });
      },
    });
    [silentSeconds, arrived] = [0, false];
    // Without its picture a book gets a drawn cover.
    if (title.coverUrl) await saveCover(localPath, onServer(title.coverUrl), stop.signal).catch(Boolean);
  } finally {
    clearInterval(watchdog);
  }
}

/** Asks the server for the member's loans now. A guest has none. */
export async function refreshLoans(): Promise<Loan[]> {
  const { token, member } = useSession.getState();
  return token && member ? queries.fetchQuery({ ...currentLoansQuery(member.id), staleTime: 0 }) : [];
}

/**
 * The platforms' download errors say little, so the server is asked for the loans. That shows up a lost connection
 * or session, and lets the shelf learn that the loan has ended or its file was replaced.
 */
async function explain(item: ShelfItem, error: unknown): Promise<string> {
  try {
    await refreshLoans();
    await requireSpace(item);
    return error instanceof StorageFailure ? error.message : 'The download did not finish.';
  } catch (cause) {
    return (cause as Error).message;
  }
}

async function download(item: ShelfItem): Promise<void> {
  const { loanId } = item;
  const job = { localPath: wantedPath(item), stop: new AbortController() };
  const isStillWanted = (): boolean => shelfItem(loanId)?.downloadState === 'downloading';
  running.set(loanId, job);
  useDownloadProgress.setState({ [loanId]: 0 });
  changeItem(loanId, (queued) => ({ ...queued, downloadState: 'downloading' }));
  let outcome = (now: ShelfItem): ShelfItem => ({ ...now, downloadState: 'ready', localPath: job.localPath });
  try {
    await requireSpace(item);
    await transfer(item, job.stop);
  } catch (error) {
    const problem = isStillWanted() ? await explain(item, error) : '';
    const wasReplaced = (now: ShelfItem): boolean => wantedPath(now) !== job.localPath;
    outcome = (now) => (wasReplaced(now) ? { ...now, downloadState: 'queued' } : afterFailure(now, problem));
  }
  running.delete(loanId);
  changeItem(loanId, (now) => (isStillWanted() ? outcome(now) : now));
}

function isInUse(path: string): boolean {
  return (
    shelfItems().some((item) => item.localPath === path || (isUnderway(item) && wantedPath(item) === path)) ||
    [...running.values()].some(({ localPath }) => localPath === path)
  );
}

/** Makes the device agree with the shelf: stops and starts downloads, and deletes the files that no item has. */
export async function settleFiles(): Promise<void> {
  for (const [loanId, { stop }] of running) if (shelfItem(loanId)?.downloadState !== 'downloading') stop.abort();
  const next = shelfItems().find(({ loanId, downloadState }) => downloadState === 'queued' && !running.has(loanId));
  if (next && running.size < MOST_AT_ONCE) void download(next);
  await deleteBooksExcept(isInUse);
}

/** Asks for an item's file, unless it is here or on its way. */
export function startDownload(loanId: string): void {
  const item = shelfItem(loanId);
  if (!item || isUnderway(item) || item.localPath === wantedPath(item)) return;
  changeItem(loanId, ({ problem, ...rest }) => ({ ...rest, downloadState: 'queued' }));
}

/** Puts an e-loan on the shelf and downloads it. */
export function downloadLoan(loan: Loan): void {
  if (!hasFile(loan)) return;
  changedHere.add(loan.id);
  changeShelf((items) => [
    itemFor(loan, shelfItem(loan.id)),
    ...items.filter(({ titleId }) => titleId !== loan.titleId),
  ]);
  startDownload(loan.id);
}

export function cancelDownload(loanId: string): void {
  changeItem(loanId, (item) => ({ ...item, downloadState: item.localPath ? 'ready' : 'offered' }));
}

/** Deletes every downloaded file. The loans stay on the shelf, to be downloaded again. */
export const clearDownloads = (): void => changeShelf((items) => items.map(withoutCopy));
