import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { CapturePermissions } from '../capture-permissions';

export function createNativeCapturePermissions(): CapturePermissions {
  return {
    checkAccess: async () =>
      (await Camera.getCameraPermissionsAsync()).granted &&
      (await Camera.getMicrophonePermissionsAsync()).granted,
    requestAccess: async () =>
      (await Camera.requestCameraPermissionsAsync()).granted &&
      (await Camera.requestMicrophonePermissionsAsync()).granted,
    openSettings,
  };
}
