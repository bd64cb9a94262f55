import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

import { useLatestCallback } from '@/lib/useLatestCallback';
import {
  type CameraFacing,
  type RecorderPreviewProps,
  RECORDING_BITS_PER_SECOND,
} from '@/services/video-recorder';

function openCamera(facing: CameraFacing): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: facing === 'front' ? 'user' : 'environment' },
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export function BrowserRecorderPreview({
  ref,
  facing,
  onReady,
  onError,
}: RecorderPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useLatestCallback(onError);

  useEffect(() => {
    const pendingStream = openCamera(facing).catch(() => reportError());
    void pendingStream.then((stream) => {
      if (!stream || !videoRef.current) return;
      videoRef.current.srcObject = stream;
      recorderRef.current = new MediaRecorder(stream, {
        videoBitsPerSecond: RECORDING_BITS_PER_SECOND,
        audioBitsPerSecond: 256_000,
      });
    });
    return () =>
      void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [facing, reportError]);

  useImperativeHandle(ref, () => ({
    recordVideo: (maxDurationMs) =>
      new Promise((resolve, reject) => {
        const recorder = recorderRef.current;
        if (!recorder) throw new Error('recordVideo was called before onReady');
        const timer = setTimeout(() => recorder.stop(), maxDurationMs);
        recorder.onerror = reject;
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          resolve(URL.createObjectURL(data));
        };
        recorder.start();
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
