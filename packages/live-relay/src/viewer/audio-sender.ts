import type { SendPacket } from '../media';
import type { RoomPacket, RoomTrack } from '../room/room-track';
import { setHeaderFields } from '../rtp/outbound-packet';
import { unwrapSequenceNumber } from '../rtp/sequence-number';
import type { OfferedSection } from '../sdp/parse-offer';
import { RetransmissionBudget } from './retransmission-budget';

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

  handleNack(sequenceNumbers: number[]): void {
    for (const sequenceNumber of sequenceNumbers) {
      const packet = this.track.findPacket(
        unwrapSequenceNumber(sequenceNumber, this.track.highestSequenceNumber),
      );
      if (packet && this.budget.tryConsume()) this.transmit(packet);
    }
  }

  private transmit({ bytes, sequenceNumber }: RoomPacket): void {
    setHeaderFields(bytes, this.section.codecs[0].payloadType, sequenceNumber);
    this.sendPacket(bytes);
  }
}
