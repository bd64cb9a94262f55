/** Returns `75%` for a playbackRate of 0.75. */
export function formatPlaybackRate(playbackRate: number): string {
  return `${Math.round(playbackRate * 100)}%`;
}
