import { act, renderAsync, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { getSocket } from '@/api';
import { createApp } from '@/app/create-app';
import { startSession } from '@/features/session';
import { createNativeSecretStore } from '@/services/native/secret-store';

import { buildOwnProfile, buildUser } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { createFakeServices } from './support/fake-services';
import { loadNativeStyles } from './support/native-styles';
import { pressButton } from './support/user-actions';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('the styled app starts signed out and opens its link after sign-in', async () => {
  const linkedUser = buildUser();
  await loadNativeStyles();
  jest.spyOn(getSocket(), 'connect').mockReturnThis();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`riffcue://users/${linkedUser.id}`);
  mockEndpoint('getUser', () => ({ user: linkedUser }));
  mockEndpoint('getUnreadCount', () => ({ unreadCount: 100 }));
  const App = createApp(createFakeServices({ secretStore: createNativeSecretStore() }));
  await renderAsync(<App />);

  expect(await screen.findByRole('button', { name: 'Create a free account' })).toHaveStyle({
    backgroundColor: '#fcd34d',
    borderRadius: 10,
    minHeight: 52,
  });
  expect(screen.getByText('Sign in')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });

  await act(() => startSession({ token: 'token', user: buildOwnProfile() }));
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'token',
    { keychainAccessible: 1 },
  );
  expect(await screen.findByRole('heading', { name: linkedUser.displayName })).toBeOnTheScreen();

  await pressButton('Back');
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Notifications, 99+ unread' })).toBeOnTheScreen();
});
