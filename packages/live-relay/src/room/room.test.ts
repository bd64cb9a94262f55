import fc from 'fast-check';
import { RtpPacket } from 'rtp.js/packets';
import { dataViewToNodeBuffer, nodeBufferToDataView } from 'rtp.js/utils';
import { describe, expect, it } from 'vitest';

import { OUTPUT_SSRC } from '../media';
import { encodeTransportFeedback } from '../rtp/transport-feedback';
import {
  writeNack,
  writePictureLoss,
  writeSenderReport,
  writeTransportFeedback,
} from '../rtp/write-rtcp';
import { RoomHarness } from '../testing/room-harness';
import { createTestOffer, PLAYOUT_DELAY_ID } from '../testing/test-offer';
import { createTestPacket, KEYFRAME_PAYLOAD, SOURCE_SSRCS } from '../testing/test-packets';

function createRoomWithPeers() {
  const harness = new RoomHarness();
  return { harness, publisher: harness.join('publisher'), viewer: harness.join('viewer') };
}

const createKeyframe = (sequenceNumber: number) =>
  createTestPacket('video', sequenceNumber, { payload: KEYFRAME_PAYLOAD });
const getSequenceNumbers = (messages: { sequenceNumber: number }[]) =>
  messages.map(({ sequenceNumber }) => sequenceNumber);

describe('forwarding', () => {
  it('starts video at a keyframe, and shares one request among the viewers that wait', () => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    harness.join('viewer');
    publisher.send(createTestPacket('video', 7));
    harness.advanceBy(400);
    expect(publisher.takeMessages('pictureLoss')).toHaveLength(1);
    expect(viewer.takeMedia('video')).toEqual([]);

    publisher.send(createKeyframe(8));
    publisher.send(createTestPacket('video', 9));
    harness.advanceBy(600);
    expect(getSequenceNumbers(viewer.takeMedia('video'))).toEqual([1, 2]);
    expect(publisher.takeMessages('pictureLoss')).toEqual([]);
  });

  it('uses the payload type of each viewer, and a playout delay of 400 to 2000 ms', () => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    const other = harness.join('viewer', createTestOffer('viewer').replaceAll('102', '125'));
    publisher.send(createKeyframe(0));

    const extension = new RtpPacket(nodeBufferToDataView(viewer.packets[0])).getExtension(
      PLAYOUT_DELAY_ID,
    );
    expect(dataViewToNodeBuffer(extension!).toString('hex')).toBe('0280c8');
    const expected = { hasMarker: true, payload: Buffer.from(KEYFRAME_PAYLOAD) };
    expect(viewer.takeMedia('video')).toMatchObject([{ ...expected, payloadType: 102 }]);
    expect(other.takeMedia('video')).toMatchObject([{ ...expected, payloadType: 125 }]);
  });

  it('sends only audio to a viewer that lacks the video codec', () => {
    const harness = new RoomHarness();
    const publisher = harness.join('publisher');
    const viewer = harness.join('viewer', createTestOffer('viewer').replaceAll('H264', 'AV1'));
    publisher.send(createKeyframe(0));
    publisher.send(createTestPacket('audio', 0));
    harness.advanceBy(100);
    expect(viewer.takeMessages('rtp')).toMatchObject([{ ssrc: OUTPUT_SSRC.audio }]);
    expect(publisher.takeMessages('pictureLoss')).toEqual([]);
  });

  it('continues sequence numbers and timestamps when the publisher reconnects', () => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    publisher.send(createTestPacket('audio', 65_535, { timestamp: 2 ** 32 - 960 }));
    publisher.send(createTestPacket('audio', 0, { timestamp: 0 }));
    harness.advanceBy(2000);
    harness.join('publisher').send(createTestPacket('audio', 30_000, { timestamp: 555 }));
    publisher.send(createTestPacket('audio', 1));

    expect(viewer.takeMedia('audio')).toMatchObject([
      { sequenceNumber: 1, timestamp: 0 },
      { sequenceNumber: 2, timestamp: 960 },
      { sequenceNumber: 3, timestamp: 96_960 },
    ]);
  });

  it('extrapolates sender reports onto the outgoing timestamps', () => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    publisher.send(createTestPacket('audio', 0, { timestamp: 5000 }));
    publisher.send(
      writeSenderReport(SOURCE_SSRCS.audio, {
        ntpSeconds: 100,
        ntpFraction: 0,
        rtpTimestamp: 5000,
      }),
    );
    harness.room.runTimers(harness.nowMs + 1500);
    expect(viewer.takeMessages('senderReport')).toMatchObject([
      {
        ssrc: OUTPUT_SSRC.audio,
        mapping: { ntpSeconds: 101, ntpFraction: 2 ** 31, rtpTimestamp: 72_000 },
      },
    ]);
  });

  it('ignores media that a viewer sends', () => {
    const { harness, viewer } = createRoomWithPeers();
    harness.join('viewer').send(createKeyframe(0));
    expect(viewer.packets).toEqual([]);
    expect(harness.room.hasVideoFrame).toBe(false);
  });
});

