import { type Environment, getEntryPoint, type ServerConfig } from '@riffcue/server';
import { execaNode } from 'execa';

import { findFreePort } from './free-port';
import { waitUntil } from './wait-until';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry as a child process that shares config's database, storage and relay. */
export async function startServerProcess(
  config: Pick<ServerConfig, 'databaseUrl' | 'storageUrl' | 'signingSecret'> &
    Partial<Pick<ServerConfig, 'relayUrl'>>,
  environment: Environment & { SERVER_ROLES: string },
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { path, execArgv } = getEntryPoint('main');
  const child = execaNode(path, {
    nodeOptions: execArgv,
    stdio: ['ignore', 'ignore', 'inherit'],
    ipc: false,
    reject: false,
    env: {
      DATABASE_URL: config.databaseUrl,
      STORAGE_URL: config.storageUrl,
      SIGNING_SECRET: config.signingSecret,
      RELAY_URL: config.relayUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      ...environment,
    },
  });
  await waitUntil(`${url} is ready`, async () => {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return (await fetch(`${url}/health`).catch(() => null))?.ok;
  });

  return {
    url,
    processId: Number(child.pid),
    /** Resolves once the process has exited. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await child;
    },
  };
}
