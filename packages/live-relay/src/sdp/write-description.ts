import { type MediaAttributes, write } from 'sdp-transform';

import type { MediaKind } from '../media';
import type { TransportCredentials } from './credentials';

export type SectionAttributes = MediaAttributes & { type: MediaKind; mid: string };

/** Serializes a session description whose sections share one transport. */
export function writeDescription(
  credentials: TransportCredentials,
  sections: SectionAttributes[],
): string {
  return write({
    version: 0,
    origin: {
      username: '-',
      sessionId: 1,
      sessionVersion: 1,
      netType: 'IN',
      ipVer: 4,
      address: '0.0.0.0',
    },
    name: '-',
    timing: { start: 0, stop: 0 },
    groups: [{ type: 'BUNDLE', mids: sections.map(({ mid }) => mid).join(' ') }],
    media: sections.map((section) => ({
      port: 9,
      protocol: 'UDP/TLS/RTP/SAVPF',
      payloads: section.rtp.map(({ payload }) => payload).join(' '),
      connection: { version: 4, ip: '0.0.0.0' },
      rtcpMux: 'rtcp-mux',
      rtcpRsize: 'rtcp-rsize',
      ...credentials,
      ...section,
    })),
  });
}
