import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Screen, Skeleton } from '@/components/ui';
import type { ScreenProps } from '@/lib/navigation';

import { CloseButton } from '../components/CloseButton';
import { StatusNotice } from '../components/StatusNotice';
import { StreamClosed } from '../components/StreamClosed';
import { ViewerStage } from '../components/ViewerStage';
import { useLiveRoom } from '../hooks/useLiveRoom';
import { isRoomClosed } from '../store/room-state';

function ViewerSkeleton({ isReconnecting }: { isReconnecting: boolean }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Screen edges={['top', 'bottom']}>
      <View className="flex-row items-center gap-2.5 px-4 pt-3.5">
        <Skeleton className="h-10 w-10 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-28" />
          <Skeleton className="h-3 w-40" />
        </View>
        <CloseButton className="-mr-2" />
      </View>
      <View className="flex-1 items-center justify-center px-6">
        {isOnline ? (
          <StatusNotice title={isReconnecting ? 'Reconnecting' : 'Joining the jam'} />
        ) : (
          <StatusNotice
            icon={WifiOff}
            title="No network"
            message="You’ll join as soon as you’re connected."
          />
        )}
      </View>
      <View className="px-4 pb-3.5">
        <Skeleton className="h-[50px] rounded-full" />
      </View>
    </Screen>
  );
}

function LiveViewer({ sessionId }: { sessionId: string }): ReactElement {
  const isFocused = useIsFocused();
  const room = useLiveRoom(sessionId, isFocused);
  if (isRoomClosed(room)) return <StreamClosed room={room} />;
  if (!room.session) return <ViewerSkeleton isReconnecting={room.status === 'reconnecting'} />;
  return <ViewerStage session={room.session} room={room} isFocused={isFocused} />;
}

export function LiveViewerScreen({ route }: ScreenProps<'LiveViewer'>): ReactElement {
  const { sessionId } = route.params;
  // Navigating from one stream to another keeps this screen and changes its params.
  return <LiveViewer key={sessionId} sessionId={sessionId} />;
}
