import type { Size } from '@/lib/useLayoutSize';

/** Filling a 21:9 phone with a 9:16 video hides 24% of its width. */
const MAX_CROPPED_FRACTION = 0.25;

/** Returns `cover` when filling container hides only the margins of video, else `contain`. */
export function chooseContentFit(video: Size, container: Size): 'cover' | 'contain' {
  const aspectRatio = video.width / video.height / (container.width / container.height);
  const croppedFraction = 1 - Math.min(aspectRatio, 1 / aspectRatio);
  return video.height > video.width && croppedFraction < MAX_CROPPED_FRACTION ? 'cover' : 'contain';
}
