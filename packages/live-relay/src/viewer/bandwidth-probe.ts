import { wrapSequenceNumber } from '../rtp/sequence-number';
import type { PacketArrival } from '../rtp/transport-feedback';

export const PROBE_PACKET_COUNT = 16;
const MIN_ARRIVAL_COUNT = 13;

/**
 * Estimates a link's capacity from how far it spreads a burst of packets. The burst is small enough
 * not to disturb audio, which resuming video on a weak link would.
 */
export class BandwidthProbe {
  private readonly arrivalTimesMs = new Map<number, number>();

  constructor(
    private readonly firstSequenceNumber: number,
    private readonly packetSizeBytes: number,
  ) {}

  recordFeedback(arrivals: PacketArrival[]): void {
    for (const { sequenceNumber, arrivalTimeMs } of arrivals) {
      const index = wrapSequenceNumber(sequenceNumber - this.firstSequenceNumber);
      if (index < PROBE_PACKET_COUNT) this.arrivalTimesMs.set(index, arrivalTimeMs);
    }
  }

  /** Returns 0 until MIN_ARRIVAL_COUNT packets are acknowledged. */
  estimateCapacityBps(): number {
    const timesMs = [...this.arrivalTimesMs.values()];
    if (timesMs.length < MIN_ARRIVAL_COUNT) return 0;
    const spreadSeconds = (Math.max(...timesMs) - Math.min(...timesMs)) / 1000;
    return ((timesMs.length - 1) * this.packetSizeBytes * 8) / spreadSeconds;
  }
}
