import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'catch-up';
/** The least that either system allows. Both wait longer when they see fit. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this work alone, with no screen. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export async function allowBackgroundWork(allowed: boolean): Promise<void> {
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  if (allowed) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}
