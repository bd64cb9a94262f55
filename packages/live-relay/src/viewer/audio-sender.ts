import type { SendPacket } from '../media';
import { RetransmissionBudget } from './retransmission-budget';
import type { RoomPacket, RoomTrack } from '../room/room-track';
import { MIN_PLAYOUT_DELAY_MS, setHeaderFields } from '../rtp/outbound-packet';
import { unwrapSequenceNumber } from '../rtp/sequence-number';
import type { OfferedSection } from '../sdp/parse-offer';

/** Sends a room's audio to one viewer. Audio is never paused. */
export class AudioSender {
  private readonly budget = new RetransmissionBudget();

  constructor(
    private readonly section: OfferedSection,
    private readonly sendPacket: SendPacket,
    private readonly track: RoomTrack,
  ) {}

  forwardPacket(packet: RoomPacket): void {
    this.budget.recordForwardedPacket();
    this.transmit(packet);
  }

  handleNack(sequenceNumbers: number[], nowMs: number): void {
    for (const sequenceNumber of sequenceNumbers) {
      const packet = this.track.findPacket(
        unwrapSequenceNumber(sequenceNumber, this.track.highestSequenceNumber),
      );
      // After an outage a viewer would play stale packets, and stay behind the video.
      if (!packet || nowMs - packet.arrivalTimeMs > MIN_PLAYOUT_DELAY_MS) continue;
      if (this.budget.tryConsume()) this.transmit(packet);
    }
  }

  private transmit({ bytes, sequenceNumber }: RoomPacket): void {
    setHeaderFields(bytes, this.section.codecs[0].payloadType, sequenceNumber);
    this.sendPacket(bytes);
  }
}
