import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import type { ScreenProps } from '@/lib/navigation';

import { AuthLayout } from '../components/AuthLayout';
import { AuthLink } from '../components/AuthLink';
import { CredentialsFields } from '../components/CredentialsFields';
import { useCredentialsForm } from '../hooks/useCredentialsForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { form, submitForm } = useCredentialsForm('signUp');
  return (
    <AuthLayout title="Create your account" message="It’s free. Your first jam is a minute away.">
      <CredentialsFields form={form} submitForm={submitForm} isNewAccount />
      <Button label="Create account" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      <AuthLink
        prompt="Already playing here?"
        label="Sign in"
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthLayout>
  );
}
