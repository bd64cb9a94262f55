import { setTimeout as sleep } from 'node:timers/promises';

const MIN_POLL_INTERVAL_MS = 25;
/** A long wait polls less often, so that it takes little CPU time from the work that it waits for. */
const POLL_INTERVAL_SHARE = 0.01;

/** Polls getValue and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 60_000,
) {
  const startTimeMs = Date.now();
  while (Date.now() - startTimeMs < timeoutMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(Math.max(MIN_POLL_INTERVAL_MS, POLL_INTERVAL_SHARE * (Date.now() - startTimeMs)));
  }
  throw new Error(`timeoutMs (${timeoutMs}) elapsed while waiting until ${description}`);
}
