import type { FanOutScheduler } from '../fan-out-queue';
import { MEDIA_KINDS, type MediaKind, type SendPacket } from '../media';
import { RoomTrack, type SourcePacket } from './room-track';
import { Publisher } from '../publisher/publisher';
import type { Offer } from '../sdp/parse-offer';
import { Viewer } from '../viewer/viewer';

const SENDER_REPORT_INTERVAL_MS = 500;

/** A connected peer's handle on its room. */
export interface RoomMember {
  handlePacket(packet: Buffer, nowMs: number): void;
  leave(): void;
}

/** Forwards one publisher's media to any number of viewers. Owns no socket and no timer. */
export class Room {
  hasVideoFrame = false;
  lastMediaTimeMs: number | undefined;
  private readonly tracks = { audio: new RoomTrack('audio'), video: new RoomTrack('video') };
  private readonly viewers = new Set<Viewer>();
  private publisher: Publisher | undefined;
  private nextSenderReportTimeMs = 0;

  constructor(private readonly scheduler: FanOutScheduler) {}

  join(offer: Offer, sendPacket: SendPacket): RoomMember {
    return offer.role === 'publisher'
      ? this.replacePublisher(offer, sendPacket)
      : this.addViewer(offer, sendPacket);
  }

  /** Sends the feedback, probes and reports that are due at nowMs. */
  runTimers(nowMs: number): void {
    for (const viewer of this.viewers) {
      viewer.video.runTimers(nowMs);
      if (viewer.video.isKeyframeNeeded) this.publisher?.requestKeyframe();
    }
    this.publisher?.sendFeedback(nowMs);
    if (nowMs < this.nextSenderReportTimeMs) return;
    this.nextSenderReportTimeMs = nowMs + SENDER_REPORT_INTERVAL_MS;
    for (const kind of MEDIA_KINDS) {
      const report = this.tracks[kind].createSenderReport(nowMs);
      if (report) for (const viewer of this.viewers) viewer.sendPacket(report);
    }
  }

  private replacePublisher(offer: Offer, sendPacket: SendPacket): RoomMember {
    for (const kind of MEDIA_KINDS) this.tracks[kind].resetSource();
    const publisher = new Publisher(offer, sendPacket, {
      getOverloadMs: () => this.scheduler.getOverloadMs(),
      handleMedia: (kind, packet, nowMs) => this.forwardMedia(kind, packet, nowMs),
      handleClockMapping: (kind, mapping, nowMs) =>
        this.tracks[kind].setClockMapping(mapping, nowMs),
    });
    this.publisher = publisher;
    return {
      handlePacket: (packet, nowMs) => {
        if (this.publisher === publisher) publisher.handlePacket(packet, nowMs);
      },
      leave: () => {
        if (this.publisher === publisher) this.publisher = undefined;
      },
    };
  }

  private addViewer(offer: Offer, sendPacket: SendPacket): RoomMember {
    const viewer = new Viewer(offer, sendPacket, this.tracks);
    this.viewers.add(viewer);
    return {
      handlePacket: (packet, nowMs) => viewer.handlePacket(packet, nowMs),
      leave: () => this.viewers.delete(viewer),
    };
  }

  private forwardMedia(kind: MediaKind, source: SourcePacket, nowMs: number): void {
    const packet = this.tracks[kind].addPacket(source, nowMs);
    this.lastMediaTimeMs = nowMs;
    if (kind === 'audio') {
      for (const viewer of this.viewers) viewer.audio.forwardPacket(packet);
      return;
    }
    if (source.hasMarker) this.hasVideoFrame = true;
    this.scheduler.enqueue((sendTimeMs) => {
      if (packet.isKeyframeStart) this.publisher?.cancelKeyframeRequest();
      for (const viewer of this.viewers) viewer.video.forwardPacket(packet, sendTimeMs);
    });
  }
}
