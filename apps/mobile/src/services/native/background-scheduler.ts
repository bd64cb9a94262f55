import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '../background-scheduler';

const TASK_NAME = 'resume-uploads';
/** The shortest interval that Android's WorkManager accepts. */
const INTERVAL_MINUTES = 15;

export function createNativeBackgroundScheduler(): BackgroundScheduler {
  return {
    defineTask: (runTask) =>
      defineTask(TASK_NAME, () =>
        runTask().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      ),
    setTaskEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
