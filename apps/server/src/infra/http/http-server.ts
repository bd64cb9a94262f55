import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import type { ServerConfig } from '../config';
import { getErrorCode } from '../error-code';
import { StartupError } from '../startup-error';

/** Longer than a load balancer's usual 60 s, so that it never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const HEADERS_TIMEOUT_MS = 70_000;
const INACTIVITY_TIMEOUT_MS = 120_000;
const DRAIN_TIMEOUT_MS = 5_000;
const DRAIN_POLL_INTERVAL_MS = 50;

export function createHttpServer(listener: RequestListener): Server {
  // An upload on a slow link may take any time in total, so only inactivity ends a request.
  const options = {
    requestTimeout: 0,
    headersTimeout: HEADERS_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  return createServer(options, listener).setTimeout(INACTIVITY_TIMEOUT_MS);
}

/** Returns the URL that server is bound to. */
export async function startListening(
  server: Server,
  { host, port }: ServerConfig,
): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const code = getErrorCode(error);
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set PORT to another port.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  }
  // address() returns a string only for a pipe or Unix socket.
  const address = server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}

/** Refuses new connections and gives running requests DRAIN_TIMEOUT_MS to finish. */
export async function drainHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
