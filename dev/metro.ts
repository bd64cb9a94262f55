import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { getErrorCode, StartupError } from '@riffcue/server';
import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from './expo-environment';

const POLL_INTERVAL_MS = 250;

interface MetroOptions {
  port: number;
  apiUrl: string;
  isLan: boolean;
}

interface RunningMetro {
  url: string;
  /** Resolves once the browser bundle is built, so that the preview opens without delay. */
  waitForBundle(): Promise<void>;
  stop(): Promise<void>;
}

export async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, 'localhost');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${port} is in use. Stop the program that uses it, or set METRO_PORT to a free port.`,
    );
  }
  await once(server.close(), 'close');
}

export function startMetro({ port, apiUrl, isLan }: MetroOptions): RunningMetro {
  const url = `http://localhost:${port}`;
  const subprocess = execa(
    'expo',
    ['start', '--dev-client', '--port', String(port), isLan ? '--lan' : '--localhost'],
    {
      cwd: import.meta.dirname,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false,
    },
  );

  async function fetchPage(): Promise<string> {
    while (subprocess.exitCode === null) {
      const response = await fetch(url).catch(() => null);
      if (response?.ok) return response.text();
      await sleep(POLL_INTERVAL_MS);
    }
    throw new StartupError(`Metro exited with code ${subprocess.exitCode}. Its output is above.`);
  }

  return {
    url,
    async waitForBundle() {
      const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchPage()) ?? [];
      const response = await fetch(url + bundlePath);
      await response.arrayBuffer();
      if (!response.ok)
        console.error('The app does not bundle. Fix the error above, then open the preview.');
    },
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
