import { NavigationContainerRefContext } from '@react-navigation/native';
import type { Notification } from '@riffcue/contracts';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeInView, IconButton, PressableScale } from '@/components/ui';
import { pushRoute, useAppNavigation } from '@/lib/navigation';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { NotificationSummary } from './NotificationSummary';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { describeAction } from '../model/notification-text';
import { getTargetRoute } from '../model/target-route';

const BANNER_DURATION_MS = 6000;
/**
 * On the camera screens a banner would cover the controls, and a video opened from it would take
 * the iOS audio session from the microphone.
 */
const SUPPRESSING_ROUTE_NAMES = ['Notifications', 'Capture', 'LiveSetup'];

/** Receives notifications and shows the latest one. It has no haptic, which a recording would pick up. */
export function NotificationBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);
  const topInset = useSafeAreaInsets().top;
  const [notification, setNotification] = useState<Notification | null>(null);

  usePushNotifications((received) => {
    const routeName = container?.getCurrentRoute()?.name ?? '';
    if (!SUPPRESSING_ROUTE_NAMES.includes(routeName)) setNotification(received);
  });
  useAnnouncement(notification && `${notification.actor.handle} ${describeAction(notification)}`);
  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <View role="alert" className="absolute inset-x-3" style={{ top: topInset + 8 }}>
      <FadeInView key={notification.id}>
        <View className="flex-row items-center rounded-tile border border-white/15 bg-card">
          <PressableScale
            pressedScale={0.98}
            className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
            onPress={() => {
              setNotification(null);
              pushRoute(navigation, getTargetRoute(notification));
            }}
          >
            <NotificationSummary notification={notification} />
          </PressableScale>
          <IconButton
            icon={X}
            label="Dismiss"
            variant="ghost"
            color="muted-foreground"
            iconSize={18}
            onPress={() => setNotification(null)}
          />
        </View>
      </FadeInView>
    </View>
  );
}
