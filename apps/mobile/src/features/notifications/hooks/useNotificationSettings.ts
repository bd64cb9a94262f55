import type { NotificationSettings, NotificationType } from '@riffcue/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, getQueryKey, queryClient, useApiMutation, useApiQuery } from '@/api';
import { showToast } from '@/components/ui';

const MUTATION_KEY = getQueryKey('updateNotificationSettings');

interface NotificationSettingsState {
  query: UseQueryResult;
  /** The stored settings with the changes that are being saved. */
  settings: NotificationSettings | undefined;
  setTypeEnabled: (type: NotificationType, isEnabled: boolean) => void;
}

export function useNotificationSettings(): NotificationSettingsState {
  const query = useApiQuery('getNotificationSettings');
  const [pendingChanges, setPendingChanges] = useState<Partial<NotificationSettings>>({});
  const { mutate } = useApiMutation('updateNotificationSettings', {
    mutationKey: MUTATION_KEY,
    scope: { id: 'notification-settings' },
    onSuccess: (response) =>
      queryClient.setQueryData(getQueryKey('getNotificationSettings'), response),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled() {
      const isLastMutation = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastMutation) setPendingChanges({});
    },
  });

  return {
    query,
    settings: query.data && { ...query.data.settings, ...pendingChanges },
    setTypeEnabled(type, isEnabled) {
      setPendingChanges((changes) => ({ ...changes, [type]: isEnabled }));
      mutate({ body: { [type]: isEnabled } });
    },
  };
}
