import type { VideoFrame } from '@/services/local-media-store';

function waitForVideoEvent(
  video: HTMLVideoElement,
  type: 'loadeddata' | 'seeked',
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.onerror = () => reject(new Error(`${video.src} failed: ${video.error?.message}`));
  });
}

async function inspectVideo<Result>(
  uri: string,
  inspect: (video: HTMLVideoElement) => Result | Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement('video'), { preload: 'auto', src: uri });
  try {
    await waitForVideoEvent(video, 'loadeddata');
    return await inspect(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export function readDurationMs(uri: string): Promise<number> {
  return inspectVideo(uri, (video) => Math.round(video.duration * 1000));
}

export function generateFrames(
  uri: string,
  timesMs: number[],
  heightPx: number,
): Promise<VideoFrame[]> {
  return inspectVideo(uri, async (video) => {
    const canvas = document.createElement('canvas');
    canvas.height = heightPx;
    canvas.width = (heightPx * video.videoWidth) / video.videoHeight;
    const frames: VideoFrame[] = [];
    for (const timeMs of timesMs) {
      video.currentTime = timeMs / 1000;
      await waitForVideoEvent(video, 'seeked');
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      frames.push({ uri: canvas.toDataURL('image/jpeg') });
    }
    return frames;
  });
}
