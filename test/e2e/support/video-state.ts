import type { Page } from '@playwright/test';

/** Returns the state of each video element, in document order. */
export function listVideoStates(page: Page) {
  return page.locator('video').evaluateAll((videos: HTMLVideoElement[]) =>
    videos.map((video) => ({
      url: video.src,
      isPlaying: !video.paused,
      isMirrored: new DOMMatrix(getComputedStyle(video.parentElement!).transform).a < 0,
      positionMs: Math.round(video.currentTime * 1000),
      playbackRate: video.playbackRate,
      preservesPitch: video.preservesPitch,
    })),
  );
}
