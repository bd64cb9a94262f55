import { MAX_FILE_SIZE_BYTES } from '@riffcue/contracts';
import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLatestCallback } from '@/lib/useLatestCallback';

import { type RecorderPreviewProps, RECORDING_BITS_PER_SECOND } from '../video-recorder';

export function NativeRecorderPreview({
  ref,
  facing,
  onReady,
  onError,
}: RecorderPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const reportReady = useLatestCallback(onReady);
  // expo-camera leaves the idle timer running, and the screen lock would end a recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // iOS fires onCameraReady once per view, and not after a change of facing.
  useEffect(() => {
    if (hasStarted) reportReady();
  }, [facing, hasStarted, reportReady]);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationMs) {
      const recording = await cameraRef.current?.recordAsync({
        maxDuration: maxDurationMs / 1000,
        maxFileSize: MAX_FILE_SIZE_BYTES,
        // iOS applies videoBitrate only together with a codec.
        codec: 'avc1',
      });
      if (!recording) throw new Error('recordAsync resolved without a file');
      return recording.uri;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => setHasStarted(true)}
      onMountError={onError}
    />
  );
}
