import type { LiveSession } from '@riffcue/contracts';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Chip, LiveBadge, PressableScale, Text } from '@/components/ui';
import { INSTRUMENT_ICONS } from '@/lib/instrument-icons';
import { INSTRUMENT_LABELS } from '@/lib/labels';
import { useAppNavigation } from '@/lib/navigation';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { CloseButton } from './CloseButton';
import { HostFollowButton } from './HostFollowButton';
import { ViewerCount } from './ViewerCount';
import { ViewerMenu } from './ViewerMenu';

interface ViewerHeaderProps {
  session: LiveSession;
  viewerCount: number;
}

export function ViewerHeader({ session, viewerCount }: ViewerHeaderProps): ReactElement {
  const { host, title, instrument, tuning } = session;
  const navigation = useAppNavigation();
  // The badge then moves down, to leave room for the host's name.
  const isNarrow = useIsNarrowLayout();

  return (
    <>
      <View className="flex-row items-center gap-2">
        <PressableScale
          aria-label={`@${host.handle}, ${title}`}
          pressedScale={0.98}
          className="min-h-11 flex-1 flex-row items-center gap-2.5"
          onPress={() => navigation.push('UserProfile', { userId: host.id })}
        >
          <Avatar user={host} size={40} />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={1}>
              @{host.handle}
            </Text>
            <Text
              variant="caption"
              numberOfLines={2}
              className="text-[12px] leading-4 text-foreground/90"
            >
              {title}
            </Text>
          </View>
        </PressableScale>
        {!isNarrow && <LiveBadge />}
        <ViewerCount count={viewerCount} />
        <CloseButton className="-mx-2" />
      </View>
      <View className="flex-row items-start">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          {isNarrow && <LiveBadge />}
          <HostFollowButton hostId={host.id} />
          {!(isNarrow && tuning) && (
            <Chip
              variant="overlay"
              size="small"
              icon={INSTRUMENT_ICONS[instrument]}
              label={INSTRUMENT_LABELS[instrument]}
            />
          )}
          {tuning ? (
            <Chip variant="overlay" size="small" icon={SlidersVertical} label={tuning} />
          ) : null}
        </View>
        <ViewerMenu session={session} className="-mr-2 -mt-1.5" />
      </View>
    </>
  );
}
