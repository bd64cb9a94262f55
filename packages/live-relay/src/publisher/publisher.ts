import { MEDIA_KINDS, type MediaKind, type SendPacket } from '../media';
import { ArrivalRecorder } from './arrival-recorder';
import { LossTracker } from './loss-tracker';
import type { SourcePacket } from '../room/room-track';
import { type ClockMapping, parsePacket, type RtpMessage } from '../rtp/parse-packet';
import {
  writeNack,
  writePictureLoss,
  writeReceiverReport,
  writeTransportFeedback,
} from '../rtp/write-rtcp';
import type { Offer, OfferedCodec } from '../sdp/parse-offer';

const FEEDBACK_INTERVAL_MS = 50;
const MIN_KEYFRAME_INTERVAL_MS = 400;
const RTX_HEADER_SIZE_BYTES = 2;

interface PublisherSink {
  getOverloadMs(): number;
  handleMedia(kind: MediaKind, packet: SourcePacket, nowMs: number): void;
  handleClockMapping(kind: MediaKind, mapping: ClockMapping, nowMs: number): void;
}

/** The receiving side of a WHIP connection: recovers lost packets and sends feedback. */
export class Publisher {
  private readonly arrivalRecorder = new ArrivalRecorder();
  private readonly ssrcs: Partial<Record<MediaKind, number>> = {};
  private readonly lossTrackers = {
    audio: new LossTracker(),
    video: new LossTracker(() => this.requestKeyframe()),
  };
  private isKeyframeRequested = false;
  private nextKeyframeRequestTimeMs = 0;
  private nextFeedbackTimeMs = 0;

  constructor(
    private readonly offer: Offer,
    private readonly sendPacket: SendPacket,
    private readonly sink: PublisherSink,
  ) {}

  handlePacket(packet: Buffer, nowMs: number): void {
    for (const message of parsePacket(packet, this.offer.video.transportCcId)) {
      if (message.type === 'rtp') this.handleRtp(message, nowMs);
      if (message.type !== 'senderReport') continue;
      const kind = MEDIA_KINDS.find((candidate) => this.ssrcs[candidate] === message.ssrc);
      if (!kind) continue;
      this.sendPacket(writeReceiverReport(message.ssrc, message.mapping));
      this.sink.handleClockMapping(kind, message.mapping, nowMs);
    }
  }

  /** Requests within MIN_KEYFRAME_INTERVAL_MS share one keyframe. */
  requestKeyframe(): void {
    this.isKeyframeRequested = true;
  }

  cancelKeyframeRequest(): void {
    this.isKeyframeRequested = false;
  }

  sendFeedback(nowMs: number): void {
    for (const kind of MEDIA_KINDS) {
      const ssrc = this.ssrcs[kind];
      const sequenceNumbers = this.lossTrackers[kind].collectDueNacks(nowMs);
      if (ssrc !== undefined && sequenceNumbers.length > 0) {
        this.sendPacket(writeNack(ssrc, sequenceNumbers));
      }
    }
    const { video: videoSsrc, audio: audioSsrc = 0 } = this.ssrcs;
    const isKeyframeDue = this.isKeyframeRequested && nowMs >= this.nextKeyframeRequestTimeMs;
    if (isKeyframeDue && videoSsrc !== undefined) {
      this.isKeyframeRequested = false;
      this.nextKeyframeRequestTimeMs = nowMs + MIN_KEYFRAME_INTERVAL_MS;
      this.sendPacket(writePictureLoss(videoSsrc));
    }
    if (nowMs >= this.nextFeedbackTimeMs) {
      this.nextFeedbackTimeMs = nowMs + FEEDBACK_INTERVAL_MS;
      const body = this.arrivalRecorder.flushFeedback();
      if (body) this.sendPacket(writeTransportFeedback(videoSsrc ?? audioSsrc, body));
    }
  }

  private handleRtp(message: RtpMessage, nowMs: number): void {
    if (message.transportSequenceNumber !== undefined) {
      // Reporting the relay's overload as delay makes the publisher lower its bitrate.
      const arrivalTimeMs = nowMs + this.sink.getOverloadMs();
      this.arrivalRecorder.recordArrival(message.transportSequenceNumber, arrivalTimeMs);
    }
    const { payload, payloadType } = message;
    for (const { kind, codecs } of this.offer.sections) {
      const [codec] = codecs;
      if (payloadType === codec.payloadType) {
        this.ssrcs[kind] ??= message.ssrc;
        if (this.ssrcs[kind] === message.ssrc) this.handleMedia(kind, codec, message, nowMs);
      } else if (payloadType === codec.rtxPayloadType && payload.length > RTX_HEADER_SIZE_BYTES) {
        // RFC 4588: the original sequence number precedes the payload. A probe has neither.
        const original = {
          ...message,
          sequenceNumber: payload.readUInt16BE(0),
          payload: payload.subarray(RTX_HEADER_SIZE_BYTES),
        };
        this.handleMedia(kind, codec, original, nowMs);
      }
    }
  }

  private handleMedia(kind: MediaKind, codec: OfferedCodec, rtp: RtpMessage, nowMs: number): void {
    const position = this.lossTrackers[kind].recordPacket(rtp.sequenceNumber, nowMs);
    if (!position) return;
    const { timestamp, hasMarker, payload } = rtp;
    const packet = { ...position, codecName: codec.name, timestamp, hasMarker, payload };
    this.sink.handleMedia(kind, packet, nowMs);
  }
}
