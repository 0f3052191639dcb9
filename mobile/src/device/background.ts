import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'shelf-upkeep';
const LEAST_MINUTES = 15;

/** Has the system run `chore` now and then while the app is closed. Call it while the bundle loads, not from a screen. */
export function repeatInBackground(chore: () => Promise<void>): void {
  defineTask(TASK, () =>
    chore().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // A phone may refuse. Loans still end at launch and on coming to the foreground.
  registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES }).catch(Boolean);
}
