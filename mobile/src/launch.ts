import { keepQueriesCurrent } from './api/queries';
import { restoreSession } from './stores/session';

/** What must be done before the first screen. It uses no network, so the app starts offline. */
export async function launch(): Promise<void> {
  keepQueriesCurrent();
  await restoreSession();
}
