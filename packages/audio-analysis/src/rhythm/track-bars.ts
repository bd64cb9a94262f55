import type { BarPeriod } from './bar-periods';
import { type Frames, getFrame, listPrefixSums } from '../signal/frames';

/** A bar line with the best sequence of bar lines that leads to it. */
interface BarLine {
  frame: number;
  score: number;
  previous?: BarLine;
}

type RangeScorer = (startFrame: number, endFrame: number) => number;

const CHORD_FIT_WEIGHT = 7;
const CHANGE_WEIGHT = 4;
/** For each frame of the audio. */
const SALIENCE_WEIGHT = 2;
/** For each squared frame by which a bar differs from the period. */
const DEVIATION_PENALTY = 8;
/** The cost of starting a new grid, as after a pause or a bar with an extra beat. */
const MAX_DEVIATION_PENALTY = 60;

/** Returns a function that tells how well the best single triad fits a range of frames. */
function createRangeScorer(triadScores: Frames): RangeScorer {
  const prefixSums = listPrefixSums(triadScores);
  return (startFrame, endFrame) => {
    const startSums = getFrame(prefixSums, startFrame);
    const endSums = getFrame(prefixSums, endFrame);
    let maxSum = 0;
    for (let index = 0; index < endSums.length; index++) {
      maxSum = Math.max(maxSum, (endSums[index] ?? 0) - (startSums[index] ?? 0));
    }
    return CHORD_FIT_WEIGHT * maxSum;
  };
}

function findBestLine(lines: readonly BarLine[]): BarLine {
  return lines.reduce((best, line) => (line.score > best.score ? line : best));
}

/** Returns the end of the best sequence of bars of about periodFrames. The first and last are partial. */
function trackPeriod(
  periodFrames: number,
  changeLogOdds: Float32Array,
  scoreRange: RangeScorer,
): BarLine {
  const lines: BarLine[] = [];
  changeLogOdds.forEach((logOdds, frame) => {
    const line: BarLine = { frame, score: frame < periodFrames ? scoreRange(0, frame) : -Infinity };
    for (const previous of lines.slice(-1.5 * periodFrames, -0.5 * periodFrames)) {
      const deviation = frame - previous.frame - periodFrames;
      const penalty = Math.min(MAX_DEVIATION_PENALTY, DEVIATION_PENALTY * deviation ** 2);
      const score = previous.score + scoreRange(previous.frame, frame) - penalty;
      if (score > line.score) [line.score, line.previous] = [score, previous];
    }
    line.score += CHANGE_WEIGHT * logOdds;
    lines.push(line);
  });
  return findBestLine(
    lines
      .slice(-periodFrames)
      .map((line) => ({ ...line, score: line.score + scoreRange(line.frame, lines.length) })),
  );
}

/**
 * Returns the frames of the bar lines, by dynamic programming: they are about evenly spaced, sound
 * like chord changes, and have one triad between them.
 */
export function trackBars(
  periods: readonly BarPeriod[],
  changeLogOdds: Float32Array,
  triadScores: Frames,
): Set<number> {
  const scoreRange = createRangeScorer(triadScores);
  const lastLines = periods.map(({ frameCount, salience }) => {
    const line = trackPeriod(frameCount, changeLogOdds, scoreRange);
    return { ...line, score: line.score + SALIENCE_WEIGHT * salience * triadScores.length };
  });
  const frames = new Set<number>();
  for (let line: BarLine | undefined = findBestLine(lastLines); line; line = line.previous)
    frames.add(line.frame);
  return frames;
}
