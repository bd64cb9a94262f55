/** The bounded on-disk cache of watched videos. */
export interface VideoCache {
  /** Rejects on Android while a video player exists. */
  clear: () => Promise<void>;
}
