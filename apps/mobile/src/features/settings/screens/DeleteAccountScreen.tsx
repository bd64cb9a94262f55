import AtSign from 'lucide-react-native/icons/at-sign';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { getErrorMessage, useApiMutation } from '@/api';
import {
  Button,
  confirmAction,
  FormLayout,
  InlineError,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  showToast,
  Text,
} from '@/components/ui';
import { endSession, useOwnProfile } from '@/features/session';

import { AccountSummary } from '../components/AccountSummary';

const DELETED_DATA_ROWS = [
  { icon: AtSign, label: 'Your profile', description: 'Anyone can take your handle afterwards' },
  { icon: Video, label: 'Your posts', description: 'Every video, with its chords and tab' },
  {
    icon: MessageCircle,
    label: 'Your activity',
    description: 'Followers, comments, likes and saves',
  },
  { icon: Smartphone, label: 'Unpublished work', description: 'Your draft and waiting uploads' },
];

export function DeleteAccountScreen(): ReactElement {
  const user = useOwnProfile();
  const { mutate, isPending, error } = useApiMutation('deleteAccount', {
    async onSuccess() {
      await endSession();
      showToast('Your account was deleted');
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete @${user.handle}?`,
      message: 'Your profile and all your videos go with it. This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
    });
    if (isConfirmed) mutate({});
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <FormLayout
        footer={
          <>
            <InlineError message={error && getErrorMessage(error)} />
            <Button
              label="Delete my account"
              variant="destructive"
              isLoading={isPending}
              onPress={confirmDeletion}
            />
          </>
        }
      >
        <AccountSummary user={user} />
        <Text variant="muted">
          Your account closes at once, on every device. We can’t bring any of it back.
        </Text>
        <SettingsGroup title="What gets deleted">
          {DELETED_DATA_ROWS.map((row) => (
            <SettingsRow key={row.label} {...row} />
          ))}
        </SettingsGroup>
      </FormLayout>
    </Screen>
  );
}
