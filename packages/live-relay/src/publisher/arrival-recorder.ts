import { unwrapSequenceNumber } from '../rtp/sequence-number';
import { encodeTransportFeedback } from '../rtp/transport-feedback';

/** Keeps a feedback message within one datagram. */
const MAX_STATUS_COUNT = 400;

/** Collects arrival times for the feedback that drives the publisher's congestion control. */
export class ArrivalRecorder {
  private readonly arrivalTimesMs = new Map<number, number>();
  private highestSequenceNumber: number | undefined;
  private baseSequenceNumber = 0;
  private feedbackCount = 0;

  recordArrival(wrappedSequenceNumber: number, nowMs: number): void {
    const sequenceNumber = unwrapSequenceNumber(wrappedSequenceNumber, this.highestSequenceNumber);
    if (this.highestSequenceNumber === undefined) this.baseSequenceNumber = sequenceNumber;
    if (sequenceNumber < this.baseSequenceNumber) return;
    this.highestSequenceNumber = Math.max(sequenceNumber, this.highestSequenceNumber ?? 0);
    this.arrivalTimesMs.set(sequenceNumber, nowMs);
  }

  /** Returns the feedback body for the arrivals since the last call, if there are any. */
  flushFeedback(): Buffer | undefined {
    if (this.highestSequenceNumber === undefined || this.arrivalTimesMs.size === 0)
      return undefined;
    const end = this.highestSequenceNumber + 1;
    const start = Math.max(this.baseSequenceNumber, end - MAX_STATUS_COUNT);
    const timesMs = Array.from({ length: end - start }, (_, index) =>
      this.arrivalTimesMs.get(start + index),
    );
    this.arrivalTimesMs.clear();
    this.baseSequenceNumber = end;
    return encodeTransportFeedback(start, timesMs, this.feedbackCount++);
  }
}
