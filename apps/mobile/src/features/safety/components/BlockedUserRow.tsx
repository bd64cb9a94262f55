import type { UserSummary } from '@riffcue/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Avatar, Button, confirmAction, showToast, Text } from '@/components/ui';

import { unblockUser } from '../api/block-requests';

export function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: unblockUser,
    onSuccess: () => showToast(`Unblocked @${user.handle}`, 'success'),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Unblock @${user.handle}?`,
      message: 'They can see your posts and follow you again.',
      confirmLabel: 'Unblock',
      isDestructive: false,
    });
    if (isConfirmed) mutate(user.id);
  }

  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Avatar user={user} />
      <View className="flex-1 items-start">
        <Text variant="label" numberOfLines={1} className="max-w-full">
          {user.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1} className="max-w-full">
          @{user.handle}
        </Text>
      </View>
      <Button
        label="Unblock"
        aria-label={`Unblock @${user.handle}`}
        variant="muted"
        size="small"
        isLoading={isPending}
        onPress={confirmUnblock}
      />
    </View>
  );
}
