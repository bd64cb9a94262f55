import { computeDotProduct, createVector, findMaximum, normalizeVector } from '../signal/vector';

export interface BarPeriod {
  /** The length of a bar in pitch frames, which may be fractional. */
  frameCount: number;
  /** How well the attacks repeat at this period, at most 1. */
  salience: number;
}

const STEPS_PER_FRAME = 4;
/** From 0.8 s to 4.2 s. */
const PERIODS_FRAMES = Float32Array.from(
  { length: 73 * STEPS_PER_FRAME },
  (_, step) => 17 + step / STEPS_PER_FRAME,
);
const REPEAT_BAR_COUNTS = [1, 2, 4];
/** About 2 s: four beats at 120 BPM. */
const TYPICAL_PERIOD_FRAMES = 42;
const PENALTY_PER_SQUARED_OCTAVE = 0.12;
const PEAK_RADIUS_STEPS = 6;
const CANDIDATE_COUNT = 4;

/** Returns the mean autocorrelation of curves as a function of a fractional lag up to maxLag. */
function createAutocorrelation(
  curves: readonly Float32Array[],
  maxLag: number,
): (lag: number) => number {
  const unitCurves = curves.map(normalizeVector);
  const sums = createVector(Math.ceil(maxLag) + 1, (lag) =>
    unitCurves.reduce((sum, curve) => sum + computeDotProduct(curve.subarray(lag), curve), 0),
  );
  return (lag) => {
    const fraction = lag % 1;
    const sum =
      (1 - fraction) * (sums[Math.floor(lag)] ?? 0) + fraction * (sums[Math.ceil(lag)] ?? 0);
    return sum / curves.length;
  };
}

/** Returns the likeliest bar lengths: those at which the pattern of attacks repeats. */
export function listBarPeriods(attackCurves: readonly Float32Array[]): BarPeriod[] {
  const getCorrelation = createAutocorrelation(
    attackCurves,
    Math.max(...REPEAT_BAR_COUNTS) * findMaximum(PERIODS_FRAMES),
  );
  const saliences = PERIODS_FRAMES.map((periodFrames) => {
    const correlationSum = REPEAT_BAR_COUNTS.reduce(
      (sum, barCount) => sum + getCorrelation(barCount * periodFrames),
      0,
    );
    return (
      correlationSum / REPEAT_BAR_COUNTS.length -
      PENALTY_PER_SQUARED_OCTAVE * Math.log2(periodFrames / TYPICAL_PERIOD_FRAMES) ** 2
    );
  });
  return Array.from(PERIODS_FRAMES, (frameCount, step) => ({
    frameCount,
    salience: saliences[step] ?? 0,
  }))
    .filter(
      ({ salience }, step) =>
        salience ===
        findMaximum(
          saliences.subarray(Math.max(0, step - PEAK_RADIUS_STEPS), step + PEAK_RADIUS_STEPS + 1),
        ),
    )
    .toSorted((left, right) => right.salience - left.salience)
    .slice(0, CANDIDATE_COUNT);
}
