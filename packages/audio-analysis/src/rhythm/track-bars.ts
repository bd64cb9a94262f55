import type { BarPeriod } from './bar-periods';
import { createRangeSummer, type Frames } from '../signal/frames';
import { findMaximum } from '../signal/vector';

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
const MAX_DEVIATION_SHARE = 0.1;

function findBestLine(lines: readonly BarLine[]): BarLine {
  return lines.reduce((best, line) => (line.score > best.score ? line : best));
}

/** Returns the end of the best sequence of bars of about period frames. The first and last are partial. */
function trackPeriod(
  period: number,
  changeLogOdds: Float32Array,
  scoreRange: RangeScorer,
): BarLine {
  const lines: BarLine[] = [];
  const minBarFrames = Math.floor((1 - MAX_DEVIATION_SHARE) * period);
  const maxBarFrames = Math.ceil((1 + MAX_DEVIATION_SHARE) * period);
  changeLogOdds.forEach((logOdds, frame) => {
    const candidates = lines.slice(-maxBarFrames, 1 - minBarFrames).map((previous): BarLine => {
      const penalty = DEVIATION_PENALTY * (frame - previous.frame - period) ** 2;
      return {
        frame,
        previous,
        score: previous.score + scoreRange(previous.frame, frame) - penalty,
      };
    });
    if (frame < period) candidates.push({ frame, score: scoreRange(0, frame) });
    const line = findBestLine(candidates);
    lines.push({ ...line, score: line.score + CHANGE_WEIGHT * logOdds });
  });
  return findBestLine(
    lines
      .slice(-period)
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
  const sumTriadScores = createRangeSummer(triadScores);
  const scoreRange: RangeScorer = (startFrame, endFrame) =>
    CHORD_FIT_WEIGHT * findMaximum(sumTriadScores(startFrame, endFrame));
  const lastLines = periods.map(({ frameCount, salience }) => {
    const line = trackPeriod(frameCount, changeLogOdds, scoreRange);
    return { ...line, score: line.score + SALIENCE_WEIGHT * salience * triadScores.length };
  });
  const frames = new Set<number>();
  for (let line: BarLine | undefined = findBestLine(lastLines); line; line = line.previous)
    frames.add(line.frame);
  return frames;
}
