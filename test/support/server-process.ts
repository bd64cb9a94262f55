import { type Environment, getEntryPoint, type ServerConfig } from '@riffcue/server';
import { execaNode } from 'execa';

import { findFreePort } from './free-port';
import { waitUntil } from './wait-until';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

type SharedConfig = Pick<ServerConfig, 'databaseUrl' | 'storageUrl' | 'signingSecret'> &
  Partial<Pick<ServerConfig, 'relayUrl'>>;

function buildEnvironment(config: SharedConfig, publicUrl: string) {
  return {
    DATABASE_URL: config.databaseUrl,
    STORAGE_URL: config.storageUrl,
    SIGNING_SECRET: config.signingSecret,
    RELAY_URL: config.relayUrl,
    PUBLIC_URL: publicUrl,
  };
}

/** Runs an entry point with config's settings until it exits. Rejects for a non-zero exit code. */
export function runEntryPoint(
  name: 'main' | 'operator',
  config: ServerConfig,
  commandArguments: string[] = [],
) {
  const { path, execArgv } = getEntryPoint(name);
  const env = buildEnvironment(config, config.publicUrl);
  return execaNode(path, commandArguments, { nodeOptions: execArgv, env });
}

/** Runs the production entry as a child process that shares config's database, storage and relay. */
export async function startServerProcess(
  config: SharedConfig,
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
      ...buildEnvironment(config, url),
      HOST: '127.0.0.1',
      PORT: String(port),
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
