import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@riffcue/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { callApi, setFormErrors, useApiMutation, useFormSubmit } from '@/api';
import { Button, FormTextField, InlineError, showToast } from '@/components/ui';
import { startSession } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';

import { AuthLayout } from '../components/AuthLayout';
import { AuthLink } from '../components/AuthLink';
import { PasswordField } from '../components/PasswordField';
import { NEW_PASSWORD_FIELD_PROPS } from '../model/field-props';

const formSchema = endpoints.confirmPasswordReset.body.omit({ email: true });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = useFormSubmit(
    form,
    async (values) => {
      await startSession(await callApi('confirmPasswordReset', { body: { ...values, email } }));
      showToast('Password changed', 'success');
    },
    { invalid_reset_code: 'code' },
  );
  const resendMutation = useApiMutation('requestPasswordReset', {
    onSuccess() {
      form.resetField('code');
      form.clearErrors('root');
      showToast('A new code is on its way', 'success');
    },
    onError: (error) => setFormErrors(form, error),
  });

  return (
    <AuthLayout
      title="Check your e-mail"
      message={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        icon={KeyRound}
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <InlineError message={form.formState.errors.root?.message} />
      <Button
        label="Save and sign in"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <AuthLink
        prompt="Nothing yet?"
        label="Send a new code"
        disabled={resendMutation.isPending}
        onPress={() => resendMutation.mutate({ body: { email } })}
      />
    </AuthLayout>
  );
}
