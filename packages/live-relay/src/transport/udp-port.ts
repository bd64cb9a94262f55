import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

import { IceUdpMuxListener } from 'node-datachannel';

import type { CandidateAddress } from '../sdp/write-answer';

export interface UdpOptions {
  bindAddress: string;
  /** 0 selects a free port. */
  udpPort: number;
  /** Advertised instead of the local addresses, for a relay behind NAT. */
  publicIp?: string;
}

/** The one UDP port on which all peers are multiplexed. */
export interface UdpPort {
  address: string;
  port: number;
  candidates: CandidateAddress[];
  /** Keeps the port bound while no peer is connected. */
  listener: IceUdpMuxListener;
}

function listLocalIps(boundAddress: string): string[] {
  if (boundAddress !== '0.0.0.0' && boundAddress !== '::') return [boundAddress];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, scopeid }) => family === 'IPv4' || (boundAddress === '::' && !scopeid))
    .sort((left, right) => Number(left.internal) - Number(right.internal))
    .map(({ address }) => address);
}

export async function openUdpPort({
  bindAddress,
  udpPort,
  publicIp,
}: UdpOptions): Promise<UdpPort> {
  // libdatachannel neither selects a free port nor reports EADDRINUSE, so bind once without it.
  const socket = createSocket(isIPv6(bindAddress) ? 'udp6' : 'udp4').bind(udpPort, bindAddress);
  await once(socket, 'listening');
  const { address, port } = socket.address();
  await once(socket.close(), 'close');

  const listener = new IceUdpMuxListener(port, address);
  listener.onUnhandledStunRequest(() => undefined);
  const ips = publicIp ? [publicIp] : listLocalIps(address);
  return {
    address,
    port,
    candidates: ips.map((ip) => ({ ip, port })),
    listener,
  };
}
