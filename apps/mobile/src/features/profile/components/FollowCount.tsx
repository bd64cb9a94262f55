import type { User } from '@riffcue/contracts';
import { type ReactElement, useState } from 'react';

import { PressableScale, Text } from '@/components/ui';
import { FollowListSheet } from '@/features/follows';
import { formatCompactCount } from '@/lib/format';
import { formatCount } from '@/lib/locale-format';

const MIN_COMPACT_COUNT = 10_000;

interface FollowCountProps {
  user: User;
  listType: 'followers' | 'following';
}

/** A counter that opens its list. */
export function FollowCount({ user, listType }: FollowCountProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [count, label] =
    listType === 'followers'
      ? [user.followerCount, user.followerCount === 1 ? 'Follower' : 'Followers']
      : [user.followingCount, 'Following'];

  return (
    <>
      <PressableScale
        aria-label={`${formatCount(count)} ${label}`}
        className="min-h-11 min-w-14 justify-center"
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="heading" className="text-[18px] leading-[22px]">
          {count < MIN_COMPACT_COUNT ? formatCount(count) : formatCompactCount(count)}
        </Text>
        <Text variant="caption" className="text-[12px]">
          {label}
        </Text>
      </PressableScale>
      <FollowListSheet
        userId={user.id}
        listType={listType}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
