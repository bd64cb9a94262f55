/** Returns the largest distance between corresponding times, or Infinity when the counts differ. */
export function findMaxTimingErrorMs(
  actual: readonly ({ atMs: number } | number)[],
  expectedTimesMs: readonly number[],
) {
  if (actual.length !== expectedTimesMs.length) return Infinity;
  const actualTimesMs = actual.map((item) => (typeof item === 'number' ? item : item.atMs));
  return Math.max(...actualTimesMs.map((atMs, index) => Math.abs(atMs - expectedTimesMs[index]!)));
}
