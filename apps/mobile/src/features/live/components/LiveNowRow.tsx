import { useIsFocused } from '@react-navigation/native';
import type { LiveSession } from '@riffcue/contracts';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { invalidateEndpoints, useApiQuery, useIsOnline } from '@/api';
import { Avatar, LiveBadge, PressableScale, SectionLabel, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { formatCompactCount } from '@/lib/format';
import { useAppNavigation } from '@/lib/navigation';
import { getServices } from '@/services';

const REFRESH_INTERVAL_MS = 20_000;

interface LiveNowRowProps {
  scope: 'all' | 'following';
  /** Draws one line of pills, for use over a video. */
  isCompact?: boolean;
  className?: string;
}

function useLiveSessions(scope: LiveNowRowProps['scope']): LiveSession[] {
  const { pushGateway } = getServices();
  const isOnline = useIsOnline();
  const query = useApiQuery(
    'listLiveSessions',
    { query: { scope } },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: REFRESH_INTERVAL_MS },
  );

  useEffect(
    () =>
      pushGateway.onNotification(({ type }) => {
        if (type === 'live') void invalidateEndpoints('listLiveSessions');
      }),
    [pushGateway],
  );

  // A list restored from storage names sessions that have long ended.
  return isOnline && query.isFetchedAfterMount && query.isSuccess ? query.data.items : [];
}

function SessionCard({
  session,
  isCompact,
}: {
  session: LiveSession;
  isCompact: boolean;
}): ReactElement {
  const { id, host, title, viewerCount } = session;
  const navigation = useAppNavigation();
  return (
    <PressableScale
      aria-label={`Watch @${host.handle} live: ${title}`}
      className={cn(
        'flex-row items-center border',
        isCompact
          ? 'min-h-11 max-w-[240px] gap-2 rounded-full border-white/10 bg-card/90 pl-1 pr-3'
          : 'w-[250px] gap-3 rounded-card border-border bg-card p-3',
      )}
      onPress={() => navigation.navigate('LiveViewer', { sessionId: id })}
    >
      <Avatar user={host} size={isCompact ? 36 : 56} isLive />
      <View className="shrink">
        <Text variant="label" numberOfLines={1}>
          @{host.handle}
        </Text>
        {!isCompact && (
          <>
            <Text variant="caption" numberOfLines={1} className="text-foreground/90">
              {title}
            </Text>
            <Text variant="caption" className="text-[12px]">
              {viewerCount > 0
                ? `${formatCompactCount(viewerCount)} watching`
                : 'Be the first to join'}
            </Text>
          </>
        )}
      </View>
      {isCompact && <LiveBadge />}
    </PressableScale>
  );
}

/** Renders nothing while nobody is live. */
export function LiveNowRow({
  scope,
  isCompact = false,
  className,
}: LiveNowRowProps): ReactElement | null {
  const sessions = useLiveSessions(scope);
  if (sessions.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Live now"
      pointerEvents="box-none"
      className={cn(isCompact ? 'gap-1.5' : 'gap-2.5', className)}
    >
      <SectionLabel className={cn('px-4', isCompact && 'text-foreground')}>Live now</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4">
          {sessions.map((session) => (
            <SessionCard key={session.id} session={session} isCompact={isCompact} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
