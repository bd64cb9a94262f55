export interface CrashReporter {
  /** Attaches userId to later reports. null detaches it. */
  setUserId(userId: string | null): void;
  /** Reports an error that an error boundary caught. Uncaught errors need no call. */
  reportError(error: unknown, componentStack: string | null | undefined): void;
}
