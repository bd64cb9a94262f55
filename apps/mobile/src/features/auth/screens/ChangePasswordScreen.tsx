import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { callApi, useFormSubmit } from '@/api';
import {
  Button,
  FormLayout,
  InlineError,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/components/ui';
import type { ScreenProps } from '@/lib/navigation';

import { PasswordField } from '../components/PasswordField';
import { NEW_PASSWORD_FIELD_PROPS } from '../model/field-props';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(endpoints.changePassword.body),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, async (body) => {
    await callApi('changePassword', { body });
    showToast('Password changed', 'success');
    if (navigation.isFocused()) navigation.popTo('Settings');
  });

  return (
    <Screen>
      <ScreenHeader title="Change password" />
      <FormLayout
        footer={
          <>
            <InlineError message={form.formState.errors.root?.message} />
            <Button
              label="Save password"
              isLoading={form.formState.isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <Text variant="muted">You stay signed in here. Your other devices get signed out.</Text>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="newPassword"
          label="New password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormLayout>
    </Screen>
  );
}
