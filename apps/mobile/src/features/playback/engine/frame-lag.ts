const START_EVENT_NAMES = ['playing', 'seeked', 'ratechange'];
/** The first frames after a start are presented before currentTime advances. */
const SETTLING_DELAY_MS = 350;
/** Equal to the interval of the player's `timeUpdate` events. */
const MEASUREMENT_INTERVAL_MS = 500;

/**
 * At a slow rate, Chromium presents frames at a constant offset of up to half a frame from
 * currentTime. Reports that lag in milliseconds of video, negative for frames that are ahead.
 * Returns a function that stops observing.
 */
export function observeFrameLag(
  video: HTMLVideoElement,
  onLag: (lagMs: number) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let callbackId = 0;

  const reportLag: VideoFrameRequestCallback = (_, { mediaTime, expectedDisplayTime }) => {
    scheduleMeasurement(MEASUREMENT_INTERVAL_MS);
    if (video.paused || video.seeking) return;
    const displayDelayMs = (expectedDisplayTime - performance.now()) * video.playbackRate;
    onLag((video.currentTime - mediaTime) * 1000 + displayDelayMs);
  };

  function cancelMeasurement(): void {
    clearTimeout(timer);
    video.cancelVideoFrameCallback(callbackId);
  }

  function scheduleMeasurement(delayMs: number): void {
    cancelMeasurement();
    timer = setTimeout(() => {
      callbackId = video.requestVideoFrameCallback(reportLag);
    }, delayMs);
  }

  function handleStart(): void {
    if (video.playbackRate < 1) return scheduleMeasurement(SETTLING_DELAY_MS);
    cancelMeasurement();
    onLag(0);
  }

  for (const name of START_EVENT_NAMES) video.addEventListener(name, handleStart);
  return () => {
    cancelMeasurement();
    for (const name of START_EVENT_NAMES) video.removeEventListener(name, handleStart);
  };
}
