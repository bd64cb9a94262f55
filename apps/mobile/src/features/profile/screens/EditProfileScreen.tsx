import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { confirmDiscardChanges, Screen, ScreenHeader } from '@/components/ui';
import { useOwnProfile } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';

import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const profile = useOwnProfile();
  const form = useProfileForm(profile);
  const { isDirty, isSubmitSuccessful } = form.formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data }) => {
    const isConfirmed = await confirmDiscardChanges('Your profile stays as it was.');
    if (isConfirmed) navigation.dispatch(data.action);
  });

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
