import { describe, expect, it } from 'vitest';

import { OUTPUT_SSRC } from '../media';
import { parsePacket } from '../rtp/parse-packet';
import { encodeTransportFeedback } from '../rtp/transport-feedback';
import { writeNack, writeTransportFeedback } from '../rtp/write-rtcp';
import { RoomHarness } from '../testing/room-harness';
import { createTestPacket, KEYFRAME_PAYLOAD } from '../testing/test-packets';

const STEP_MS = 20;
const VIDEO_PACKETS_PER_STEP = 4;
const SLICE_PAYLOAD = new Array(1200).fill(0x41);

/** Streams 1.9 Mbps of video, and audio, to one viewer over a simulated link. */
function createSimulation() {
  const harness = new RoomHarness();
  const publisher = harness.join('publisher');
  const viewer = harness.join('viewer');
  let stepIndex = 0;
  let linkBusyUntilMs = 0;

  function publishStep() {
    const isKeyframe = publisher.takeMessages('pictureLoss').length > 0;
    publisher.send(createTestPacket('audio', stepIndex));
    for (let index = 0; index < VIDEO_PACKETS_PER_STEP; index++) {
      const payload = isKeyframe && index === 0 ? KEYFRAME_PAYLOAD : SLICE_PAYLOAD;
      publisher.send(
        createTestPacket('video', stepIndex * VIDEO_PACKETS_PER_STEP + index, { payload }),
      );
    }
    stepIndex++;
  }

  /** One packet in lossPeriod is lost. Returns the media that the relay sent. */
  return function simulate(
    durationMs: number,
    { capacityBps = 1e7, lossPeriod = Infinity, isDown = false } = {},
  ) {
    const sent = { audioCount: 0, videoPayloads: [] as Buffer[], sequenceNumbers: [] as number[] };
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      harness.advanceBy(STEP_MS);
      publishStep();
      for (const packet of viewer.packets.splice(0)) {
        const [{ ssrc, sequenceNumber, payload }] = parsePacket(packet);
        if (ssrc === OUTPUT_SSRC.audio) {
          sent.audioCount++;
          continue;
        }
        sent.sequenceNumbers.push(sequenceNumber);
        if (payload.length > 0) sent.videoPayloads.push(payload);
        if (isDown) continue;
        linkBusyUntilMs =
          Math.max(linkBusyUntilMs, harness.nowMs) + (packet.length * 8000) / capacityBps;
        viewer.send(
          sequenceNumber % lossPeriod === 0
            ? writeNack(ssrc, [sequenceNumber])
            : writeTransportFeedback(
                ssrc,
                encodeTransportFeedback(sequenceNumber, [linkBusyUntilMs], 0),
              ),
        );
      }
      // Retransmissions are not simulated.
      viewer.packets.length = 0;
    }
    return sent;
  };
}

describe('video on a viewer link', () => {
  it('keeps flowing at 5% loss', () => {
    const simulate = createSimulation();
    simulate(1000);
    expect(simulate(4000, { lossPeriod: 20 }).videoPayloads).toHaveLength(800);
  });

  it.each([
    ['queuing delay', 300, { capacityBps: 700_000 }],
    ['heavy loss', 400, { lossPeriod: 3 }],
    ['missing feedback', 1100, { isDown: true }],
  ])('pauses on %s within %i ms, while audio continues', (_cause, reactionMs, link) => {
    const simulate = createSimulation();
    simulate(2000);
    simulate(reactionMs, link);
    expect(simulate(4000, link)).toMatchObject({ audioCount: 200, videoPayloads: [] });
  });

  it('resumes at a keyframe, with no sequence gap, once a probe finds capacity', () => {
    const simulate = createSimulation();
    const periods = [simulate(2000), simulate(3000, { capacityBps: 700_000 }), simulate(1500)];

    expect(periods[2].videoPayloads[0]).toEqual(Buffer.from(KEYFRAME_PAYLOAD));
    const sequenceNumbers = periods.flatMap((period) => period.sequenceNumbers);
    expect(sequenceNumbers).toEqual(sequenceNumbers.map((_, index) => index + 1));
    expect(simulate(1000).videoPayloads).toHaveLength(200);
  });
});
