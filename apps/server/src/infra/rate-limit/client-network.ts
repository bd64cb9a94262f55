import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address, or the /64 prefix of an IPv6 one, within which a client can pick any. */
export function getClientNetwork(clientAddress = ''): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}
