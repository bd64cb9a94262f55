import type { PacketArrival } from '../rtp/transport-feedback';

const HISTORY_PACKET_COUNT = 1024;
const LOSS_SMOOTHING_FACTOR = 1 / 48;
const MAX_LOSS_RATIO = 0.2;
const MAX_QUEUING_DELAY_MS = 180;
const FEEDBACK_TIMEOUT_MS = 1000;
/** The delay baseline rises at this rate, so that clock drift is not read as queuing. */
const BASELINE_DRIFT_RATIO = 0.002;

/** Decides from loss, queuing delay and missing feedback whether a link can carry video. */
export class CongestionDetector {
  private readonly sendTimesMs = new Float64Array(HISTORY_PACKET_COUNT).fill(NaN);
  private lossRatio = 0;
  private queuingDelayMs = 0;
  private baselineDelayMs = Infinity;
  private lastFeedbackTimeMs = 0;
  private feedbackDeadlineMs = Infinity;

  constructor(private readonly isFeedbackExpected: boolean) {}

  recordSend(sequenceNumber: number, nowMs: number): void {
    this.sendTimesMs[sequenceNumber % HISTORY_PACKET_COUNT] = nowMs;
    this.lossRatio *= 1 - LOSS_SMOOTHING_FACTOR;
    if (this.isFeedbackExpected) {
      this.feedbackDeadlineMs = Math.min(this.feedbackDeadlineMs, nowMs + FEEDBACK_TIMEOUT_MS);
    }
  }

  /** Counts a packet once, and excludes it from delay samples because it will be sent again. */
  recordLoss(sequenceNumber: number): void {
    const index = sequenceNumber % HISTORY_PACKET_COUNT;
    if (Number.isNaN(this.sendTimesMs[index])) return;
    this.sendTimesMs[index] = NaN;
    this.lossRatio += LOSS_SMOOTHING_FACTOR;
  }

  recordFeedback(arrivals: PacketArrival[], nowMs: number): void {
    this.feedbackDeadlineMs = Infinity;
    this.baselineDelayMs += (nowMs - this.lastFeedbackTimeMs) * BASELINE_DRIFT_RATIO;
    this.lastFeedbackTimeMs = nowMs;
    for (const { sequenceNumber, arrivalTimeMs } of arrivals) {
      const sendTimeMs = this.sendTimesMs[sequenceNumber % HISTORY_PACKET_COUNT] ?? NaN;
      if (Number.isNaN(sendTimeMs)) continue;
      // The offset between the two clocks is part of both terms, and cancels.
      const delayMs = arrivalTimeMs - sendTimeMs;
      this.baselineDelayMs = Math.min(this.baselineDelayMs, delayMs);
      this.queuingDelayMs = delayMs - this.baselineDelayMs;
    }
  }

  isCongested(nowMs: number): boolean {
    return (
      this.lossRatio > MAX_LOSS_RATIO ||
      this.queuingDelayMs > MAX_QUEUING_DELAY_MS ||
      nowMs > this.feedbackDeadlineMs
    );
  }
}
