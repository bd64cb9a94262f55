import type { ReactElement } from 'react';

import { FormTextField, InlineError } from '@/components/ui';

import { PasswordField } from './PasswordField';
import type { CredentialsForm } from '../hooks/useCredentialsForm';
import { EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '../model/field-props';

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
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        {...(isNewAccount && NEW_PASSWORD_FIELD_PROPS)}
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <InlineError message={form.formState.errors.root?.message} />
    </>
  );
}
