import { keepQueriesCurrent } from './api/queries';
import { repeatInBackground } from './device/background';
import { reportCrashes } from './device/crashReports';
import { prepareOfflineStart } from './device/offlineStart';
import { forgetRemindersOnLeaving, remindersScheduled } from './stores/reminders';
import { restoreSession } from './stores/session';
import { expireLoans } from './stores/shelf';
import { refreshLoans, settleFiles } from './stores/shelfDownloads';
import { keepFollowingLoans } from './stores/shelfLoans';
import { openShelf } from './stores/shelfUpkeep';

async function restore(): Promise<void> {
  await restoreSession();
  await openShelf();
  forgetRemindersOnLeaving();
  keepFollowingLoans();
}

/** Ended loans go first, since the system may allow too little time for the server to answer. */
async function tidyUp(): Promise<void> {
  expireLoans();
  await settleFiles();
  await refreshLoans();
  await Promise.all([settleFiles(), remindersScheduled()]);
}

/** What must be done before the first screen. It waits for no network, so the app starts offline. */
export function launch(): Promise<void> {
  reportCrashes();
  keepQueriesCurrent();
  prepareOfflineStart();
  const restored = restore();
  repeatInBackground(() => restored.then(tidyUp));
  return restored;
}
