import { type ReactElement, useEffect } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useOwnProfile } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';

import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const profile = useOwnProfile();
  const form = useProfileForm(profile);
  const { isDirty, isSubmitSuccessful } = form.formState;

  useDiscardGuard(isDirty && !isSubmitSuccessful, 'Your profile stays as it was.');

  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <ProfileForm form={form} profile={profile} />
    </Screen>
  );
}
