import { fileURLToPath } from 'node:url';

import { createRelayClient, type RelayClient } from '../control/relay-client';
import { type RelayOptions, startRelay, type SupervisedRelay } from '../supervisor';

export interface TestRelay extends SupervisedRelay {
  url: string;
  client: RelayClient;
  /** What the supervisor has reported. */
  failures: unknown[];
}

/** Starts a supervised relay from source on free loopback ports. */
export async function startTestRelay(
  secret: string,
  overrides?: Partial<RelayOptions>,
): Promise<TestRelay> {
  const failures: unknown[] = [];
  const path = fileURLToPath(new URL('../relay-process.ts', import.meta.url));
  const host = '127.0.0.1';
  const relay = await startRelay(
    { path, execArgv: ['--import', 'tsx'] },
    { controlHost: host, controlPort: 0, bindAddress: host, udpPort: 0, secret, ...overrides },
    (error) => failures.push(error),
  );
  const url = `http://${host}:${relay.controlPort}`;
  return { ...relay, url, client: createRelayClient(url, secret), failures };
}
