import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

/**
 * Returns a TCP port that has a connection in TIME_WAIT. A server can listen on it, but for a
 * minute the system assigns it to no other socket.
 */
export async function findFreePort() {
  const server = createServer((socket) => socket.end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  // address() returns a string only for a pipe or Unix socket.
  const { port } = server.address() as AddressInfo;
  await once(connect(port, '127.0.0.1').resume(), 'close');
  await once(server.close(), 'close');
  return port;
}
