import type { UserSummary } from '@riffcue/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api';
import { Button, confirmAction, showToast, StaticUserRow } from '@/components/ui';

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
    <StaticUserRow user={user} subtitle={`@${user.handle}`}>
      <Button
        label="Unblock"
        aria-label={`Unblock @${user.handle}`}
        variant="muted"
        size="small"
        isLoading={isPending}
        onPress={confirmUnblock}
      />
    </StaticUserRow>
  );
}
