import type { BackgroundScheduler } from '@/services/background-scheduler';

const INTERVAL_MS = 60_000;

export function createBrowserBackgroundScheduler(): BackgroundScheduler {
  let isTaskEnabled = false;
  return {
    defineTask(runTask) {
      setInterval(() => isTaskEnabled && runTask(), INTERVAL_MS);
    },
    async setTaskEnabled(isEnabled) {
      isTaskEnabled = isEnabled;
    },
  };
}
