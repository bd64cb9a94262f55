import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api';
import { ModalUnderlay, OverlayHost } from '@/components/ui';
import { useSessionStore } from '@/features/session';
import { colors } from '@/lib/theme';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const userId = useSessionStore((state) => state.user?.id);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
              <ModalUnderlay>{children}</ModalUnderlay>
              {/* The key cancels an open dialog when the session ends. */}
              <OverlayHost key={userId} />
            </NavigationContainer>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
