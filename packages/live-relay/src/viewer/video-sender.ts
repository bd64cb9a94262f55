import type { CodecName, MediaKind, SendPacket } from '../media';
import { BandwidthProbe, PROBE_PACKET_COUNT } from './bandwidth-probe';
import { CongestionDetector } from './congestion-detector';
import { RetransmissionBudget } from './retransmission-budget';
import type { RoomPacket, RoomTrack } from '../room/room-track';
import { createPaddingPacket, setHeaderFields, setVideoExtensions } from '../rtp/outbound-packet';
import { unwrapSequenceNumber } from '../rtp/sequence-number';
import type { PacketArrival } from '../rtp/transport-feedback';
import type { OfferedSection } from '../sdp/parse-offer';

const PROBE_INTERVAL_MS = 750;
const REQUIRED_CAPACITY_RATIO = 1.2;
const MIN_PAUSE_MS = 500;
const MAX_PAUSE_MS = 30_000;
/** Congestion sooner than this after a resume doubles the next pause. */
const STABLE_PERIOD_MS = 5000;
const MIN_PICTURE_LOSS_INTERVAL_MS = 1000;

type SenderState =
  | { name: 'awaitingKeyframe' }
  | { name: 'paused'; nextProbeTimeMs: number; probe?: BandwidthProbe }
  | {
      name: 'forwarding';
      startTimeMs: number;
      /** The room's sequence number of the keyframe at which forwarding started. */
      firstSequenceNumber: number;
      /** Added to the room's sequence numbers, so that a pause leaves no gap. */
      sequenceOffset: number;
      detector: CongestionDetector;
    };

/** Sends a room's video to one viewer, and pauses it while the link cannot carry it. */
export class VideoSender {
  private readonly budget = new RetransmissionBudget();
  private state: SenderState = { name: 'awaitingKeyframe' };
  private highestSequenceNumber = 0;
  private pauseMs = 0;
  private hasPictureLoss = false;
  private nextPictureLossTimeMs = 0;

  constructor(
    private readonly section: OfferedSection,
    private readonly sendPacket: SendPacket,
    private readonly tracks: Record<MediaKind, RoomTrack>,
  ) {}

  get isKeyframeNeeded(): boolean {
    if (this.findPayloadType(this.tracks.video.codecName) === undefined) return false;
    return this.state.name === 'awaitingKeyframe' || this.hasPictureLoss;
  }

  forwardPacket(packet: RoomPacket, nowMs: number): void {
    const payloadType = this.findPayloadType(packet.codecName);
    if (payloadType === undefined) return;
    if (packet.isKeyframeStart) this.handleKeyframe(packet, nowMs);
    const { state } = this;
    if (state.name !== 'forwarding' || packet.sequenceNumber < state.firstSequenceNumber) return;
    const sequenceNumber = packet.sequenceNumber + state.sequenceOffset;
    state.detector.recordSend(sequenceNumber, nowMs);
    this.budget.recordForwardedPacket();
    this.transmit(packet.bytes, payloadType, sequenceNumber);
  }

  handleNack(sequenceNumbers: number[]): void {
    const { state } = this;
    if (state.name !== 'forwarding') return;
    for (const wrapped of sequenceNumbers) {
      const sequenceNumber = unwrapSequenceNumber(wrapped, this.highestSequenceNumber);
      const packet = this.tracks.video.findPacket(sequenceNumber - state.sequenceOffset);
      if (!packet || packet.sequenceNumber < state.firstSequenceNumber) continue;
      // A packet lost on the publisher's link says nothing about this one.
      if (!packet.isRecovered) state.detector.recordLoss(sequenceNumber);
      const payloadType = this.findPayloadType(packet.codecName);
      if (payloadType !== undefined && this.budget.tryConsume()) {
        this.transmit(packet.bytes, payloadType, sequenceNumber);
      }
    }
  }

  handlePictureLoss(nowMs: number): void {
    if (this.state.name !== 'forwarding' || nowMs < this.nextPictureLossTimeMs) return;
    this.nextPictureLossTimeMs = nowMs + MIN_PICTURE_LOSS_INTERVAL_MS;
    this.hasPictureLoss = true;
  }

  handleFeedback(arrivals: PacketArrival[], nowMs: number): void {
    const { state, tracks } = this;
    if (state.name === 'forwarding') state.detector.recordFeedback(arrivals, nowMs);
    if (state.name !== 'paused' || !state.probe) return;
    state.probe.recordFeedback(arrivals);
    const streamBps = tracks.audio.bitrateBps + tracks.video.bitrateBps;
    if (state.probe.estimateCapacityBps() > streamBps * REQUIRED_CAPACITY_RATIO) {
      this.state = { name: 'awaitingKeyframe' };
    }
  }

  /** The last probe was lost in the outage, so the next is due at once. */
  handleOutageEnd(nowMs: number): void {
    if (this.state.name === 'paused' && this.state.probe) this.state.nextProbeTimeMs = nowMs;
  }

  runTimers(nowMs: number): void {
    const { state } = this;
    if (state.name === 'forwarding' && state.detector.isCongested(nowMs)) {
      const wasStable = nowMs - state.startTimeMs >= STABLE_PERIOD_MS;
      const backoffMs = wasStable ? 0 : Math.min(MAX_PAUSE_MS, this.pauseMs * 2);
      this.pauseMs = Math.max(MIN_PAUSE_MS, backoffMs);
      this.state = { name: 'paused', nextProbeTimeMs: nowMs + this.pauseMs };
    } else if (state.name === 'paused' && nowMs >= state.nextProbeTimeMs) {
      // Without transport-cc the only test of the link is the video itself.
      this.state = this.section.transportCcId
        ? { name: 'paused', nextProbeTimeMs: nowMs + PROBE_INTERVAL_MS, probe: this.sendProbe() }
        : { name: 'awaitingKeyframe' };
    }
  }

  private handleKeyframe({ sequenceNumber }: RoomPacket, nowMs: number): void {
    this.hasPictureLoss = false;
    if (this.state.name !== 'awaitingKeyframe') return;
    this.state = {
      name: 'forwarding',
      startTimeMs: nowMs,
      firstSequenceNumber: sequenceNumber,
      sequenceOffset: this.highestSequenceNumber + 1 - sequenceNumber,
      detector: new CongestionDetector(this.section.transportCcId !== undefined),
    };
  }

  private sendProbe(): BandwidthProbe {
    const packet = createPaddingPacket(this.tracks.video.lastTimestamp);
    const probe = new BandwidthProbe(this.highestSequenceNumber + 1, packet.length);
    for (let index = 0; index < PROBE_PACKET_COUNT; index++) {
      this.transmit(packet, this.section.codecs[0].payloadType, this.highestSequenceNumber + 1);
    }
    return probe;
  }

  /** Returns undefined when the viewer cannot decode codecName; it then receives audio only. */
  private findPayloadType(codecName: CodecName | undefined): number | undefined {
    return this.section.codecs.find(({ name }) => name === codecName)?.payloadType;
  }

  private transmit(bytes: Buffer, payloadType: number, sequenceNumber: number): void {
    this.highestSequenceNumber = Math.max(this.highestSequenceNumber, sequenceNumber);
    setHeaderFields(bytes, payloadType, sequenceNumber);
    setVideoExtensions(bytes, this.section);
    this.sendPacket(bytes);
  }
}
