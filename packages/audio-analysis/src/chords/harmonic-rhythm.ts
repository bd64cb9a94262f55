import type { DurationBonus, Segment } from './segment-decoder';
import { findMaximumIndex } from '../signal/vector';

const TOLERANCE_FRAMES = 2;
const MAX_PERIOD_MULTIPLE = 4;
/** From 0.56 s to 4.2 s in steps of a quarter frame. */
const CANDIDATE_PERIODS = Array.from({ length: 312 }, (_, index) => 12 + index / 4);
/** Twice the area under one lobe of measureFit: a short period fits many durations by chance. */
const CHANCE_FIT_FRAMES = 5 * TOLERANCE_FRAMES;
const MIN_FIT = 0.1;

/** Returns 1 when frameCount is a multiple of periodFrames, falling to 0 away from one. */
function measureFit(frameCount: number, periodFrames: number): number {
  const multiple = Math.max(1, Math.round(frameCount / periodFrames));
  return Math.exp(-0.5 * ((frameCount - multiple * periodFrames) / TOLERANCE_FRAMES) ** 2);
}

/** Returns the period, usually a bar, whose multiples best explain the times between changes. */
function estimateChangePeriod(segments: readonly Segment[]): number | undefined {
  const innerSegments = segments.slice(1, -1);
  const frameCounts = innerSegments.flatMap(({ startFrame }, index) =>
    innerSegments.slice(index, index + 2).map(({ endFrame }) => endFrame - startFrame),
  );
  if (frameCounts.length === 0) return undefined;
  const periodScores = CANDIDATE_PERIODS.map((period) =>
    frameCounts.reduce(
      (sum, frameCount) => sum + measureFit(frameCount, period) - CHANCE_FIT_FRAMES / period,
      0,
    ),
  );
  return CANDIDATE_PERIODS[findMaximumIndex(periodScores)];
}

/** Returns up to maxBonus for each duration that lies near a multiple of the change period. */
export function listDurationBonuses(
  segments: readonly Segment[],
  maxBonus: number,
): DurationBonus[] {
  const period = estimateChangePeriod(segments);
  if (period === undefined) return [];
  return Array.from(
    { length: Math.round((MAX_PERIOD_MULTIPLE + 0.5) * period) },
    (_, frameCount) => ({
      frameCount,
      bonus: maxBonus * measureFit(frameCount, period),
    }),
  ).filter(({ bonus }) => bonus > MIN_FIT * maxBonus);
}
