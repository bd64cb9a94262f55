import { MIN_PASSWORD_LENGTH } from '@riffcue/contracts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { FormTextField, InlineError } from '@/components/ui';

import { PasswordField } from './PasswordField';
import type { CredentialsForm } from '../hooks/useCredentialsForm';

interface CredentialsFieldsProps extends CredentialsForm {
  isNewAccount?: boolean;
}

export function CredentialsFields({
  form,
  submitForm,
  isNewAccount = false,
}: CredentialsFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={isNewAccount ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <InlineError message={form.formState.errors.root?.message} />
    </>
  );
}
