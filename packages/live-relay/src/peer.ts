import { randomUUID } from 'node:crypto';

import type { PeerRole } from './media';
import { RateCounter } from './rate-counter';
import type { Room, RoomMember } from './room/room';
import type { Offer } from './sdp/parse-offer';
import { writeAnswer } from './sdp/write-answer';
import { SrtpTransport } from './transport/srtp-transport';
import type { UdpPort } from './transport/udp-port';

const IDLE_TIMEOUT_MS = 30_000;

/** About five times normal traffic. The excess is dropped before it is parsed. */
const MAX_PACKETS_PER_SECOND: Record<PeerRole, number> = { publisher: 1500, viewer: 200 };

interface PeerOptions {
  ownerId: string;
  offer: Offer;
  room: Room;
  udpPort: UdpPort;
  onClose(peer: Peer): void;
}

/** Joins a room when its transport opens, and leaves when it closes. */
export class Peer {
  readonly id = randomUUID();
  readonly ownerId: string;
  readonly role: PeerRole;
  readonly answer: string;
  private readonly transport: SrtpTransport;
  private readonly packetCounter = new RateCounter();
  private member: RoomMember | undefined;
  private lastPacketTimeMs = performance.now();

  constructor({ ownerId, offer, room, udpPort, onClose }: PeerOptions) {
    this.ownerId = ownerId;
    this.role = offer.role;
    const joinRoom = (): RoomMember =>
      (this.member ??= room.join(offer, (packet) => this.transport.sendPacket(packet)));
    this.transport = new SrtpTransport(udpPort, offer.credentials, {
      onOpen: joinRoom,
      onPacket: (packet) => {
        const nowMs = performance.now();
        this.lastPacketTimeMs = nowMs;
        if (this.packetCounter.add(1, nowMs) > MAX_PACKETS_PER_SECOND[this.role]) return;
        // The first packet can be delivered before the open callback.
        joinRoom().handlePacket(packet, nowMs);
      },
      onClose: () => {
        this.member?.leave();
        onClose(this);
      },
    });
    this.answer = writeAnswer(offer, this.transport.localCredentials, udpPort.candidates);
  }

  isIdle(nowMs: number): boolean {
    return nowMs - this.lastPacketTimeMs > IDLE_TIMEOUT_MS;
  }

  close(): void {
    this.transport.close();
  }
}
