import { Platform } from 'react-native';

import { createSocketPushGateway } from '@/api';

import type { Services } from '../services';
import { createAvatarPicker } from './avatar-picker';
import { createNativeBackgroundScheduler } from './background-scheduler';
import { createNativeCapturePermissions } from './capture-permissions';
import { createSentryCrashReporter } from './crash-reporter';
import { createNativeGoogleSignIn } from './google-sign-in';
import { createNativeLocalMediaStore } from './local-media-store';
import { NativeRecorderPreview } from './NativeRecorderPreview';
import { createNativeRtcPlatform } from './rtc-platform';
import { createNativeSecretStore } from './secret-store';
import { createNativeUploadTransport } from './upload-transport';
import { createNativeVideoCache } from './video-cache';

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return apiUrl.replace(/\/+$/, '');
}

export function createNativeServices(): Services {
  return {
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    apiUrl: readApiUrl(),
    contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    googleSignIn: createNativeGoogleSignIn(
      Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      }),
    ),
    secretStore: createNativeSecretStore(),
    pushGateway: createSocketPushGateway(),
    avatarPicker: createAvatarPicker(),
    localMediaStore: createNativeLocalMediaStore(),
    uploadTransport: createNativeUploadTransport(),
    backgroundScheduler: createNativeBackgroundScheduler(),
    capturePermissions: createNativeCapturePermissions(),
    videoRecorder: { Preview: NativeRecorderPreview },
    rtcPlatform: createNativeRtcPlatform(),
    videoCache: createNativeVideoCache(),
  };
}
