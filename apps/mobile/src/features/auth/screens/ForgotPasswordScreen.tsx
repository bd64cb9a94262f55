import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, RESET_CODE_LENGTH } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { callApi, useFormSubmit } from '@/api';
import { Button, FormTextField, InlineError } from '@/components/ui';
import type { ScreenProps } from '@/lib/navigation';

import { AuthLayout } from '../components/AuthLayout';
import { EMAIL_FIELD_PROPS } from '../model/field-props';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(endpoints.requestPasswordReset.body),
    defaultValues: { email: route.params.email },
  });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await callApi('requestPasswordReset', { body: { email } });
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthLayout
      title="Forgot your password?"
      message={`We’ll e-mail you a ${RESET_CODE_LENGTH}-digit code to set a new one.`}
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <InlineError message={form.formState.errors.root?.message} />
      <Button label="Send code" isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
