import { OUTPUT_PCM_FORMAT } from './aac-encoder';
import type { FfmpegRunner } from './ffmpeg-runner';
import {
  applyGain,
  computeGainDb,
  isSingleChannel,
  MEASUREMENT_FILTER,
  parseAudioLevels,
} from './loudness';
import type { MediaSource } from './media-source';
import { type DecodedAudio, decodePcm } from './pcm-decoder';
import type { TimeSpan } from './timing';

const CENTERING_FILTER = 'pan=stereo|c0=c0+c1|c1=c0+c1';

/** Resolves to span of the source's audio in OUTPUT_PCM_FORMAT, at the target loudness. */
export async function decodeNormalizedAudio(
  runner: FfmpegRunner,
  source: MediaSource,
  span: TimeSpan,
): Promise<Float32Array> {
  const decodeAndMeasure = (...filters: string[]): Promise<DecodedAudio> =>
    decodePcm(runner, source, span, OUTPUT_PCM_FORMAT, [...filters, MEASUREMENT_FILTER]);

  const original = await decodeAndMeasure();
  const { samples, log } = isSingleChannel(original.samples)
    ? await decodeAndMeasure(CENTERING_FILTER)
    : original;
  applyGain(samples, computeGainDb(parseAudioLevels(log)));
  return samples;
}
