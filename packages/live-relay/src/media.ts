export const MEDIA_KINDS = ['audio', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type CodecName = 'opus' | 'H264' | 'VP8';
export type PeerRole = 'publisher' | 'viewer';

export const CLOCK_RATE_HZ: Record<MediaKind, number> = { audio: 48_000, video: 90_000 };

/** Viewers receive these SSRCs, whichever publisher is connected. */
export const OUTPUT_SSRC: Record<MediaKind, number> = { audio: 1001, video: 1002 };

/** Encrypts and sends one RTP or RTCP packet. The buffer may be reused after the call. */
export type SendPacket = (packet: Buffer) => void;
