import type { ConnectRequest, ConnectResult, PeerFilter, RoomStatus } from './control/protocol';
import { RelayError } from './errors';
import { FanOutQueue } from './fan-out-queue';
import type { PeerRole } from './media';
import { Peer } from './peer';
import { Room } from './room/room';
import { parseOffer } from './sdp/parse-offer';
import type { UdpPort } from './transport/udp-port';

const TIMER_INTERVAL_MS = 10;
/** Forwarding runs on one thread. Refusing more viewers protects those already connected. */
const DEFAULT_MAX_VIEWER_COUNT = 300;
/** A further connection replaces the oldest: of the room's publisher, or of one viewing owner. */
const MAX_CONNECTION_COUNT: Record<PeerRole, number> = { publisher: 1, viewer: 3 };

/** The set of rooms. A room exists from its first peer until its last one has gone. */
export class Relay {
  private readonly entries = new Map<string, { room: Room; peers: Set<Peer> }>();
  private readonly fanOutQueue = new FanOutQueue();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly udpPort: UdpPort,
    private readonly maxViewerCount = DEFAULT_MAX_VIEWER_COUNT,
  ) {}

  connectPeer({ roomId, ownerId, role, offer: sdp }: ConnectRequest): ConnectResult {
    const offer = parseOffer(sdp, role);
    const entry = this.entries.get(roomId) ?? {
      room: new Room(this.fanOutQueue),
      peers: new Set<Peer>(),
    };
    const { room, peers } = entry;
    const replaceablePeers = [...peers].filter(
      (peer) => peer.role === role && (role === 'publisher' || peer.ownerId === ownerId),
    );
    if (replaceablePeers.length >= MAX_CONNECTION_COUNT[role]) replaceablePeers[0]?.close();
    if (role === 'viewer' && this.countViewers() >= this.maxViewerCount) {
      throw new RelayError(
        'at_capacity',
        `relay has maxViewerCount (${this.maxViewerCount}) viewers`,
      );
    }

    const onClose = (closedPeer: Peer): boolean => peers.delete(closedPeer);
    const peer = new Peer({ ownerId, offer, room, udpPort: this.udpPort, onClose });
    peers.add(peer);
    this.entries.set(roomId, entry);
    this.timer ??= setInterval(() => this.runTimers(), TIMER_INTERVAL_MS);
    return { peerId: peer.id, answer: peer.answer };
  }

  disconnectPeers({ roomId, ownerId, peerId }: PeerFilter): void {
    for (const peer of this.entries.get(roomId)?.peers ?? []) {
      if ((ownerId ?? peer.ownerId) === peer.ownerId && (peerId ?? peer.id) === peer.id)
        peer.close();
    }
  }

  listRooms(): RoomStatus[] {
    const nowMs = performance.now();
    return [...this.entries].map(([roomId, { room, peers }]) => ({
      roomId,
      hasVideoFrame: room.hasVideoFrame,
      silenceMs: room.lastMediaTimeMs === undefined ? null : nowMs - room.lastMediaTimeMs,
      ownerIds: [...new Set([...peers].map(({ ownerId }) => ownerId))],
    }));
  }

  private countViewers(): number {
    const peers = [...this.entries.values()].flatMap((entry) => [...entry.peers]);
    return peers.filter(({ role }) => role === 'viewer').length;
  }

  private runTimers(): void {
    const nowMs = performance.now();
    for (const [roomId, { room, peers }] of this.entries) {
      room.runTimers(nowMs);
      for (const peer of peers) if (peer.isIdle(nowMs)) peer.close();
      if (peers.size === 0) this.entries.delete(roomId);
    }
    if (this.entries.size > 0) return;
    clearInterval(this.timer);
    this.timer = undefined;
  }
}
