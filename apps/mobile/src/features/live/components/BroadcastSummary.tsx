import type { LiveEndReason, LiveSession, LiveSummary } from '@riffcue/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api';
import { Button, Icon, QueryFallback, Skeleton, Text } from '@/components/ui';
import { formatClockTime, formatCompactCount } from '@/lib/format';
import { useAppNavigation } from '@/lib/navigation';

import { ClosingLayout } from './ClosingLayout';

const POLL_INTERVAL_MS = 1000;

const MESSAGE_BY_END_REASON: Partial<Record<LiveEndReason, string>> = {
  replaced: 'You went live from another device.',
  no_signal: 'We lost your signal for a minute, so the stream ended.',
  time_limit: 'You reached the 4-hour limit. What a set!',
  moderation: 'A moderator ended this stream.',
};

const STATISTICS: {
  name: Exclude<keyof LiveSummary, 'endReason'>;
  label: string;
  icon: LucideIcon;
}[] = [
  { name: 'durationMs', label: 'Time live', icon: Clock },
  { name: 'totalViewerCount', label: 'Viewers', icon: Eye },
  { name: 'peakViewerCount', label: 'Most at once', icon: TrendingUp },
  { name: 'newFollowerCount', label: 'New followers', icon: UserPlus },
  { name: 'heartCount', label: 'Hearts', icon: Heart },
  { name: 'messageCount', label: 'Messages', icon: MessageCircle },
];

/** Without summary, draws a skeleton for each value. */
function StatisticGrid({ summary }: { summary?: LiveSummary }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {STATISTICS.map(({ name, label, icon }) => {
        const formatValue = name === 'durationMs' ? formatClockTime : formatCompactCount;
        const value = summary && formatValue(summary[name]);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={value ? `${label}: ${value}` : label}
            className="grow basis-[40%] rounded-card border border-border bg-card px-3.5 py-3"
          >
            <View className="min-h-[26px] flex-row items-center justify-between">
              {value ? <Text variant="heading">{value}</Text> : <Skeleton className="h-5 w-12" />}
              <Icon icon={icon} size={16} color="primary" />
            </View>
            <Text variant="caption">{label}</Text>
          </View>
        );
      })}
    </View>
  );
}

export function BroadcastSummary({ session }: { session: LiveSession }): ReactElement {
  const navigation = useAppNavigation();
  const query = useApiQuery(
    'getLiveSummary',
    { params: { id: session.id } },
    // The request can overtake the `live:end` event.
    { refetchInterval: ({ state }) => !state.data?.summary.endReason && POLL_INTERVAL_MS },
  );
  const summary = query.data?.summary;

  return (
    <ClosingLayout
      session={session}
      title="Your jam has ended"
      message={MESSAGE_BY_END_REASON[summary?.endReason ?? 'host'] ?? session.title}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      {summary ? (
        <StatisticGrid summary={summary} />
      ) : (
        <QueryFallback query={query} skeleton={<StatisticGrid />} />
      )}
    </ClosingLayout>
  );
}
