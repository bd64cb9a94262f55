import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { CurrentUser } from '@riffcue/contracts';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { startSession } from '@/features/session';
import type { RootStackParamList } from '@/lib/navigation';
import { installServices, type Services } from '@/services';

import { buildOwnProfile } from './builders';
import { createFakeServices } from './fake-services';

interface RenderOptions {
  params?: object;
  /** null renders the screen signed out. */
  user?: CurrentUser | null;
  services?: Partial<Services>;
  /** The routes that the screen may open. They render nothing. */
  routeNames?: (keyof RootStackParamList)[];
}

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** Renders Component as the first screen of a stack, inside the app's providers. */
export async function renderScreen<Props>(
  Component: ComponentType<Props>,
  { params, user = buildOwnProfile(), services: overrides, routeNames = [] }: RenderOptions = {},
) {
  const services = createFakeServices(overrides);
  installServices(services);
  if (user) await startSession({ token: 'test-token', user });

  let currentRoute: { name: string; params?: object } | undefined;
  await renderAsync(
    <AppProviders>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ state: (event) => (currentRoute = event.data.state.routes.at(-1)) }}
      >
        <Stack.Screen name="Subject" component={Component} initialParams={params} />
        {routeNames.map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
  return { services, user, getCurrentRoute: () => currentRoute };
}
