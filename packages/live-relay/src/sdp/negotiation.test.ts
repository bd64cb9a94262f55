import fc from 'fast-check';
import { parse } from 'sdp-transform';
import { describe, expect, it } from 'vitest';

import { RelayError } from '../errors';
import type { PeerRole } from '../media';
import { parseOffer } from './parse-offer';
import { writeAnswer } from './write-answer';
import { createTestOffer } from '../testing/test-offer';

const PUBLISHER_OFFER = createTestOffer('publisher');

function negotiate(sdp: string, role: PeerRole) {
  const offer = parseOffer(sdp, role);
  return parse(writeAnswer(offer, offer.credentials, [{ ip: '127.0.0.1', port: 4002 }]));
}

describe('negotiation', () => {
  it('asks a publisher for 256 kbps stereo Opus and baseline H.264, both with NACK', () => {
    const [audio, video] = negotiate(PUBLISHER_OFFER, 'publisher').media;
    expect(audio.fmtp[0].config).toMatch(/^stereo=1;.*maxaveragebitrate=256000;.*usedtx=0/);
    expect(audio.rtcpFb).toContainEqual({ payload: 111, type: 'nack' });
    expect(video).toMatchObject({ payloads: '102 103', direction: 'recvonly' });
    expect(video.candidates).toMatchObject([{ ip: '127.0.0.1', port: 4002 }]);
  });

  it('selects VP8 for a publisher without baseline H.264', () => {
    const { media } = negotiate(PUBLISHER_OFFER.replace('42e034', '4d001f'), 'publisher');
    expect(media[1].rtp).toEqual([{ payload: 96, codec: 'VP8', rate: 90_000 }]);
  });

  it('offers a viewer both video codecs, in one stream with the audio', () => {
    const [audio, video] = negotiate(createTestOffer('viewer'), 'viewer').media;
    expect(video).toMatchObject({ payloads: '102 96', direction: 'sendonly' });
    expect(video.msid[0].id).toBe(audio.msid[0].id);
  });

  it('reads LF line endings and session-level credentials', () => {
    const fingerprint = /a=fingerprint.*\r\n/.exec(PUBLISHER_OFFER)![0];
    const sdp = PUBLISHER_OFFER.replaceAll(fingerprint, '').replace('a=group', `${fingerprint}$&`);
    expect(parseOffer(sdp.replaceAll('\r', ''), 'publisher')).toEqual(
      parseOffer(PUBLISHER_OFFER, 'publisher'),
    );
  });

  it.each([
    ['empty text', ''],
    ['no video section', PUBLISHER_OFFER.split('m=video')[0]],
    ['a data channel', `${PUBLISHER_OFFER}m=application 9 UDP/DTLS/SCTP webrtc-datachannel\r\n`],
    ['equal mids', PUBLISHER_OFFER.replace('a=mid:1', 'a=mid:0')],
    ['no bundle', PUBLISHER_OFFER.replace('BUNDLE', 'LS')],
    ['the direction of a viewer', createTestOffer('viewer')],
    ['no Opus', PUBLISHER_OFFER.replace('opus', 'G722')],
    ['a payload type in the RTCP range', PUBLISHER_OFFER.replaceAll('111', '72')],
    ['a short fingerprint', PUBLISHER_OFFER.replace('AB:', '')],
    ['a NUL in the ICE password', PUBLISHER_OFFER.replace('abc', 'a\0c')],
    ['an overlong line', `${PUBLISHER_OFFER}a=ssrc:${'1 '.repeat(20_000)}`],
  ])('rejects an offer with %s', (_description, sdp) => {
    expect(() => parseOffer(sdp, 'publisher')).toThrow(
      expect.objectContaining({ code: 'invalid_offer' }),
    );
  });

  it('either rejects a mutated offer or answers it with two sections', () => {
    const editArbitrary = fc.tuple(
      fc.nat(PUBLISHER_OFFER.length),
      fc.nat(20),
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('\r\n', '-1', '1e99', 'm=', ' ', ':'),
      ),
    );
    const property = fc.property(fc.array(editArbitrary, { maxLength: 4 }), (edits) => {
      const sdp = edits.reduce(
        (text, [index, length, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + length),
        PUBLISHER_OFFER,
      );
      try {
        return negotiate(sdp, 'publisher').media.length === 2;
      } catch (error) {
        return error instanceof RelayError;
      }
    });
    fc.assert(property, { seed: 8, numRuns: 500 });
  });
});
