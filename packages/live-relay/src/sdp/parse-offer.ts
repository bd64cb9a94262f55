import { type MediaDescription, parse, parseParams } from 'sdp-transform';
import { z } from 'zod';

import { RelayError } from '../errors';
import { type CodecName, MEDIA_KINDS, type MediaKind, type PeerRole } from '../media';
import { readCredentials, type TransportCredentials } from './credentials';

export const TRANSPORT_CC_URI =
  'http://www.ietf.org/id/draft-holmer-rmcat-transport-wide-cc-extensions-01';
export const PLAYOUT_DELAY_URI = 'http://www.webrtc.org/experiments/rtp-hdrext/playout-delay';

/** Bounds the backtracking of sdp-transform's line patterns. */
const MAX_LINE_LENGTH = 1024;

/** In order of preference. Phones encode and decode H.264 in hardware. */
const CODEC_NAMES: Record<MediaKind, CodecName[]> = { audio: ['opus'], video: ['H264', 'VP8'] };

/** Payload types 64 to 95 collide with RTCP packet types on a multiplexed transport (RFC 5761). */
const payloadTypeSchema = z.union([z.int().min(0).max(63), z.int().min(96).max(127)]);
const oneByteExtensionIdSchema = z.int().min(1).max(14);
const sectionHeaderSchema = z.object({
  type: z.enum(MEDIA_KINDS),
  mid: z.union([z.string().regex(/^[\w-]{1,32}$/), z.int()]).transform(String),
});

export interface OfferedCodec {
  name: CodecName;
  payloadType: number;
  rtxPayloadType?: number;
}

export interface OfferedSection {
  kind: MediaKind;
  mid: string;
  /** One codec for a publisher; every supported codec for a viewer. */
  codecs: [OfferedCodec, ...OfferedCodec[]];
  transportCcId?: number;
  playoutDelayId?: number;
}

export interface Offer {
  role: PeerRole;
  credentials: TransportCredentials;
  /** In the offer's order, which the answer must keep. */
  sections: OfferedSection[];
  audio: OfferedSection;
  video: OfferedSection;
}

function isConstrainedBaseline(section: MediaDescription, payloadType: number): boolean {
  const format = section.fmtp.find(({ payload }) => payload === payloadType);
  const config = String(format?.config);
  return /packetization-mode=1/.test(config) && /profile-level-id=42[4ce]0/i.test(config);
}

function findCodec(section: MediaDescription, name: CodecName): OfferedCodec | undefined {
  const mapping = section.rtp.find(
    ({ codec, payload }) =>
      String(codec).toLowerCase() === name.toLowerCase() &&
      (name !== 'H264' || isConstrainedBaseline(section, payload)),
  );
  if (!mapping) return undefined;
  const rtxFormat = section.fmtp.find(
    ({ config }) => parseParams(String(config)).apt === mapping.payload,
  );
  return {
    name,
    payloadType: payloadTypeSchema.parse(mapping.payload),
    rtxPayloadType: payloadTypeSchema.optional().parse(rtxFormat?.payload),
  };
}

function findExtensionId(section: MediaDescription, uri: string): number | undefined {
  const extension = section.ext?.find((candidate) => candidate.uri === uri);
  return oneByteExtensionIdSchema.safeParse(extension?.value).data;
}

function readSection(section: MediaDescription, role: PeerRole): OfferedSection {
  const { type: kind, mid } = sectionHeaderSchema.parse(section);
  const isPublisher = role === 'publisher';
  const { direction = 'sendrecv' } = section;
  if (direction !== 'sendrecv' && direction !== (isPublisher ? 'sendonly' : 'recvonly')) {
    throw new Error(`${kind} direction ${direction} is invalid for role ${role}`);
  }
  const [codec, ...otherCodecs] = CODEC_NAMES[kind].flatMap(
    (name) => findCodec(section, name) ?? [],
  );
  if (!codec) {
    throw new Error(`${kind} section offers none of ${CODEC_NAMES[kind].join(', ')}`);
  }
  const isViewerVideo = !isPublisher && kind === 'video';
  return {
    kind,
    mid,
    codecs: isPublisher ? [codec] : [codec, ...otherCodecs],
    transportCcId:
      isPublisher || isViewerVideo ? findExtensionId(section, TRANSPORT_CC_URI) : undefined,
    playoutDelayId: isViewerVideo ? findExtensionId(section, PLAYOUT_DELAY_URI) : undefined,
  };
}

function readOffer(sdp: string, role: PeerRole): Offer {
  if (sdp.split('\n').some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new Error(`a line exceeds MAX_LINE_LENGTH (${MAX_LINE_LENGTH})`);
  }
  const description = parse(sdp);
  const sections = description.media.map((section) => readSection(section, role));
  const audio = sections.find(({ kind }) => kind === 'audio');
  const video = sections.find(({ kind }) => kind === 'video');
  if (!audio || !video || sections.length !== 2 || audio.mid === video.mid) {
    throw new Error('expected one audio and one video section with distinct mids');
  }
  if (!description.groups?.some(({ type }) => type === 'BUNDLE')) {
    throw new Error('expected a BUNDLE group');
  }
  return { role, credentials: readCredentials(description), sections, audio, video };
}

/**
 * Reduces an untrusted WHIP or WHEP offer to validated values, or throws `invalid_offer`.
 * Candidates are dropped, so the relay sends only to addresses that passed an ICE check.
 */
export function parseOffer(sdp: string, role: PeerRole): Offer {
  try {
    return readOffer(sdp, role);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new RelayError('invalid_offer', `offer is invalid: ${reason}`, { cause: error });
  }
}
