import { MAX_FILE_SIZE_BYTES } from '@riffcue/contracts';
import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { type RecorderPreviewProps, RECORDING_BITS_PER_SECOND } from '../video-recorder';

export function NativeRecorderPreview({
  ref,
  facing,
  onReady,
  onError,
}: RecorderPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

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
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
