import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInScreen, SignUpScreen, WelcomeScreen } from '@/features/auth';
import { useCurrentUser } from '@/features/session';
import type { RootStackParamList } from '@/lib/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const user = useCurrentUser();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </>
      )}
      {user?.hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </>
      )}
    </Stack.Navigator>
  );
}
