import { computeWaveformPeaks } from '../waveform';
import { encodeAac, OUTPUT_PCM_FORMAT } from './aac-encoder';
import type { FfmpegRunner } from './ffmpeg-runner';
import {
  type AudioLevels,
  computeGainDb,
  isSingleChannel,
  MEASUREMENT_FILTERS,
  parseAudioLevels,
} from './loudness';
import type { MediaSource } from './media-source';
import { decodePcm, readPcm } from './pcm-decoder';
import type { TimeSpan } from './timing';

const CENTERING_FILTER = 'pan=stereo|c0=c0+c1|c1=c0+c1';

/** Encodes span of the source's audio at the target loudness. Resolves to its waveform peaks. */
export async function encodeAudioTrack(
  runner: FfmpegRunner,
  source: MediaSource,
  span: TimeSpan,
): Promise<number[]> {
  async function decodeAndMeasure(...filters: string[]): Promise<AudioLevels> {
    const allFilters = [...filters, ...MEASUREMENT_FILTERS];
    return parseAudioLevels(await decodePcm(runner, source, span, OUTPUT_PCM_FORMAT, allFilters));
  }

  const sourceLevels = await decodeAndMeasure();
  const levels = isSingleChannel(sourceLevels)
    ? await decodeAndMeasure(CENTERING_FILTER)
    : sourceLevels;
  const [waveformPeaks] = await Promise.all([
    readPcm(runner).then(computeWaveformPeaks),
    encodeAac(runner, span.durationMs, computeGainDb(levels)),
  ]);
  return waveformPeaks;
}
