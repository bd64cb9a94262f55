import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationBanner } from '@/features/notifications';
import { OfflineBanner, useOfflineSync } from '@/features/offline';
import { useCurrentUser, useSessionSync } from '@/features/session';
import { UploadStatusCards } from '@/features/uploads';

import { useDeepLinks } from './useDeepLinks';

/** Runs the work that lasts as long as a session with a profile. */
function SignedInEffects(): null {
  useOfflineSync();
  return null;
}

interface AppLayoutProps {
  opensInitialLink: boolean;
  children: ReactNode;
}

/** Puts the status banners above the navigator, where they cover none of a screen's controls. */
export function AppLayout({ opensInitialLink, children }: AppLayoutProps): ReactElement {
  const hasProfile = useCurrentUser()?.hasProfile ?? false;
  const insets = useSafeAreaInsets();
  const [hasBanner, setHasBanner] = useState(false);
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  useSessionSync();
  useDeepLinks(hasProfile, opensInitialLink);

  return (
    <View className="flex-1" style={{ paddingTop: hasBanner ? insets.top : 0 }}>
      <View onLayout={(event) => setHasBanner(event.nativeEvent.layout.height > 0)}>
        {hasProfile && (
          <>
            <SignedInEffects />
            <OfflineBanner />
            <UploadStatusCards />
          </>
        )}
      </View>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {hasProfile && <NotificationBanner />}
    </View>
  );
}
