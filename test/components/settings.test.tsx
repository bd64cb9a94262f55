import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { getCurrentUser } from '@/features/session';
import {
  CommunityRulesScreen,
  DeleteAccountScreen,
  PrivacyScreen,
  SettingsScreen,
} from '@/features/settings';

import { buildOwnProfile } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => jest.requireActual('./support/fake-expo-constants'));

describe('SettingsScreen', () => {
  it.each([
    ['Edit profile', 'EditProfile'],
    ['Change password', 'ChangePassword'],
    ['Notifications', 'NotificationSettings'],
    ['Player preferences', 'PlayerPreferences'],
    ['Blocked players', 'BlockedUsers'],
    ['Community rules', 'CommunityRules'],
    ['Privacy', 'Privacy'],
    ['Delete account', 'DeleteAccount'],
  ] as const)('leads from %s to the route %s', async (label, routeName) => {
    const { getCurrentRoute } = await renderScreen(SettingsScreen, { routeNames: [routeName] });
    await pressButton(label);
    expect(getCurrentRoute()?.name).toBe(routeName);
  });

  it('shows the version, and signs out', async () => {
    const signOut = mockEndpoint('signOut');
    await renderScreen(SettingsScreen);
    expect(screen.getByText(Constants.expoConfig.version)).toBeOnTheScreen();
    await pressButton('Sign out');
    await waitFor(() => expect(getCurrentUser()).toBeNull());
    expect(signOut).toHaveBeenCalledTimes(1);
  });

  it('omits the password row for a Google account and the contact row without an address', async () => {
    await renderScreen(SettingsScreen, {
      user: buildOwnProfile({ hasPassword: false }),
      services: { contactEmail: undefined },
    });
    expect(screen.getByText('Signed in with Google')).toBeOnTheScreen();
    expect(screen.queryByText(/Change password|Contact us/)).toBeNull();
  });
});

it.each([SettingsScreen, PrivacyScreen, CommunityRulesScreen])(
  '%p copies the contact address when no mail app opens it',
  async (Screen) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
    await renderScreen(Screen);
    jest.clearAllMocks();
    await pressButton('Contact us');
    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:hello@example\.com\?/));
    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('hello@example.com'));
  },
);

describe('DeleteAccountScreen', () => {
  it('deletes the account only after confirmation, and removes the token', async () => {
    const deleteAccount = mockEndpoint('deleteAccount');
    const { services } = await renderScreen(DeleteAccountScreen);
    await pressButton('Delete my account');
    await pressButton('Keep my account');
    expect(deleteAccount).not.toHaveBeenCalled();

    await pressButton('Delete my account');
    await pressButton('Delete for good');
    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(deleteAccount).toHaveBeenCalledTimes(1);
    expect(await services.secretStore.getItem('riffcue.session-token')).toBeNull();
  });

  it('stays signed in when the request fails', async () => {
    const { user } = await renderScreen(DeleteAccountScreen);
    setApiReachable(false);
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^No network/);
    expect(getCurrentUser()).toEqual(user);
  });
});
