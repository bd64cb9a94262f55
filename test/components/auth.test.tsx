import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { SignInScreen, SignUpScreen, WelcomeScreen } from '@/features/auth';
import { getCurrentUser } from '@/features/session';

import { buildOwnProfile } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderScreen } from './support/render-screen';

async function submitCredentials(buttonName: string, password = 'long-enough') {
  await userEvent.paste(screen.getByLabelText('E-mail'), ' Cat@Example.com ');
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('Welcome leads to sign-up', async () => {
  const { getCurrentRoute } = await renderScreen(WelcomeScreen, {
    user: null,
    routeNames: ['SignUp'],
  });
  await userEvent.press(screen.getByRole('button', { name: 'Create a free account' }));
  expect(getCurrentRoute()?.name).toBe('SignUp');
});

test('sign-in sends the normalized e-mail and starts the session', async () => {
  const user = buildOwnProfile();
  const signIn = mockEndpoint('signIn', () => ({ token: 'token', user }));
  await renderScreen(SignInScreen, { user: null });
  await submitCredentials('Sign in');
  await waitFor(() => expect(getCurrentUser()).toEqual(user));
  expect(signIn.mock.calls[0][0].body.email).toBe('cat@example.com');
});

test('sign-up shows an e-mail in use inline', async () => {
  mockEndpoint('signUp').mockRejectedValue(new ApiError('email_in_use', 'email is registered'));
  await renderScreen(SignUpScreen, { user: null });
  await submitCredentials('Create account');
  expect(await screen.findByRole('alert')).toHaveTextContent('E-mail already in use');
});

test('sign-in without a network keeps its input', async () => {
  setApiReachable(false);
  await renderScreen(SignInScreen, { user: null });
  await submitCredentials('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^No network/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long-enough');
});
