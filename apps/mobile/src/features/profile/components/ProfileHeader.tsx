import type { User } from '@riffcue/contracts';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  Avatar,
  MAX_TOOLBAR_FONT_SCALE,
  PressableScale,
  SectionLabel,
  SkillBadge,
  Text,
} from '@/components/ui';
import { FollowerTag, formatUserSubtitle } from '@/features/follows';
import { GearCard } from '@/features/gear';
import { cn } from '@/lib/class-names';
import { useAppNavigation } from '@/lib/navigation';

import { FollowCount } from './FollowCount';

const MAX_SHORT_NAME_LENGTH = 20;

function ProfileAvatar({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  const sessionId = user.liveSessionId;
  if (!sessionId) return <Avatar user={user} size={88} />;
  return (
    <PressableScale
      aria-label={`Watch @${user.handle} live`}
      haptic="impact"
      onPress={() => navigation.navigate('LiveViewer', { sessionId })}
    >
      <Avatar user={user} size={88} isLive />
    </PressableScale>
  );
}

interface ProfileHeaderProps {
  user: User;
  /** The Follow or Edit button. */
  action: ReactNode;
}

export function ProfileHeader({ user, action }: ProfileHeaderProps): ReactElement {
  const isShortName = user.displayName.length <= MAX_SHORT_NAME_LENGTH;
  return (
    <View className="gap-3.5 pb-4">
      <View className="flex-row items-center gap-4 px-4">
        <ProfileAvatar user={user} />
        <View className="flex-1 items-start gap-0.5">
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            className={cn('max-w-full', isShortName && 'text-[24px] leading-[29px]')}
          >
            {user.displayName}
          </Text>
          <Text variant="caption" className="max-w-full">
            {formatUserSubtitle(user)}
          </Text>
          <View className="mt-1 w-full flex-row flex-wrap items-center gap-1.5">
            <SkillBadge level={user.skillLevel} />
            {user.isFollower && <FollowerTag />}
          </View>
        </View>
      </View>
      {user.bio !== '' && <Text className="px-4">{user.bio}</Text>}
      <View className="flex-row items-center gap-5 px-4">
        <FollowCount user={user} listType="followers" />
        <FollowCount user={user} listType="following" />
        <View className="flex-1">{action}</View>
      </View>
      {user.gear.length > 0 && (
        <View role="group" aria-label="Gear" className="gap-2">
          <SectionLabel className="px-4">Gear</SectionLabel>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
          >
            {user.gear.map((item) => (
              <GearCard key={item.id} item={item} />
            ))}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
