import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { ScreenProps } from '@/lib/navigation';

import { AuthLayout } from '../components/AuthLayout';
import { AuthLink } from '../components/AuthLink';
import { CredentialsFields } from '../components/CredentialsFields';
import { GoogleButton } from '../components/GoogleButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { form, submitForm } = useCredentialsForm('signUp');
  return (
    <AuthLayout title="Create your account" message="It’s free. Your first jam is a minute away.">
      <CredentialsFields form={form} submitForm={submitForm} isNewAccount />
      <View className="gap-2.5">
        <Button
          label="Create account"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <GoogleButton />
      </View>
      <AuthLink
        prompt="Already playing here?"
        label="Sign in"
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthLayout>
  );
}
