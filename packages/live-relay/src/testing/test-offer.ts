import type { PeerRole } from '../media';
import { PAYLOAD_TYPES, TRANSPORT_CC_ID } from './test-packets';
import { PLAYOUT_DELAY_URI, TRANSPORT_CC_URI } from '../sdp/parse-offer';

export const PLAYOUT_DELAY_ID = 12;

/** Returns an offer in the shape of libwebrtc's, in which VP8 precedes two H.264 profiles. */
export function createTestOffer(role: PeerRole): string {
  const { audio, video, rtx } = PAYLOAD_TYPES;
  const createSectionLines = (mid: number): string[] => [
    'c=IN IP4 0.0.0.0',
    'a=candidate:1 1 udp 2122260223 127.0.0.1 9 typ host',
    'a=ice-ufrag:4821',
    'a=ice-pwd:abcdefghijklmnopqrstuv+/',
    `a=fingerprint:sha-256 ${new Array(32).fill('AB').join(':')}`,
    'a=setup:actpass',
    `a=mid:${mid}`,
    `a=extmap:${TRANSPORT_CC_ID} ${TRANSPORT_CC_URI}`,
    role === 'publisher' ? 'a=sendonly' : 'a=recvonly',
    'a=rtcp-mux',
  ];
  return [
    'v=0',
    'o=- 1 2 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    'a=group:BUNDLE 0 1',
    `m=audio 9 UDP/TLS/RTP/SAVPF ${audio}`,
    ...createSectionLines(0),
    `a=rtpmap:${audio} opus/48000/2`,
    `m=video 9 UDP/TLS/RTP/SAVPF 96 100 ${video} ${rtx}`,
    ...createSectionLines(1),
    `a=extmap:${PLAYOUT_DELAY_ID} ${PLAYOUT_DELAY_URI}`,
    'a=rtpmap:96 VP8/90000',
    'a=rtpmap:100 H264/90000',
    'a=fmtp:100 packetization-mode=1;profile-level-id=640c34',
    `a=rtpmap:${video} H264/90000`,
    `a=fmtp:${video} packetization-mode=1;profile-level-id=42e034`,
    `a=rtpmap:${rtx} rtx/90000`,
    `a=fmtp:${rtx} apt=${video}`,
    '',
  ].join('\r\n');
}
