import type { Notification } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, PressableScale } from '@/components/ui';
import { FollowButton } from '@/features/follows';
import { pushRoute, useAppNavigation } from '@/lib/navigation';

import { NotificationSummary } from './NotificationSummary';
import { isLiveNow } from '../model/notification-text';
import { getTargetRoute } from '../model/target-route';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const navigation = useAppNavigation();
  const openTarget = (): void => pushRoute(navigation, getTargetRoute(notification));
  return (
    <View className="flex-row items-center gap-3 px-4">
      <PressableScale
        pressedScale={0.98}
        className="flex-1 flex-row items-center gap-3 py-[9px]"
        onPress={openTarget}
      >
        <NotificationSummary notification={notification} />
      </PressableScale>
      {notification.type === 'follow' && <FollowButton user={notification.actor} />}
      {isLiveNow(notification) && (
        <Button label="Join" variant="live" size="small" onPress={openTarget} />
      )}
    </View>
  );
}
