import { keepQueriesCurrent } from './api/queries';
import { restoreSession } from './stores/session';
import { keepFollowingLoans } from './stores/shelfLoans';
import { openShelf } from './stores/shelfUpkeep';

/** What must be done before the first screen. It waits for no network, so the app starts offline. */
export async function launch(): Promise<void> {
  keepQueriesCurrent();
  await restoreSession();
  await openShelf();
  keepFollowingLoans(() => {});
}
