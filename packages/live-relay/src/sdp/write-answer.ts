import type { MediaAttributes } from 'sdp-transform';

import { CLOCK_RATE_HZ, type CodecName, OUTPUT_SSRC, type PeerRole } from '../media';
import type { TransportCredentials } from './credentials';
import {
  type Offer,
  type OfferedSection,
  PLAYOUT_DELAY_URI,
  TRANSPORT_CC_URI,
} from './parse-offer';
import { type SectionAttributes, writeDescription } from './write-description';

export interface CandidateAddress {
  ip: string;
  port: number;
}

const STREAM_ID = 'live';
const HOST_CANDIDATE_PRIORITY = 2_130_706_431;

/** The answer's parameters configure the publisher's encoders. Opus defaults to 32 kbps mono. */
const FORMAT_PARAMETERS: Record<CodecName, string> = {
  opus: 'stereo=1;sprop-stereo=1;maxaveragebitrate=256000;maxplaybackrate=48000;usedtx=0',
  H264: 'level-asymmetry-allowed=1;packetization-mode=1;profile-level-id=42e01f;x-google-start-bitrate=1500',
  VP8: 'x-google-start-bitrate=1500',
};

function describeSection(section: OfferedSection, role: PeerRole): SectionAttributes {
  const { kind, mid, codecs, transportCcId, playoutDelayId } = section;
  const rate = CLOCK_RATE_HZ[kind];
  const feedbackTypes = [
    { type: 'nack' },
    ...(kind === 'video' ? [{ type: 'nack', subtype: 'pli' }] : []),
    ...(transportCcId ? [{ type: 'transport-cc' }] : []),
  ];
  const attributes: SectionAttributes = {
    type: kind,
    mid,
    rtp: codecs.map(({ name, payloadType }) => ({
      payload: payloadType,
      codec: name,
      rate,
      encoding: kind === 'audio' ? 2 : undefined,
    })),
    fmtp: codecs.map(({ name, payloadType }) => ({
      payload: payloadType,
      config: FORMAT_PARAMETERS[name],
    })),
    rtcpFb: codecs.flatMap(({ payloadType }) =>
      feedbackTypes.map((feedback) => ({ payload: payloadType, ...feedback })),
    ),
    ext: [
      ...(transportCcId ? [{ value: transportCcId, uri: TRANSPORT_CC_URI }] : []),
      ...(playoutDelayId ? [{ value: playoutDelayId, uri: PLAYOUT_DELAY_URI }] : []),
    ],
  };
  if (role === 'viewer') {
    return {
      ...attributes,
      direction: 'sendonly',
      msid: [{ id: STREAM_ID, appdata: kind }],
      ssrcs: [{ id: OUTPUT_SSRC[kind], attribute: 'cname', value: STREAM_ID }],
    };
  }
  for (const { payloadType, rtxPayloadType } of codecs) {
    if (rtxPayloadType === undefined) continue;
    attributes.rtp.push({ payload: rtxPayloadType, codec: 'rtx', rate });
    attributes.fmtp.push({ payload: rtxPayloadType, config: `apt=${payloadType}` });
  }
  return { ...attributes, direction: 'recvonly' };
}

export function writeAnswer(
  offer: Offer,
  credentials: TransportCredentials,
  addresses: CandidateAddress[],
): string {
  const candidates: MediaAttributes['candidates'] = addresses.map((address, index) => ({
    ...address,
    foundation: String(index + 1),
    component: 1,
    transport: 'udp',
    priority: HOST_CANDIDATE_PRIORITY - index * 256,
    type: 'host',
  }));
  return writeDescription(
    credentials,
    offer.sections.map((section) => ({
      ...describeSection(section, offer.role),
      candidates,
      endOfCandidates: 'end-of-candidates',
    })),
  );
}
