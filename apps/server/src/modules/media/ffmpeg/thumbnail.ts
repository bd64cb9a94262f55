import path from 'node:path';

import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { buildSeekArgs, type FfmpegRunner } from './ffmpeg-runner';
import { fitFrameSize, type FrameSize } from './frame-geometry';
import { VIDEO_TRACK_FILE_NAME } from './video-track';
import type { TranscodeResult } from '../../../infra/media-processor';

const MAX_THUMBNAIL_SIZE = { shortSidePx: 540, longSidePx: 1280 };
const JPEG_QUALITY = 80;
const THUMBHASH_INPUT_SIZE_PX = 64;
/** Fractions of the duration. The start comes late: it often shows a hand reaching for the phone. */
const CANDIDATE_POSITIONS = [0.25, 0.5, 0.75, 0.12, 0.38, 0.62, 0.88, 0, 0.97];
/** Mean brightness, from 0 to 255, outside which a frame is black or a flash. */
const MIN_BRIGHTNESS = 20;
const MAX_BRIGHTNESS = 230;

interface Frame {
  image: Sharp;
  brightness: number;
}

async function extractFrame(
  runner: FfmpegRunner,
  positionMs: number,
  size: FrameSize,
): Promise<Frame> {
  const { stdout: pixels } = await runner.runFfmpeg([
    // The fps filter selects the frame on screen at the position, however long ago it began.
    ...['-noaccurate_seek', ...buildSeekArgs(positionMs), '-i', VIDEO_TRACK_FILE_NAME],
    '-vf',
    `tpad=stop=-1:stop_mode=clone,fps=30:start_time=0,scale=${size.widthPx}:${size.heightPx}:flags=bicubic+accurate_rnd+full_chroma_int`,
    ...['-frames:v', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
  ]);
  const image = sharp(pixels, { raw: { width: size.widthPx, height: size.heightPx, channels: 3 } });
  const lumaSamples = await image
    .clone()
    .resize(8, 8, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return {
    image,
    brightness: lumaSamples.reduce((sum, luma) => sum + luma, 0) / lumaSamples.length,
  };
}

/** Resolves to the first candidate with a normal exposure, or else to the brightest. */
async function chooseFrame(
  runner: FfmpegRunner,
  durationMs: number,
  size: FrameSize,
): Promise<Frame> {
  const rejectedFrames: Frame[] = [];
  for (const position of CANDIDATE_POSITIONS) {
    const frame = await extractFrame(runner, position * durationMs, size);
    if (frame.brightness >= MIN_BRIGHTNESS && frame.brightness <= MAX_BRIGHTNESS) return frame;
    rejectedFrames.push(frame);
  }
  return rejectedFrames.reduce((best, frame) =>
    frame.brightness > best.brightness ? frame : best,
  );
}

async function computeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(THUMBHASH_INPUT_SIZE_PX, THUMBHASH_INPUT_SIZE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Reads the finished video track, so the thumbnail never shows a frame that was trimmed away. */
export async function createThumbnail(
  runner: FfmpegRunner,
  video: FrameSize & { durationMs: number },
): Promise<Pick<TranscodeResult, 'thumbnailPath' | 'thumbhash'>> {
  const { image } = await chooseFrame(
    runner,
    video.durationMs,
    fitFrameSize(video, MAX_THUMBNAIL_SIZE),
  );
  const thumbnailPath = path.join(runner.workDirectory, 'thumbnail.jpg');
  await image.clone().jpeg({ quality: JPEG_QUALITY }).toFile(thumbnailPath);
  return { thumbnailPath, thumbhash: await computeThumbhash(image) };
}
