import type { RtcTrackConstraints } from '@/services/rtc-platform';

export type CameraFacing = 'user' | 'environment';

/** Voice processing removes bass, gates sustained notes and flattens dynamics. */
export const MICROPHONE_CONSTRAINTS: RtcTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
  highpassFilter: false,
  channelCount: 2,
  sampleRate: 48_000,
};

/** The size is the sensor's, which is landscape; a phone rotates each frame. */
export function createCameraConstraints(facingMode: CameraFacing): RtcTrackConstraints {
  return { facingMode, width: 1280, height: 720, frameRate: 30 };
}
