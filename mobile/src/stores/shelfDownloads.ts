import type { Loan } from '@library/domain/schemas/loan';
import { create } from 'zustand';
import { authorization, getJson, onServer } from '../api/http';
import { deleteBooksExcept, freeSpace, saveBook, saveCover, spaceNeeded } from '../device/bookFiles';
import { StorageFailure } from '../device/bookFileTypes';
import { byteSize } from '../wording/counts';
import { changedHere, changeItem, changeShelf, shelfItem, shelfItems } from './shelf';
import { afterFailure, hasFile, isUnderway, itemFor, wantedPath, withoutCopy, type ShelfItem } from './shelfRules';

/** Two, so that a long audiobook does not keep an e-book waiting. */
const MOST_AT_ONCE = 2;
const MOST_SILENT_SECONDS = 15;

/** How much of each running download has arrived, in whole percent, by loan. */
export const useDownloadProgress = create<Record<string, number>>(() => ({}));

const running = new Map<string, { localPath: string; stop: AbortController }>();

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

/** The platforms' download errors say little, so the server is asked: it tells of no connection or an ended session. */
async function explain(item: ShelfItem, error: unknown): Promise<string> {
  try {
    await getJson('/me/loans');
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

/** Makes the device agree with the shelf: stops and starts downloads, and deletes the files that no item has. */
export async function settleFiles(): Promise<void> {
  for (const [loanId, { stop }] of running) if (shelfItem(loanId)?.downloadState !== 'downloading') stop.abort();
  const next = shelfItems().find(({ loanId, downloadState }) => downloadState === 'queued' && !running.has(loanId));
  if (next && running.size < MOST_AT_ONCE) void download(next);
  await deleteBooksExcept((path) => [...shelfItems(), ...running.values()].some(({ localPath }) => localPath === path));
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
