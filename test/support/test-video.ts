import { renderMedia } from './ffmpeg';

export const BACKGROUND_RGB = [48, 80, 144];
export const MARKER_RGB = [208, 64, 48];
/** An aevalsrc expression: an 880 Hz tone during the first 100 ms of each second. */
export const BEEP_EXPRESSION = '0.4*cos(2*PI*880*t)*lt(mod(t,1),0.1)';

interface TestVideoOptions {
  durationMs?: number;
  widthPx?: number;
  heightPx?: number;
  frameRate?: number;
  /** Filters applied to the finished BT.709 frames. */
  videoFilter?: string;
  /** One aevalsrc expression for each channel. An empty list omits the audio track. */
  audioChannels?: string[];
  audioFilter?: string;
  /** ffmpeg output options, separated by spaces. They override the H.264, AAC and MP4 defaults. */
  outputOptions?: string;
}

function formatColor(rgb: number[]) {
  return `0x${Buffer.from(rgb).toString('hex')}`;
}

/**
 * Returns a video file with a MARKER_RGB box in the top left quarter. During the first 100 ms of
 * each second the frame is white and the audio beeps, which shows how the tracks are aligned.
 */
export function generateTestVideo({
  durationMs = 4000,
  widthPx = 72,
  heightPx = 128,
  frameRate = 30,
  videoFilter = 'null',
  audioChannels = [BEEP_EXPRESSION, BEEP_EXPRESSION],
  audioFilter = 'anull',
  outputOptions = '',
}: TestVideoOptions = {}) {
  const duration = `duration=${durationMs}ms`;
  const videoGraph = [
    `color=${formatColor(MARKER_RGB)}:size=${widthPx / 2}x${heightPx / 2}:rate=${frameRate}:${duration}`,
    'format=rgb24',
    `pad=${widthPx}:${heightPx}:color=${formatColor(BACKGROUND_RGB)}`,
    'scale=out_color_matrix=bt709',
    'format=yuv420p',
    'setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709',
    "drawbox=color=white:thickness=fill:enable='lt(mod(t+0.0001,1),0.1)'",
    videoFilter,
  ].join(',');
  const audioGraph = `aevalsrc='${audioChannels.join('|')}':sample_rate=48000:${duration},${audioFilter}`;
  return renderMedia([
    ...['-filter_complex', audioChannels.length > 0 ? `${videoGraph};${audioGraph}` : videoGraph],
    ...`-c:v libx264 -preset superfast -bf 0 -g ${frameRate} -sc_threshold 0`.split(' '),
    ...`-c:a aac -aac_coder fast -aac_pns 0 -b:a 192k -f mp4 ${outputOptions}`.trim().split(' '),
  ]);
}

/** Sets the video track's display matrix to [xx, xy, yx, yy], as a phone does for portrait video. */
export function setDisplayMatrix(video: Buffer<ArrayBuffer>, matrix: number[]) {
  const matrixOffset = video.indexOf('tkhd') + 44;
  [0, 4, 12, 16].forEach((offset, index) =>
    video.writeInt32BE(matrix[index]! * 65536, matrixOffset + offset),
  );
  return video;
}
