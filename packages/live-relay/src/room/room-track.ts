import { CLOCK_RATE_HZ, type CodecName, type MediaKind, OUTPUT_SSRC } from '../media';
import { RateCounter } from '../rate-counter';
import { isKeyframeStart } from '../rtp/keyframe';
import { createOutboundPacket } from '../rtp/outbound-packet';
import { type ClockMapping, NTP_FRACTIONS_PER_SECOND } from '../rtp/parse-packet';
import { writeSenderReport } from '../rtp/write-rtcp';

const CACHE_PACKET_COUNT = 1024;

export interface SourcePacket {
  codecName: CodecName;
  /** Unwrapped. */
  sequenceNumber: number;
  timestamp: number;
  hasMarker: boolean;
  payload: Buffer;
  /** The packet arrived after a later one. */
  isRecovered: boolean;
}

export interface RoomPacket extends Pick<
  SourcePacket,
  'codecName' | 'sequenceNumber' | 'isRecovered'
> {
  isKeyframeStart: boolean;
  arrivalTimeMs: number;
  bytes: Buffer;
}

/**
 * One outgoing stream of a room. Its sequence numbers and timestamps continue across publishers,
 * so viewers keep their connections when the publisher reconnects.
 */
export class RoomTrack {
  codecName: CodecName | undefined;
  highestSequenceNumber = 0;
  lastTimestamp = 0;
  private lastPacketTimeMs: number | undefined;
  private offsets: { sequenceNumber: number; timestamp: number } | undefined;
  private clock: { mapping: ClockMapping; receivedTimeMs: number } | undefined;
  private readonly cache = new Array<RoomPacket | undefined>(CACHE_PACKET_COUNT);
  private readonly byteCounter = new RateCounter();

  constructor(private readonly kind: MediaKind) {}

  get bitrateBps(): number {
    return this.byteCounter.previousTotal * 8;
  }

  resetSource(): void {
    this.offsets = undefined;
    this.clock = undefined;
  }

  addPacket(source: SourcePacket, nowMs: number): RoomPacket {
    this.offsets ??= {
      sequenceNumber: this.highestSequenceNumber + 1 - source.sequenceNumber,
      timestamp:
        this.lastTimestamp +
        this.convertToTicks(nowMs - (this.lastPacketTimeMs ?? nowMs)) -
        source.timestamp,
    };
    const timestamp = (source.timestamp + this.offsets.timestamp) >>> 0;
    const packet: RoomPacket = {
      codecName: source.codecName,
      sequenceNumber: source.sequenceNumber + this.offsets.sequenceNumber,
      isRecovered: source.isRecovered,
      isKeyframeStart: !source.isRecovered && isKeyframeStart(source.codecName, source.payload),
      arrivalTimeMs: nowMs,
      bytes: createOutboundPacket(this.kind, { ...source, timestamp }),
    };
    if (!source.isRecovered) {
      this.codecName = source.codecName;
      this.highestSequenceNumber = packet.sequenceNumber;
      this.lastTimestamp = timestamp;
      this.lastPacketTimeMs = nowMs;
    }
    this.cache[packet.sequenceNumber % CACHE_PACKET_COUNT] = packet;
    this.byteCounter.add(packet.bytes.length, nowMs);
    return packet;
  }

  findPacket(sequenceNumber: number): RoomPacket | undefined {
    const packet = this.cache[sequenceNumber % CACHE_PACKET_COUNT];
    return packet?.sequenceNumber === sequenceNumber ? packet : undefined;
  }

  setClockMapping(mapping: ClockMapping, nowMs: number): void {
    this.clock = { mapping, receivedTimeMs: nowMs };
  }

  /**
   * Extrapolates the publisher's last sender report to nowMs. A viewer needs two reports per stream
   * to synchronize audio with video, and a publisher sends one for audio only every 5 s.
   */
  createSenderReport(nowMs: number): Buffer | undefined {
    if (!this.clock || !this.offsets) return undefined;
    const { ntpSeconds, ntpFraction, rtpTimestamp } = this.clock.mapping;
    const elapsedMs = nowMs - this.clock.receivedTimeMs;
    const seconds = ntpFraction / NTP_FRACTIONS_PER_SECOND + elapsedMs / 1000;
    return writeSenderReport(OUTPUT_SSRC[this.kind], {
      ntpSeconds: (ntpSeconds + Math.floor(seconds)) >>> 0,
      ntpFraction: Math.floor((seconds % 1) * NTP_FRACTIONS_PER_SECOND),
      rtpTimestamp: (rtpTimestamp + this.offsets.timestamp + this.convertToTicks(elapsedMs)) >>> 0,
    });
  }

  private convertToTicks(durationMs: number): number {
    return Math.round((durationMs * CLOCK_RATE_HZ[this.kind]) / 1000);
  }
}
