import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useState } from 'react';

import { queryClient } from '@/api';
import { useSessionStore } from '@/features/session';
import { startUploadQueue } from '@/features/uploads';
import { installServices, type Services } from '@/services';

import { AppLayout } from './AppLayout';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { useAppStartup } from './useAppStartup';

/** Returns the root component of an app that reaches the device through services. */
export function createApp(services: Services): ComponentType {
  installServices(services);
  useSessionStore.subscribe(({ user }) => services.crashReporter.setUserId(user?.id ?? null));
  startUploadQueue();
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const isReady = useAppStartup();
    const [hasCrashed, setHasCrashed] = useState(false);

    /** A cached response or the link that opened the app may cause the same error again. */
    function recoverFromCrash(): void {
      queryClient.clear();
      setHasCrashed(true);
    }

    if (!isReady) return null;
    return (
      <ErrorBoundary onReset={recoverFromCrash}>
        <AppProviders>
          <StatusBar style="light" />
          <AppLayout opensInitialLink={!hasCrashed}>
            <RootNavigator />
          </AppLayout>
        </AppProviders>
      </ErrorBoundary>
    );
  };
}
