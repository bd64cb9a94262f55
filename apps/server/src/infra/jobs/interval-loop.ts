import { setTimeout as sleep } from 'node:timers/promises';

/** Calls callback at once and intervalMs after each call ends. Resolves once signal aborts. */
export async function runIntervalLoop(
  intervalMs: number,
  signal: AbortSignal,
  callback: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    await callback();
    await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}
