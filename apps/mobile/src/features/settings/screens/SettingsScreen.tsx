import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';

import {
  FormLayout,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  Text,
} from '@/components/ui';
import { useOwnProfile, useSignOut } from '@/features/session';
import { getAppVersion } from '@/lib/app-info';
import type { ScreenProps } from '@/lib/navigation';
import { getServices } from '@/services';

import { AccountSummary } from '../components/AccountSummary';
import { ContactRow } from '../components/ContactRow';

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const user = useOwnProfile();
  const { contactEmail } = getServices();
  const { signOut } = useSignOut();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <FormLayout className="gap-6 px-4">
        <AccountSummary user={user} />
        <SettingsGroup title="Account">
          <SettingsRow
            icon={UserPen}
            label="Edit profile"
            onPress={() => navigate('EditProfile')}
          />
          {user.hasPassword && (
            <SettingsRow
              icon={KeyRound}
              label="Change password"
              onPress={() => navigate('ChangePassword')}
            />
          )}
        </SettingsGroup>
        <SettingsGroup title="Preferences">
          <SettingsRow
            icon={Bell}
            label="Notifications"
            description="Follows, likes, comments, live jams"
            onPress={() => navigate('NotificationSettings')}
          />
          <SettingsRow
            icon={SlidersHorizontal}
            label="Player preferences"
            description="Overlays and chord diagrams"
            onPress={() => navigate('PlayerPreferences')}
          />
        </SettingsGroup>
        <SettingsGroup title="Safety">
          <SettingsRow
            icon={Ban}
            label="Blocked players"
            onPress={() => navigate('BlockedUsers')}
          />
          <SettingsRow
            icon={HeartHandshake}
            label="Community rules"
            onPress={() => navigate('CommunityRules')}
          />
        </SettingsGroup>
        <SettingsGroup title="About">
          <SettingsRow icon={ShieldCheck} label="Privacy" onPress={() => navigate('Privacy')} />
          {contactEmail ? <ContactRow address={contactEmail} /> : null}
          <SettingsRow
            icon={Info}
            label="Version"
            trailing={<Text variant="muted">{getAppVersion()}</Text>}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow icon={LogOut} label="Sign out" trailing={null} onPress={signOut} />
          <SettingsRow
            icon={Trash2}
            label="Delete account"
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
        </SettingsGroup>
      </FormLayout>
    </Screen>
  );
}
