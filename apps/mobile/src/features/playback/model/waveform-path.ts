export const BAR_WIDTH_PX = 2.2;
const BAR_PITCH_PX = 4.2;

/** Returns an SVG path of vertical strokes, each as tall as the highest peak that it spans. */
export function createWaveformPath(
  peaks: readonly number[],
  maxPeak: number,
  widthPx: number,
  heightPx: number,
): string {
  const barCount = Math.floor(widthPx / BAR_PITCH_PX);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * peaks.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * peaks.length) / barCount);
    const peak = Math.max(peaks[startIndex] ?? 0, ...peaks.slice(startIndex, endIndex));
    const lengthPx = Math.max(1, (peak / Math.max(1, maxPeak)) * (heightPx - BAR_WIDTH_PX));
    const x = ((barIndex + 0.5) * widthPx) / barCount;
    return `M${x.toFixed(1)} ${((heightPx - lengthPx) / 2).toFixed(1)}v${lengthPx.toFixed(1)}`;
  }).join('');
}
