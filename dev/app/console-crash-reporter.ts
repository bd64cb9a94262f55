import type { CrashReporter } from '@/services/crash-reporter';

export function createConsoleCrashReporter(): CrashReporter {
  let currentUserId: string | null = null;
  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    reportError(error, componentStack) {
      console.error(`Crash report (userId ${currentUserId})`, error, componentStack);
    },
  };
}
