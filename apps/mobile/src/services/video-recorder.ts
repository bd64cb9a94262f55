import type { ComponentType, Ref } from 'react';

/** Low enough for the server to publish the video stream without encoding it again. */
export const RECORDING_BITS_PER_SECOND = 5_000_000;

export type CameraFacing = 'front' | 'back';

export interface RecorderHandle {
  /** Resolves to a temporary file's URI after stopRecording or maxDurationMs. */
  recordVideo(maxDurationMs: number): Promise<string>;
  stopRecording(): void;
}

export interface RecorderPreviewProps {
  ref: Ref<RecorderHandle>;
  /** Change it without a remount: on Android, the old view can unbind the new view's camera. */
  facing: CameraFacing;
  /** Called after the mount and after each change of facing. */
  onReady: () => void;
  onError: () => void;
}

export interface VideoRecorder {
  /** Fills its parent, and holds the camera and microphone while mounted. */
  Preview: ComponentType<RecorderPreviewProps>;
}
