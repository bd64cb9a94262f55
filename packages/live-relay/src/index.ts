// Nothing here loads native code: node-datachannel runs only in the relay's own process.
export type { RoomStatus } from './control/protocol';
export { createRelayClient, type RelayClient } from './control/relay-client';
export { RelayError } from './errors';
export type { PeerRole } from './media';
export { startRelay, type SupervisedRelay } from './supervisor';
