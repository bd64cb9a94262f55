import { unwrapSequenceNumber } from '../rtp/sequence-number';

const NACK_INTERVAL_MS = 50;
/** A packet that is missing for longer would reach viewers after its playout time. */
const RECOVERY_TIMEOUT_MS = 600;
const MAX_MISSING_COUNT = 200;

interface MissingPacket {
  deadlineMs: number;
  nextNackTimeMs: number;
}

/** Tracks the gaps in one incoming RTP stream and schedules their NACKs. */
export class LossTracker {
  private readonly missingPackets = new Map<number, MissingPacket>();
  private highestSequenceNumber: number | undefined;
  private lastArrivalTimeMs = 0;

  constructor(private readonly onUnrecoverableLoss?: () => void) {}

  /** Returns the unwrapped sequence number, or undefined for a duplicate or expired packet. */
  recordPacket(
    wrappedSequenceNumber: number,
    nowMs: number,
  ): { sequenceNumber: number; isRecovered: boolean } | undefined {
    const sequenceNumber = unwrapSequenceNumber(wrappedSequenceNumber, this.highestSequenceNumber);
    const highest = this.highestSequenceNumber ?? sequenceNumber - 1;
    if (sequenceNumber <= highest) {
      const isRecovered = this.missingPackets.delete(sequenceNumber);
      return isRecovered ? { sequenceNumber, isRecovered } : undefined;
    }
    if (sequenceNumber > highest + 1) this.recordGap(highest + 1, sequenceNumber, nowMs);
    this.highestSequenceNumber = sequenceNumber;
    this.lastArrivalTimeMs = nowMs;
    return { sequenceNumber, isRecovered: false };
  }

  /** Returns the sequence numbers to request now, and drops those past their deadline. */
  collectDueNacks(nowMs: number): number[] {
    const sequenceNumbers: number[] = [];
    for (const [sequenceNumber, packet] of this.missingPackets) {
      if (nowMs >= packet.deadlineMs) {
        this.missingPackets.delete(sequenceNumber);
        this.onUnrecoverableLoss?.();
      } else if (nowMs >= packet.nextNackTimeMs) {
        packet.nextNackTimeMs = nowMs + NACK_INTERVAL_MS;
        sequenceNumbers.push(sequenceNumber);
      }
    }
    return sequenceNumbers;
  }

  private recordGap(start: number, end: number, nowMs: number): void {
    const isOutage = nowMs - this.lastArrivalTimeMs > RECOVERY_TIMEOUT_MS;
    if (isOutage || this.missingPackets.size + end - start > MAX_MISSING_COUNT) {
      this.missingPackets.clear();
      this.onUnrecoverableLoss?.();
      return;
    }
    for (let sequenceNumber = start; sequenceNumber < end; sequenceNumber++) {
      this.missingPackets.set(sequenceNumber, {
        deadlineMs: nowMs + RECOVERY_TIMEOUT_MS,
        nextNackTimeMs: nowMs,
      });
    }
  }
}
