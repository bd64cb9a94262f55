const TARGET_LOUDNESS_LUFS = -16;
/** Leaves 0.6 dB below the −1 dBTP limit for the peaks that AAC encoding adds. */
const PEAK_CEILING_DBTP = -1.6;
/** The absolute gate of EBU R 128. Audio below it is reported at this loudness. */
const SILENCE_LUFS = -70;
/** Keeps a recording of an empty room from being raised to full level. */
const MAX_GAIN_DB = 36;
/** A stereo image never differs this much between its channels over a whole clip. */
const SINGLE_CHANNEL_IMBALANCE_DB = 20;

/** Passes audio through unchanged, and logs the report that parseAudioLevels reads. */
export const MEASUREMENT_FILTER = 'ebur128=peak=true:framelog=verbose';

interface AudioLevels {
  loudnessLufs: number;
  truePeakDbtp: number;
}

/** A level that is absent from log, as for a stream without samples, is -Infinity. */
export function parseAudioLevels(log: string): AudioLevels {
  // Takes the last match, since the log starts with the file's metadata, which may hold any text.
  const readLevel = (pattern: RegExp): number => {
    const level = Number(log.match(pattern)?.at(-1));
    return Number.isNaN(level) ? -Infinity : level;
  };
  return {
    loudnessLufs: readLevel(/(?<= I:) +\S+(?= LUFS)/g),
    truePeakDbtp: readLevel(/(?<= Peak:) +\S+(?= dBFS)/g),
  };
}

/** True for an instrument that was plugged into one input of a stereo interface. */
export function isSingleChannel(stereoSamples: Float32Array): boolean {
  let leftEnergy = 0;
  let rightEnergy = 0;
  for (let index = 0; index < stereoSamples.length; index += 2) {
    const left = stereoSamples[index] ?? 0;
    const right = stereoSamples[index + 1] ?? 0;
    leftEnergy += left * left;
    rightEnergy += right * right;
  }
  return Math.abs(10 * Math.log10(leftEnergy / rightEnergy)) >= SINGLE_CHANNEL_IMBALANCE_DB;
}

/** Returns the one gain that brings the clip closest to the target without passing the ceiling. */
export function computeGainDb({ loudnessLufs, truePeakDbtp }: AudioLevels): number {
  const loudnessGainDb = loudnessLufs > SILENCE_LUFS ? TARGET_LOUDNESS_LUFS - loudnessLufs : 0;
  return Math.min(loudnessGainDb, PEAK_CEILING_DBTP - truePeakDbtp, MAX_GAIN_DB);
}

/** Changes samples in place. */
export function applyGain(samples: Float32Array, gainDb: number): void {
  const factor = 10 ** (gainDb / 20);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] ?? 0) * factor;
  }
}
