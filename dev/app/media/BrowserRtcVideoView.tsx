import { type ReactElement, useEffect, useRef } from 'react';

import type { RtcVideoViewProps } from '@/services/rtc-platform';

export function BrowserRtcVideoView({
  stream,
  fit,
  isMirrored,
  onVideoSizeChange,
}: RtcVideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !(stream instanceof MediaStream)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const reportSize = (): void =>
      onVideoSizeChange({ width: video.videoWidth, height: video.videoHeight });
    video.addEventListener('resize', reportSize, { signal });
    // A page opened by a link may not play sound before its first click.
    video.muted = !navigator.userActivation.hasBeenActive;
    document.addEventListener('click', () => (video.muted = false), { signal, capture: true });
    video.srcObject = stream;
    return () => {
      controller.abort();
      video.srcObject = null;
    };
  }, [stream, onVideoSizeChange]);

  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      aria-hidden
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
