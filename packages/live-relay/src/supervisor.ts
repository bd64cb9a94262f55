import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type { UdpOptions } from './transport/udp-port';

const MIN_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 5000;

/** A script that imports `@riffcue/live-relay/process`, and the Node.js flags that it needs. */
interface RelayEntryPoint {
  path: string;
  execArgv: string[];
}

export interface RelayOptions extends UdpOptions {
  controlHost: string;
  /** 0 selects a free port. */
  controlPort: number;
  secret: string;
  maxViewerCount?: number;
}

type RelayPorts = Pick<RelayOptions, 'controlPort' | 'udpPort'>;
export type StartupReport = { ports: RelayPorts } | { error: string };

/** The ports stay the same across restarts. */
export interface SupervisedRelay extends RelayPorts {
  getProcessId(): number | undefined;
  stop(): Promise<void>;
}

function waitForStartup(child: ChildProcess, options: RelayOptions): Promise<RelayPorts> {
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.once('exit', (code, signal) => reject(new Error(`relay exited with ${signal ?? code}`)));
    child.once('message', (report: StartupReport) => {
      if ('ports' in report) return resolve(report.ports);
      child.kill('SIGKILL');
      reject(new Error(`relay failed to start: ${report.error}`));
    });
    child.send(options);
  });
}

/** Runs the relay in a child process, and restarts it with backoff whenever it exits. */
export async function startRelay(
  entryPoint: RelayEntryPoint,
  options: RelayOptions,
  onFailure: (error: unknown) => void,
): Promise<SupervisedRelay> {
  const forkRelayProcess = (): ChildProcess =>
    fork(entryPoint.path, { execArgv: entryPoint.execArgv });
  let child = forkRelayProcess();
  const ports = await waitForStartup(child, options);
  let isStopped = false;

  async function restartUntilRunning(): Promise<void> {
    for (let attemptIndex = 0; ; attemptIndex++) {
      const delayMs = Math.min(MAX_RESTART_DELAY_MS, MIN_RESTART_DELAY_MS * 2 ** attemptIndex);
      await delay(delayMs);
      if (isStopped) return;
      child = forkRelayProcess();
      try {
        await waitForStartup(child, { ...options, ...ports });
        child.once('exit', handleExit);
        return;
      } catch (error) {
        if (!isStopped) onFailure(error);
      }
    }
  }

  function handleExit(code: number | null, signal: string | null): void {
    if (isStopped) return;
    onFailure(new Error(`relay exited with ${signal ?? code}`));
    void restartUntilRunning();
  }

  child.once('exit', handleExit);
  return {
    ...ports,
    getProcessId: () => child.pid,
    async stop() {
      isStopped = true;
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}
