import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  // address() returns a string only for a pipe or Unix socket.
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
