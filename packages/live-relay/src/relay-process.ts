// Entry point of the child process that startRelay forks.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createControlServer } from './control/control-server';
import { Relay } from './relay';
import type { RelayOptions, StartupReport } from './supervisor';
import { openUdpPort } from './transport/udp-port';

async function listen(options: RelayOptions): Promise<StartupReport> {
  const udpPort = await openUdpPort(options);
  const server = createControlServer(new Relay(udpPort, options.maxViewerCount), options.secret);
  await once(server.listen(options.controlPort, options.controlHost), 'listening');
  // A TCP server's address is always an AddressInfo.
  const { port: controlPort } = server.address() as AddressInfo;
  return { ports: { controlPort, udpPort: udpPort.port } };
}

process.once('message', async (options: RelayOptions) => {
  process.send?.(await listen(options).catch((error: unknown) => ({ error: String(error) })));
});
// The relay holds no durable state, and an orderly exit would wait for libdatachannel's threads.
process.once('disconnect', () => process.kill(process.pid, 'SIGKILL'));
// Ctrl-C reaches the whole process group; the supervisor decides when the relay stops.
process.on('SIGINT', () => undefined);
