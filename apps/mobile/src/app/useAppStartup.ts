import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { focusManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { restoreOfflineData } from '@/features/offline';
import { restoreSession } from '@/features/session';
import { fonts } from '@/lib/theme';

const FONT_FILES = {
  [fonts.sans]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.display]: SpaceGrotesk_700Bold,
  [fonts.mono]: JetBrainsMono_400Regular,
};

/** Loads fonts and stored state behind the splash screen, and returns whether that is done. */
export function useAppStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The app is usable after any of these fails: with system fonts, signed out or uncached.
    void Promise.allSettled([loadAsync(FONT_FILES), restoreSession(), restoreOfflineData()]).then(
      () => setIsReady(true),
    );
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
