import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planVideoCopy } from './copy-plan';
import { planVideoEncode } from './encode-plan';

const FULL_SPAN = { startMs: 0, durationMs: 10_000 };
const MIRROR_MATRIX = '\n00000000: -65536 0 0\n00000001: 0 65536 0\n00000002: 0 0 1073741824\n';

/** Returns a 10 s source with a keyframe each second. hasBFrames swaps each later pair of frames. */
function createSource({
  frameRate = 30,
  bitrateKbps = 5000,
  hasBFrames = false,
  hiddenMs = 0,
  ...stream
} = {}) {
  const videoPackets = Array.from({ length: Math.round(10 * frameRate) }, (_, index) => {
    const groupIndex = index % Math.round(frameRate);
    const isSwapped = hasBFrames && groupIndex > 0 && groupIndex < frameRate - 1;
    const frameIndex = isSwapped ? index + (groupIndex % 2 === 1 ? 1 : -1) : index;
    const timeMs = (frameIndex * 1000) / frameRate - hiddenMs;
    return {
      timeMs,
      sizeBytes: (bitrateKbps * 125) / frameRate,
      isKeyframe: groupIndex === 0,
      isHidden: timeMs < 0,
    };
  });
  const videoStream = {
    codec_name: 'h264',
    profile: 'High',
    pix_fmt: 'yuv420p',
    color_transfer: 'bt709',
    field_order: 'progressive',
    sample_aspect_ratio: '1:1',
    width: 1280,
    height: 720,
    side_data_list: [],
    ...stream,
  };
  return { container: 'mov', videoStream, videoPackets, videoEndMs: 10_000 - hiddenMs };
}

describe('planVideoCopy', () => {
  it.each([
    {},
    { hasBFrames: true },
    { frameRate: 60, bitrateKbps: 5999, width: 1920, height: 1080 },
  ])('copies the whole of a source with %o', (options) => {
    const source = createSource(options);
    expect(planVideoCopy(source, FULL_SPAN)?.frameCount).toBe(source.videoPackets.length);
  });

  it.each([
    { codec_name: 'hevc' },
    { profile: 'High 10' },
    { color_transfer: 'arib-std-b67' },
    { pix_fmt: 'yuvj420p' },
    { sample_aspect_ratio: '4:3' },
    { field_order: 'tt' },
    { width: 3840, height: 2160 },
    { frameRate: 120 },
    { bitrateKbps: 6001 },
    { hiddenMs: 100 },
    { side_data_list: [{ displaymatrix: MIRROR_MATRIX }] },
  ])('does not copy a source with %j', (options) => {
    expect(planVideoCopy(createSource(options), FULL_SPAN)).toBeNull();
  });

  it.each([9980, 10_200])('copies a source whose player reports %i ms', (durationMs) => {
    expect(
      planVideoCopy(createSource({ hasBFrames: true }), { startMs: 0, durationMs }),
    ).not.toBeNull();
  });

  it('a copy of a trimmed span holds exactly the frames that fit in it', () => {
    let copyCount = 0;
    const spanArbitrary = fc.record({
      startMs: fc.constantFrom(0, 20, 999, 1000, 1500, 3000),
      durationMs: fc.integer({ min: 3000, max: 6000 }),
    });
    const property = fc.property(spanArbitrary, fc.boolean(), (span, hasBFrames) => {
      const source = createSource({ hasBFrames });
      const plan = planVideoCopy(source, span);
      if (!plan) return;
      copyCount++;
      const timesMs = source.videoPackets.map((packet) => packet.timeMs);
      const endMs = span.startMs + span.durationMs;
      expect(timesMs.slice(timesMs.indexOf(plan.keyframeTimeMs)).slice(0, plan.frameCount)).toEqual(
        timesMs.filter(
          (timeMs) => timeMs >= span.startMs - 1 && timeMs + 1000 / 30 <= endMs + 1.001,
        ),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
    expect(copyCount).toBeGreaterThan(100);
  });
});

describe('planVideoEncode', () => {
  it.each([
    [{ width: 1920, height: 1080, side_data_list: [{ rotation: -90 }] }, 720, 1280],
    [{ width: 7680, height: 4320 }, 1280, 720],
    [{ width: 640, height: 480 }, 640, 480],
    [{ width: 720, height: 576, sample_aspect_ratio: '64:45' }, 1024, 576],
    [{ width: 8000, height: 4 }, 1920, 2],
  ])('scales %j to %i × %i', (stream, widthPx, heightPx) => {
    expect(planVideoEncode(createSource(stream), FULL_SPAN)).toMatchObject({ widthPx, heightPx });
  });

  it.each([
    [15, 30],
    [25, 25],
    [29.97, 30],
    [59.94, 60],
    [120, 60],
  ])('converts %d fps to %i fps', (frameRate, expected) => {
    expect(planVideoEncode(createSource({ frameRate }), FULL_SPAN).frameRate).toBe(expected);
  });
});
