import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Screen, Text } from '@/components/ui';
import { useSignOut } from '@/features/session';

import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const form = useProfileForm();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-6 py-2.5">
        <Text role="heading" variant="heading" className="flex-1 text-[22px]">
          Set up your profile
        </Text>
        <IconButton
          icon={LogOut}
          label="Sign out"
          iconSize={18}
          disabled={isSigningOut}
          onPress={signOut}
        />
      </View>
      <ProfileForm form={form} />
    </Screen>
  );
}
