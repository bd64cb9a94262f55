import { type MediaKind, OUTPUT_SSRC, type PeerRole } from '../media';
import { createTestOffer } from './test-offer';
import { TRANSPORT_CC_ID } from './test-packets';
import { Room } from '../room/room';
import { parsePacket, type PeerMessage, type RtpMessage } from '../rtp/parse-packet';
import { parseOffer } from '../sdp/parse-offer';

const TIMER_INTERVAL_MS = 10;

interface HarnessPeer {
  /** What the room has sent since the last `take` call. */
  packets: Buffer[];
  send(packet: Buffer): void;
  takeMessages(type: PeerMessage['type']): PeerMessage[];
  takeMedia(kind: MediaKind): RtpMessage[];
}

/** A room on a manual clock, whose peers exchange plain packets with it. */
export class RoomHarness {
  readonly room = new Room({ enqueue: (task) => task(this.nowMs), getOverloadMs: () => 0 });
  nowMs = 1000;

  advanceBy(durationMs: number): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_INTERVAL_MS) {
      this.nowMs += TIMER_INTERVAL_MS;
      this.room.runTimers(this.nowMs);
    }
  }

  join(role: PeerRole, sdp = createTestOffer(role)): HarnessPeer {
    const packets: Buffer[] = [];
    const member = this.room.join(parseOffer(sdp, role), (packet) =>
      packets.push(Buffer.from(packet)),
    );
    const takeAll = (): PeerMessage[] =>
      packets.splice(0).flatMap((packet) => parsePacket(packet, TRANSPORT_CC_ID));
    return {
      packets,
      send: (packet) => member.handlePacket(packet, this.nowMs),
      takeMessages: (type) => takeAll().filter((message) => message.type === type),
      takeMedia: (kind) =>
        takeAll()
          .filter((message) => message.type === 'rtp')
          .filter(({ ssrc }) => ssrc === OUTPUT_SSRC[kind]),
    };
  }
}
