import { type MediaKind, OUTPUT_SSRC, type SendPacket } from '../media';
import { AudioSender } from './audio-sender';
import { VideoSender } from './video-sender';
import type { RoomTrack } from '../room/room-track';
import { parsePacket } from '../rtp/parse-packet';
import type { Offer } from '../sdp/parse-offer';

const MIN_OUTAGE_MS = 1500;

/** The sending side of a WHEP connection. Media that a viewer sends is ignored. */
export class Viewer {
  readonly audio: AudioSender;
  readonly video: VideoSender;
  private lastPacketTimeMs = Infinity;

  constructor(
    offer: Offer,
    readonly sendPacket: SendPacket,
    tracks: Record<MediaKind, RoomTrack>,
  ) {
    this.audio = new AudioSender(offer.audio, sendPacket, tracks.audio);
    this.video = new VideoSender(offer.video, sendPacket, tracks);
  }

  handlePacket(packet: Buffer, nowMs: number): void {
    if (nowMs - this.lastPacketTimeMs > MIN_OUTAGE_MS) this.video.handleOutageEnd(nowMs);
    this.lastPacketTimeMs = nowMs;
    for (const message of parsePacket(packet)) {
      if (message.type === 'nack') {
        const sender = message.ssrc === OUTPUT_SSRC.audio ? this.audio : this.video;
        sender.handleNack(message.sequenceNumbers, nowMs);
      } else if (message.type === 'pictureLoss') {
        this.video.handlePictureLoss(nowMs);
      } else if (message.type === 'transportFeedback') {
        this.video.handleFeedback(message.arrivals, nowMs);
      }
    }
  }
}
