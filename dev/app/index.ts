import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/app/create-app';
import type { Services } from '@/services';
import type * as NativeServices from '@/services/native';

import { createBrowserServices } from './browser-services';
import { createConsoleCrashReporter } from './console-crash-reporter';
import { isDesktopWindow, PhoneFrame } from './PhoneFrame';
import { installSheetKeys } from './sheet-keys';

function loadNativeServices(): Services {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native WebRTC throws when a browser evaluates it.
  const nativeServices: typeof NativeServices = require('@/services/native');
  return { ...nativeServices.createNativeServices(), crashReporter: createConsoleCrashReporter() };
}

if (Platform.OS !== 'web') {
  registerRootComponent(createApp(loadNativeServices()));
} else if (isDesktopWindow()) {
  registerRootComponent(PhoneFrame);
} else {
  // The default on phones. Without it, the controls of inactive tabs stay in the focus order.
  enableScreens();
  installSheetKeys();
  registerRootComponent(createApp(createBrowserServices()));
}
