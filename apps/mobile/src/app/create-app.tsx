import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';

import { startUploadQueue } from '@/features/uploads';
import { installServices, type Services } from '@/services';

import { AppLayout } from './AppLayout';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';
import { useAppStartup } from './useAppStartup';

/** Returns the root component of an app that reaches the device through services. */
export function createApp(services: Services): ComponentType {
  installServices(services);
  startUploadQueue();
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const isReady = useAppStartup();
    if (!isReady) return null;
    return (
      <AppProviders>
        <StatusBar style="light" />
        <AppLayout>
          <RootNavigator />
        </AppLayout>
      </AppProviders>
    );
  };
}
