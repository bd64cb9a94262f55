import type { UserSummary } from '@riffcue/contracts';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/ui';
import { useOwnProfile } from '@/features/session';
import { cn } from '@/lib/class-names';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { toggleFollow } from '../api/follow-state';

const MIN_WIDTH_FOR_LABEL_PX = 330;

interface FollowButtonProps {
  user: UserSummary;
  size?: 'medium' | 'small';
  className?: string;
}

function getFollowLabel({ isFollowing, isFollower }: UserSummary): string {
  if (isFollowing) return 'Following';
  return isFollower ? 'Follow back' : 'Follow';
}

/** Renders nothing for the signed-in user. In a narrow row, an icon leaves room for the name. */
export function FollowButton({
  user,
  size = 'small',
  className,
}: FollowButtonProps): ReactElement | null {
  const currentUserId = useOwnProfile().id;
  const isIconOnly = useIsNarrowLayout(MIN_WIDTH_FOR_LABEL_PX) && size === 'small';
  if (user.id === currentUserId) return null;

  const label = getFollowLabel(user);
  const buttonProps = {
    'aria-label': `${label} @${user.handle}`,
    accessibilityHint: user.isFollowing ? 'Unfollows this player' : undefined,
    label,
    onPress: () => toggleFollow(currentUserId, user),
  };

  if (isIconOnly) {
    return (
      <IconButton
        {...buttonProps}
        icon={user.isFollowing ? UserCheck : UserPlus}
        iconSize={17}
        variant={user.isFollowing ? 'ghost' : 'primary'}
        hitSlop={5}
        className={cn('h-[34px]', user.isFollowing && 'bg-muted')}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      variant={user.isFollowing ? 'muted' : 'primary'}
      size={size}
      className={className}
    />
  );
}
