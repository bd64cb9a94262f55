import { renderMedia, withFfmpeg } from './ffmpeg';

const SAMPLES_PER_MS = 48;
const GRID_SIZE = 4;
const GRID_BYTES = GRID_SIZE * GRID_SIZE * 3;

export async function downloadMedia(url: string | null) {
  const response = await fetch(url!);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns ffprobe's report of the container and its streams. */
export function probeMedia(input: Buffer) {
  return withFfmpeg({ input }, async (runner) => {
    const { stdout } = await runner.runFfprobe(
      '-show_streams -show_format -of json input'.split(' '),
    );
    return JSON.parse(stdout.toString());
  });
}

function decodeMedia(input: Buffer, outputOptions: string) {
  return renderMedia(['-i', 'input', ...outputOptions.split(' ')], { input });
}

/** Returns each index at which isActive becomes true after at least 200 false values. */
function findOnsets(activeFlags: boolean[]) {
  let lastActiveIndex = -Infinity;
  return activeFlags.flatMap((isActive, index) => {
    if (!isActive) return [];
    const isOnset = index - lastActiveIndex > 200;
    lastActiveIndex = index;
    return isOnset ? index : [];
  });
}

/** Returns the flash times, the time spent black, and the corner colours of a frame without flash. */
export async function inspectVideoTrack(input: Buffer) {
  const filters = `scale=${GRID_SIZE}:${GRID_SIZE}:flags=area+accurate_rnd+full_chroma_int,format=rgb24,fps=1000:start_time=0`;
  const pixels = await decodeMedia(input, `-vf ${filters} -f rawvideo`);
  const frames = Array.from({ length: pixels.length / GRID_BYTES }, (_, timeMs) => {
    const frame = [...pixels.subarray(timeMs * GRID_BYTES, (timeMs + 1) * GRID_BYTES)];
    return { topLeftRgb: frame.slice(0, 3), bottomRightRgb: frame.slice(-3) };
  });
  const flashFlags = frames.map((frame) => Math.min(...frame.bottomRightRgb) > 180);
  const blackDurationMs = frames.filter((frame) => Math.max(...frame.topLeftRgb) < 20).length;
  return {
    blackDurationMs,
    flashTimesMs: findOnsets(flashFlags),
    ...frames[flashFlags.indexOf(false)],
  };
}

/** Returns a hash of each decoded frame. Equal hashes show that a stream was not re-encoded. */
export async function hashFrames(input: Buffer) {
  const listing = await decodeMedia(
    input,
    '-an -fps_mode passthrough -enc_time_base 1/1000 -f framemd5',
  );
  return listing.toString().match(/\w{32}$/gm)!;
}

/** Returns one channel at 48 kHz, without the codec's priming samples. */
export async function decodeChannel(input: Buffer, channelIndex = 0) {
  const bytes = await decodeMedia(input, `-af pan=mono|c0=c${channelIndex} -ar 48000 -f f32le`);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function findBeepTimesMs(samples: Float32Array) {
  const loudFlags = Array.from(
    { length: samples.length / SAMPLES_PER_MS },
    (_, timeMs) => measureRmsDb(samples, timeMs, timeMs + 1) > -24,
  );
  return findOnsets(loudFlags);
}

export function measureRmsDb(samples: Float32Array, startMs: number, endMs: number) {
  const span = samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
  return 10 * Math.log10(span.reduce((sum, sample) => sum + sample ** 2, 0) / span.length);
}

export function measureLoudness(input: Buffer) {
  return withFfmpeg({ input }, async (runner) => {
    const args = '-i input -vn -af ebur128=peak=true:framelog=verbose -f null -'.split(' ');
    const summary = (await runner.runFfmpeg(args, { logLevel: 'info' })).stderr
      .split('Summary:')
      .at(-1)!;
    return {
      loudnessLufs: Number(/I: +(\S+)/.exec(summary)![1]),
      truePeakDbtp: Number(/Peak: +(\S+)/.exec(summary)![1]),
    };
  });
}
