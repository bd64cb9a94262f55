import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useSessionStore } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';

import { AuthLayout } from '../components/AuthLayout';
import { AuthLink } from '../components/AuthLink';
import { CredentialsFields } from '../components/CredentialsFields';
import { GoogleButton } from '../components/GoogleButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const { form, submitForm } = useCredentialsForm('signIn', expiredEmail ?? '');
  return (
    <AuthLayout
      title="Welcome back"
      message={
        expiredEmail
          ? 'Your session has ended. Sign in to pick up where you left off.'
          : 'Sign in to hear what’s new.'
      }
    >
      <CredentialsFields form={form} submitForm={submitForm} />
      <AuthLink
        label="Forgot password?"
        className="-my-3 self-end"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <View className="gap-2.5">
        <Button label="Sign in" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <GoogleButton />
      </View>
      <AuthLink
        prompt="New here?"
        label="Create a free account"
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthLayout>
  );
}
