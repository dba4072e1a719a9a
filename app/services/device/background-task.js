import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'send-outbox';
// The shortest interval that Android's WorkManager allows. iOS treats it as a hint.
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Lets the system send queued reports while the app is closed. Call it in the entry's global
 * scope: the system starts the task without mounting any view. Resolves to whether the task is
 * scheduled; without it, reports are sent only while the app is open.
 */
export async function registerBackgroundSending({ outbox }) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await outbox.sendForCurrentUser();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  try {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return false;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
    return true;
  } catch {
    return false;
  }
}
