// A packet is serialized once. The few header bytes that differ between viewers are overwritten
// before each send, so fan-out allocates nothing.
import { type MediaKind, OUTPUT_SSRC } from '../media';
import { wrapSequenceNumber } from './sequence-number';

/** Viewers buffer at least this long, which leaves time to retransmit lost packets. */
export const MIN_PLAYOUT_DELAY_MS = 400;
const MAX_PLAYOUT_DELAY_MS = 2000;
const PLAYOUT_DELAY_VALUE = ((MIN_PLAYOUT_DELAY_MS / 10) << 12) | (MAX_PLAYOUT_DELAY_MS / 10);

const VERSION_BITS = 0x80;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const MARKER_BIT = 0x80;
/** The one-byte extension profile (RFC 8285) with a length of two words. */
const EXTENSION_HEADER = 0xbede0002;
const PLAYOUT_DELAY_OFFSET = 16;
const TRANSPORT_CC_OFFSET = 20;
const HEADER_SIZE_BYTES: Record<MediaKind, number> = { audio: 12, video: 24 };
const MAX_PADDING_BYTES = 255;

interface PacketContent {
  timestamp: number;
  hasMarker: boolean;
  payload: Buffer;
}

export function createOutboundPacket(kind: MediaKind, content: PacketContent): Buffer {
  const packet = Buffer.alloc(HEADER_SIZE_BYTES[kind] + content.payload.length);
  packet.writeUInt8(kind === 'video' ? VERSION_BITS | EXTENSION_BIT : VERSION_BITS, 0);
  packet.writeUInt8(content.hasMarker ? MARKER_BIT : 0, 1);
  packet.writeUInt32BE(content.timestamp, 4);
  packet.writeUInt32BE(OUTPUT_SSRC[kind], 8);
  if (kind === 'video') packet.writeUInt32BE(EXTENSION_HEADER, 12);
  content.payload.copy(packet, HEADER_SIZE_BYTES[kind]);
  return packet;
}

/** Returns a video packet that holds only padding, which a receiver acknowledges and discards. */
export function createPaddingPacket(timestamp: number): Buffer {
  const payload = Buffer.alloc(MAX_PADDING_BYTES, MAX_PADDING_BYTES);
  const packet = createOutboundPacket('video', { timestamp, hasMarker: false, payload });
  packet.writeUInt8(packet.readUInt8(0) | PADDING_BIT, 0);
  return packet;
}

export function setHeaderFields(packet: Buffer, payloadType: number, sequenceNumber: number): void {
  packet.writeUInt8((packet.readUInt8(1) & MARKER_BIT) | payloadType, 1);
  packet.writeUInt16BE(wrapSequenceNumber(sequenceNumber), 2);
}

/**
 * Writes the extensions that the viewer negotiated, and padding for the others. The transport-wide
 * sequence number repeats the RTP one: a retransmission reuses its SRTP nonce, so it must be
 * identical to the original.
 */
export function setVideoExtensions(
  packet: Buffer,
  { playoutDelayId, transportCcId }: { playoutDelayId?: number; transportCcId?: number },
): void {
  const playoutDelay = playoutDelayId && (playoutDelayId << 28) | (2 << 24) | PLAYOUT_DELAY_VALUE;
  const transportCc =
    transportCcId && (transportCcId << 28) | (1 << 24) | (packet.readUInt16BE(2) << 8);
  packet.writeInt32BE(playoutDelay ?? 0, PLAYOUT_DELAY_OFFSET);
  packet.writeInt32BE(transportCc ?? 0, TRANSPORT_CC_OFFSET);
}
