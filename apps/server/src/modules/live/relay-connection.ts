import { isIPv6 } from 'node:net';
import { urlToHttpOptions } from 'node:url';

import {
  createRelayClient,
  type RelayClient,
  startRelay,
  type SupervisedRelay,
} from '@riffcue/live-relay';

import type { ServerConfig } from '../../infra/config';
import type { ServerContext } from '../../infra/context';
import { getEntryPoint } from '../../infra/entry-points';
import { StartupError } from '../../infra/startup-error';

const LOOPBACK_ORIGIN = 'http://127.0.0.1';
const DEFAULT_HTTP_PORT = 80;

export interface RelayConnection {
  client: RelayClient;
  /** Present when this process supervises the relay. */
  stop?(): Promise<void>;
}

/** Media bypasses a reverse proxy, so a public relay listens beyond a loopback HOST. */
function getUdpBindAddress({ host, livePublicIp }: ServerConfig): string {
  if (!livePublicIp) return host;
  return isIPv6(livePublicIp) ? '::' : '0.0.0.0';
}

async function startOwnRelay({ config, logger }: ServerContext): Promise<SupervisedRelay> {
  const { hostname, port } = urlToHttpOptions(new URL(config.relayUrl ?? `${LOOPBACK_ORIGIN}:0`));
  const options = {
    controlHost: String(hostname),
    controlPort: Number(port ?? DEFAULT_HTTP_PORT),
    bindAddress: getUdpBindAddress(config),
    udpPort: config.liveUdpPort,
    publicIp: config.livePublicIp,
    secret: config.signingSecret,
  };
  const logFailure = (error: unknown): void => logger.error({ error }, 'Restarting the relay');
  return startRelay(getEntryPoint('relay'), options, logFailure).catch((error: Error) => {
    throw new StartupError(
      `The live ${error.message}\nSet LIVE_UDP_PORT, and RELAY_URL if it is set, to a free port of this machine.`,
    );
  });
}

/** Starts the relay for the `relay` role. Returns undefined when there is no relay to reach. */
export async function openRelayConnection(
  context: ServerContext,
): Promise<RelayConnection | undefined> {
  const { roles, relayUrl, signingSecret } = context.config;
  const relay = roles.includes('relay') ? await startOwnRelay(context) : undefined;
  const url = relayUrl ?? (relay && `${LOOPBACK_ORIGIN}:${relay.controlPort}`);
  return url ? { client: createRelayClient(url, signingSecret), stop: relay?.stop } : undefined;
}
