import type { UserSummary } from '@riffcue/contracts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, PressableScale, SkillBadge, Text } from '@/components/ui';
import { SKILL_LEVEL_LABELS } from '@/lib/labels';
import { useAppNavigation } from '@/lib/navigation';

import { FollowButton } from './FollowButton';
import { FollowerTag } from './FollowerTag';
import { formatUserSubtitle } from '../model/user-subtitle';

interface UserRowProps {
  user: UserSummary;
  /** Replaces the follow button. */
  action?: ReactNode;
}

export function UserRow({
  user,
  action = <FollowButton user={user} />,
}: UserRowProps): ReactElement {
  const navigation = useAppNavigation();
  const label = `${user.displayName}, @${user.handle}, ${SKILL_LEVEL_LABELS[user.skillLevel]}`;
  return (
    <View className="flex-row items-center gap-2 px-4">
      <PressableScale
        aria-label={user.isFollower ? `${label}, follows you` : label}
        pressedScale={0.98}
        className="flex-1 flex-row items-center gap-3 py-2"
        onPress={() => navigation.push('UserProfile', { userId: user.id })}
      >
        <Avatar user={user} isLive={user.liveSessionId !== null} />
        <View className="flex-1 items-start">
          <Text variant="label" numberOfLines={1} className="max-w-full">
            {user.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1} className="max-w-full">
            {formatUserSubtitle(user)}
          </Text>
          <View className="min-h-[18px] w-full flex-row flex-wrap items-center gap-x-2">
            <SkillBadge level={user.skillLevel} isCompact className="py-0.5" />
            {user.isFollower && <FollowerTag />}
          </View>
        </View>
      </PressableScale>
      {action}
    </View>
  );
}
