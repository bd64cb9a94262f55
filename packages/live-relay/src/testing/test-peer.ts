import { Audio, PeerConnection, Video } from 'node-datachannel';

import { MEDIA_KINDS, type MediaKind, OUTPUT_SSRC, type PeerRole } from '../media';
import {
  createTestPacket,
  KEYFRAME_PAYLOAD,
  PAYLOAD_TYPES,
  SOURCE_SSRCS,
  TRANSPORT_CC_ID,
} from './test-packets';
import { ArrivalRecorder } from '../publisher/arrival-recorder';
import { parsePacket } from '../rtp/parse-packet';
import { writeTransportFeedback } from '../rtp/write-rtcp';
import { TRANSPORT_CC_URI } from '../sdp/parse-offer';

const FEEDBACK_INTERVAL_MS = 100;

export interface TestPeer {
  offer: string;
  /** The payload bytes received so far. */
  byteCounts: Record<MediaKind, number>;
  /** Resolves once media can flow. */
  acceptAnswer(answer: string): Promise<void>;
  /** Sends one audio packet or one keyframe. */
  sendMedia(kind: MediaKind): void;
  sendPacket(packet: Buffer): void;
  isOpen(): boolean;
  close(): void;
}

/** Returns a WHIP or WHEP client on loopback. It has no codecs, but sends feedback as a browser does. */
export function createTestPeer(role: PeerRole): TestPeer {
  const connection = new PeerConnection(role, { iceServers: [], bindAddress: '127.0.0.1' });
  const direction = role === 'publisher' ? 'SendOnly' : 'RecvOnly';
  const media = { audio: new Audio('0', direction), video: new Video('1', direction) };
  media.audio.addOpusCodec(PAYLOAD_TYPES.audio);
  media.video.addH264Codec(PAYLOAD_TYPES.video);
  media.video.parseSdpLine(`a=extmap:${TRANSPORT_CC_ID} ${TRANSPORT_CC_URI}`);
  if (role === 'publisher') for (const kind of MEDIA_KINDS) media[kind].addSSRC(SOURCE_SSRCS[kind]);
  const tracks = {
    audio: connection.addTrack(media.audio),
    video: connection.addTrack(media.video),
  };
  const opened = new Promise<void>((resolve) => tracks.video.onOpen(resolve));

  const byteCounts = { audio: 0, video: 0 };
  const sentCounts = { audio: 0, video: 0 };
  const arrivalRecorder = new ArrivalRecorder();
  for (const kind of MEDIA_KINDS) {
    tracks[kind].onClosed(() => undefined);
    tracks[kind].onMessage((packet) => {
      const [message] = parsePacket(packet, TRANSPORT_CC_ID);
      if (message?.type !== 'rtp') return;
      byteCounts[kind] += message.payload.length;
      if (message.transportSequenceNumber === undefined) return;
      arrivalRecorder.recordArrival(message.transportSequenceNumber, performance.now());
    });
  }

  function sendPacket(packet: Buffer): void {
    try {
      tracks.video.sendMessageBinary(packet);
    } catch {
      // The relay has closed the connection, or SRTP refuses to protect the packet.
    }
  }

  const feedbackTimer = setInterval(() => {
    const body = arrivalRecorder.flushFeedback();
    if (body) sendPacket(writeTransportFeedback(OUTPUT_SSRC.video, body));
  }, FEEDBACK_INTERVAL_MS);

  connection.setLocalDescription('offer');
  return {
    offer: connection.localDescription()?.sdp ?? '',
    byteCounts,
    acceptAnswer(answer) {
      connection.setRemoteDescription(answer, 'answer');
      return opened;
    },
    sendMedia: (kind) =>
      sendPacket(createTestPacket(kind, sentCounts[kind]++, { payload: KEYFRAME_PAYLOAD })),
    sendPacket,
    isOpen: () => tracks.video.isOpen(),
    close() {
      clearInterval(feedbackTimer);
      for (const kind of MEDIA_KINDS) tracks[kind].close();
      connection.close();
    },
  };
}
