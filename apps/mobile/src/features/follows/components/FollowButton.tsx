import type { UserSummary } from '@riffcue/contracts';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useOwnProfile } from '@/features/session';

import { toggleFollow } from '../api/follow-state';

interface FollowButtonProps {
  user: UserSummary;
  size?: 'medium' | 'small';
  className?: string;
}

function getFollowLabel({ isFollowing, isFollower }: UserSummary): string {
  if (isFollowing) return 'Following';
  return isFollower ? 'Follow back' : 'Follow';
}

/** Renders nothing for the signed-in user. */
export function FollowButton({
  user,
  size = 'small',
  className,
}: FollowButtonProps): ReactElement | null {
  const currentUserId = useOwnProfile().id;
  if (user.id === currentUserId) return null;

  const label = getFollowLabel(user);
  return (
    <Button
      label={label}
      aria-label={`${label} @${user.handle}`}
      accessibilityHint={user.isFollowing ? 'Unfollows this player' : undefined}
      variant={user.isFollowing ? 'muted' : 'primary'}
      size={size}
      className={className}
      onPress={() => toggleFollow(currentUserId, user)}
    />
  );
}
