import type { UserSummary } from '@riffcue/contracts';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { confirmAction, IconButton, showToast } from '@/components/ui';
import { useOwnProfile } from '@/features/session';

import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';
import { removeFollower } from '../api/follow-state';

/** A follower of the signed-in user, who may remove them. */
export function OwnFollowerRow({ user }: { user: UserSummary }): ReactElement {
  const currentUserId = useOwnProfile().id;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this follower?',
      message: `@${user.handle} won’t be told, and can follow you again.`,
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    try {
      await removeFollower(currentUserId, user.id);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <UserRow
      user={user}
      action={
        <View className="-mr-2.5 flex-row items-center">
          <FollowButton user={user} />
          <IconButton
            icon={X}
            label={`Remove @${user.handle}`}
            variant="ghost"
            color="muted-foreground"
            iconSize={18}
            onPress={confirmRemoval}
          />
        </View>
      }
    />
  );
}