describe('loss recovery', () => {
  it('requests a missing packet until its RTX arrives, and forwards it once', () => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    publisher.send(createKeyframe(65_535));
    publisher.send(createTestPacket('video', 1));
    harness.advanceBy(100);
    const nack = { ssrc: SOURCE_SSRCS.video, sequenceNumbers: [0] };
    expect(publisher.takeMessages('nack')).toMatchObject([nack, nack]);

    for (const index of [0, 1])
      publisher.send(createTestPacket('rtx', index, { payload: [0, 0, 0x41, 9] }));
    harness.advanceBy(100);
    expect(publisher.takeMessages('nack')).toEqual([]);
    expect(viewer.takeMedia('video').slice(2)).toMatchObject([
      { sequenceNumber: 2, payload: Buffer.from([0x41, 9]) },
    ]);
  });

  it('requests a keyframe instead of the packets lost in an outage', () => {
    const harness = new RoomHarness();
    const publisher = harness.join('publisher');
    publisher.send(createKeyframe(0));
    harness.advanceBy(3000);
    publisher.send(createTestPacket('video', 100));
    harness.advanceBy(100);
    expect(publisher.packets).toEqual([writePictureLoss(SOURCE_SSRCS.video)]);
  });

  it('retransmits identical bytes to a viewer, within a budget', () => {
    const { publisher, viewer } = createRoomWithPeers();
    publisher.send(createKeyframe(50));
    const [original] = viewer.packets.splice(0);
    viewer.send(writeNack(OUTPUT_SSRC.video, new Array(250).fill(1)));
    expect(viewer.packets).toEqual(new Array(100).fill(original));
  });

  it('retransmits audio only before its playout time', () => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    publisher.send(createTestPacket('audio', 0));
    harness.advanceBy(500);
    publisher.send(createTestPacket('audio', 1));
    viewer.packets.length = 0;
    viewer.send(writeNack(OUTPUT_SSRC.audio, [1, 2, 3]));
    expect(getSequenceNumbers(viewer.takeMedia('audio'))).toEqual([2]);
  });

  it('reports arrival times to the publisher', () => {
    const { harness, publisher } = createRoomWithPeers();
    publisher.send(createTestPacket('audio', 0, { transportSequenceNumber: 5 }));
    harness.nowMs += 3;
    publisher.send(createTestPacket('video', 0, { transportSequenceNumber: 7 }));
    harness.advanceBy(200);
    const arrivals = [
      { sequenceNumber: 5, arrivalTimeMs: 1000 },
      { sequenceNumber: 7, arrivalTimeMs: 1003 },
    ];
    expect(publisher.takeMessages('transportFeedback')).toMatchObject([{ arrivals }]);
  });
});

it('keeps forwarding after corrupted packets from both roles', () => {
  const validPackets = [
    createKeyframe(1),
    createTestPacket('audio', 2, { transportSequenceNumber: 9 }),
    createTestPacket('rtx', 3),
    writeNack(OUTPUT_SSRC.video, [1, 2]),
    writePictureLoss(OUTPUT_SSRC.video),
    writeSenderReport(SOURCE_SSRCS.video, {
      ntpSeconds: 2 ** 32 - 1,
      ntpFraction: 2 ** 32 - 1,
      rtpTimestamp: 1,
    }),
    writeTransportFeedback(OUTPUT_SSRC.video, encodeTransportFeedback(1, [5, undefined, 900], 0)),
  ];
  const packetArbitrary = fc
    .tuple(
      fc.constantFrom(...validPackets),
      fc.array(fc.tuple(fc.nat(31), fc.nat(255)), { maxLength: 3 }),
      fc.nat(120),
    )
    .map(([valid, edits, length]) => {
      const packet = Buffer.from(valid);
      for (const [index, value] of edits) packet[index] = value;
      return packet.subarray(0, length);
    });
  const property = fc.property(fc.array(packetArbitrary, { minLength: 30 }), (packets) => {
    const { harness, publisher, viewer } = createRoomWithPeers();
    for (const packet of packets) {
      publisher.send(packet);
      viewer.send(packet);
      harness.advanceBy(60);
    }
    viewer.packets.length = 0;
    harness.join('publisher').send(createTestPacket('audio', 0));
    expect(viewer.takeMedia('audio')).toHaveLength(1);
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
