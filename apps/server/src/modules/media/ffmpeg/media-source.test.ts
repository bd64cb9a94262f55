import { expect, it } from 'vitest';

import { probeMediaSource } from './media-source';
import { isHdrTransfer } from './tone-mapping';

/** ffmpeg 5.1 cannot encode Dolby Vision, so the runner returns ffprobe's report of such a file. */
function probeDolbyVision(profile: number) {
  const stream = {
    index: 0,
    codec_type: 'video',
    codec_name: 'hevc',
    width: 1920,
    height: 1080,
    pix_fmt: 'yuv420p10le',
    color_transfer: 'arib-std-b67',
    disposition: { default: 1, attached_pic: 0 },
    side_data_list: [{ dv_profile: profile }],
  };
  const report = { streams: [stream], format: { format_name: 'mov,mp4' } };
  return probeMediaSource(
    { runFfprobe: async () => ({ stdout: JSON.stringify(report) }) },
    'source',
  );
}

it('accepts Dolby Vision profile 8 as HDR video', async () => {
  const { videoStream } = await probeDolbyVision(8);
  expect(isHdrTransfer(videoStream.color_transfer)).toBe(true);
});

it('rejects Dolby Vision profile 5 as unsupported_codec', async () => {
  await expect(probeDolbyVision(5)).rejects.toMatchObject({ failureCode: 'unsupported_codec' });
});
