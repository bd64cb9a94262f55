const TARGET_LOUDNESS_LUFS = -16;
/** Leaves 0.6 dB below the −1 dBTP limit for the peaks that AAC encoding adds. */
const PEAK_CEILING_DBTP = -1.6;
/** The absolute gate of EBU R 128. Audio below it is reported at this loudness. */
const SILENCE_LUFS = -70;
/** Keeps a recording of an empty room from being raised to full level. */
const MAX_GAIN_DB = 36;
/** A stereo image never differs this much between its channels over a whole clip. */
const SINGLE_CHANNEL_IMBALANCE_DB = 20;

/** Pass audio through unchanged, and log the reports that parseAudioLevels reads. */
export const MEASUREMENT_FILTERS = [
  'astats=measure_perchannel=RMS_level:measure_overall=none',
  'ebur128=peak=true:framelog=verbose',
];

export interface AudioLevels {
  loudnessLufs: number;
  truePeakDbtp: number;
  leftRmsDb: number;
  rightRmsDb: number;
}

/** A level that is absent from log, as for a stream without samples, is -Infinity. */
export function parseAudioLevels(log: string): AudioLevels {
  // Counts from the end, since the log starts with the file's metadata, which may hold any text.
  const readLevel = (pattern: RegExp, matchIndex: number): number => {
    const level = Number(log.match(pattern)?.at(matchIndex));
    return Number.isNaN(level) ? -Infinity : level;
  };
  return {
    loudnessLufs: readLevel(/(?<= I:) +\S+(?= LUFS)/g, -1),
    truePeakDbtp: readLevel(/(?<= Peak:) +\S+(?= dBFS)/g, -1),
    leftRmsDb: readLevel(/(?<=RMS level dB: )\S+/g, -2),
    rightRmsDb: readLevel(/(?<=RMS level dB: )\S+/g, -1),
  };
}

/** True for an instrument that was plugged into one input of a stereo interface. */
export function isSingleChannel({ leftRmsDb, rightRmsDb }: AudioLevels): boolean {
  return Math.abs(leftRmsDb - rightRmsDb) >= SINGLE_CHANNEL_IMBALANCE_DB;
}

/** Returns the one gain that brings the clip closest to the target without passing the ceiling. */
export function computeGainDb({ loudnessLufs, truePeakDbtp }: AudioLevels): number {
  const loudnessGainDb = loudnessLufs > SILENCE_LUFS ? TARGET_LOUDNESS_LUFS - loudnessLufs : 0;
  return Math.min(loudnessGainDb, PEAK_CEILING_DBTP - truePeakDbtp, MAX_GAIN_DB);
}
