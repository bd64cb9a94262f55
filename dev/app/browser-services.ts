import { createSocketPushGateway } from '@/api';
import type { Services } from '@/services';
import { createAvatarPicker } from '@/services/native/avatar-picker';

import { createBrowserGoogleSignIn } from './browser-google-sign-in';
import { installBrowserPlayback } from './browser-playback';
import { createBrowserSecretStore } from './browser-secret-store';
import { createConsoleCrashReporter } from './console-crash-reporter';
import { createBrowserBackgroundScheduler } from './media/browser-background-scheduler';
import { createBrowserCapturePermissions } from './media/browser-capture-permissions';
import { createBrowserLocalMediaStore } from './media/browser-local-media-store';
import { createBrowserRtcPlatform } from './media/browser-rtc-platform';
import { createBrowserUploadTransport } from './media/browser-upload-transport';
import { BrowserRecorderPreview } from './media/BrowserRecorderPreview';

/** Browser tests set the meta element, so that one export serves servers on any port. */
function readApiUrl(): string {
  const apiUrl =
    document.querySelector<HTMLMetaElement>('meta[name="api-url"]')?.content ??
    process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_API_URL is not set: start the preview with npm run dev');
  return apiUrl;
}

export function createBrowserServices(): Services {
  installBrowserPlayback();
  const apiUrl = readApiUrl();
  return {
    apiUrl,
    contactEmail: 'hello@example.com',
    crashReporter: createConsoleCrashReporter(),
    googleSignIn: createBrowserGoogleSignIn(apiUrl),
    secretStore: createBrowserSecretStore(),
    localMediaStore: createBrowserLocalMediaStore(),
    uploadTransport: createBrowserUploadTransport(),
    backgroundScheduler: createBrowserBackgroundScheduler(),
    capturePermissions: createBrowserCapturePermissions(),
    videoRecorder: { Preview: BrowserRecorderPreview },
    rtcPlatform: createBrowserRtcPlatform(),
    pushGateway: createSocketPushGateway(),
    // Its two Expo modules also run in a browser.
    avatarPicker: createAvatarPicker(),
    // The browser's HTTP cache holds the videos.
    videoCache: { clear: async () => undefined },
  };
}
