/** Runs one task periodically, also while the app is not in the foreground. */
export interface BackgroundScheduler {
  /** Call before the first render: a background launch mounts no component. */
  defineTask(runTask: () => Promise<void>): void;
  setTaskEnabled(isEnabled: boolean): Promise<void>;
}
