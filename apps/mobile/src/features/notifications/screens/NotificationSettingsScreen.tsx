import { NOTIFICATION_TYPES } from '@riffcue/contracts';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import {
  FormLayout,
  QueryFallback,
  RowListSkeleton,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  Switch,
  Text,
} from '@/components/ui';

import { useNotificationSettings } from '../hooks/useNotificationSettings';

const ROW_BY_TYPE = {
  follow: { icon: UserPlus, label: 'New followers', description: 'Someone follows you' },
  like: { icon: Heart, label: 'Likes', description: 'Someone likes your post' },
  comment: { icon: MessageCircle, label: 'Comments', description: 'Someone comments on your post' },
  live: { icon: Radio, label: 'Live jams', description: 'A player you follow goes live' },
};

export function NotificationSettingsScreen(): ReactElement {
  const { query, settings, setTypeEnabled } = useNotificationSettings();
  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      {settings ? (
        <FormLayout className="gap-3 px-4">
          <SettingsGroup title="Tell me about">
            {NOTIFICATION_TYPES.map((type) => (
              <SettingsRow
                key={type}
                {...ROW_BY_TYPE[type]}
                trailing={
                  <Switch
                    label={ROW_BY_TYPE[type].label}
                    value={settings[type]}
                    onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
                  />
                }
              />
            ))}
          </SettingsGroup>
          <Text variant="caption">
            Banners appear while Riffcue is open. Anything you miss waits in Notifications.
          </Text>
        </FormLayout>
      ) : (
        <QueryFallback
          query={query}
          skeleton={<RowListSkeleton rowCount={NOTIFICATION_TYPES.length} />}
        />
      )}
    </Screen>
  );
}
