import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError, callApi } from '@/api';
import { SignInScreen, SignUpScreen, WelcomeScreen } from '@/features/auth';
import { createDraft, getDraft, useDraftStore } from '@/features/drafts';
import { getCurrentUser, startSession } from '@/features/session';

import { CREDENTIALS, mockAuthServer } from './support/auth-server';
import { buildOwnProfile } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

let authServer: ReturnType<typeof mockAuthServer>;
beforeEach(() => {
  authServer = mockAuthServer();
});

async function submitCredentials(buttonName: string, overrides = {}) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

it('Welcome leads to sign-up, and has no Google button without a client id', async () => {
  const { getCurrentRoute } = await renderScreen(WelcomeScreen, {
    user: null,
    routeNames: ['SignUp'],
  });
  expect(screen.queryByText(/Google/)).toBeNull();
  await pressButton('Create a free account');
  expect(getCurrentRoute()?.name).toBe('SignUp');
});

describe('with a password', () => {
  it('shows a wrong password inline, then signs in with the e-mail as typed', async () => {
    await renderScreen(SignInScreen, { user: null });
    await submitCredentials('Sign in', { password: 'wrong-password' });
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Wrong password/);

    await submitCredentials('Sign in', { email: ' Cat@Example.com ' });
    await waitFor(() => expect(getCurrentUser()).toEqual(authServer.session.user));
  });

  it('shows an e-mail in use inline, then signs up with another', async () => {
    await renderScreen(SignUpScreen, { user: null });
    await submitCredentials('Create account');
    expect(await screen.findByRole('alert')).toHaveTextContent('E-mail already in use');

    await submitCredentials('Create account', { email: 'new@example.com' });
    await waitFor(() => expect(getCurrentUser()?.email).toBe('new@example.com'));
  });

  it('keeps its input without a network', async () => {
    setApiReachable(false);
    await renderScreen(SignInScreen, { user: null });
    await submitCredentials('Sign in');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^No network/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  it.each([
    [40, 'Too many tries. Wait a moment and try again.'],
    [841, 'Too many tries. Try again in 15 minutes.'],
    [86_000, 'Too many tries. Try again in 24 hours.'],
  ])('explains a Retry-After of %i seconds', async (retryAfterSeconds, expectedText) => {
    mockEndpoint('signIn').mockRejectedValue(
      new ApiError('rate_limited', 'Too many requests', {}, retryAfterSeconds),
    );
    await renderScreen(SignInScreen, { user: null });
    await submitCredentials('Sign in');
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('with Google', () => {
  async function pressGoogleButton(requestIdToken, Screen = WelcomeScreen) {
    await renderScreen(Screen, { user: null, services: { googleSignIn: { requestIdToken } } });
    await pressButton('Continue with Google');
  }

  it.each([WelcomeScreen, SignInScreen, SignUpScreen])('starts a session on %p', async (Screen) => {
    await pressGoogleButton(async () => authServer.issueIdToken('google@example.com'), Screen);
    await waitFor(() =>
      expect(getCurrentUser()).toMatchObject({ email: 'google@example.com', hasPassword: false }),
    );
  });

  it.each([
    [async () => authServer.issueIdToken(CREDENTIALS.email), /^E-mail already in use\. Sign in/],
    [async () => 'unknown-token', /^Google couldn’t confirm your account/],
    [() => Promise.reject(new Error('invalid_grant')), /^Google sign-in didn’t finish/],
  ])('shows failure %# inline', async (requestIdToken, expectedText) => {
    await pressGoogleButton(requestIdToken);
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
    expect(getCurrentUser()).toBeNull();
  });

  it('shows no error when the user cancels', async () => {
    await pressGoogleButton(async () => null);
    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getCurrentUser()).toBeNull();
  });
});

describe('after the session has expired', () => {
  const video = { id: 'video', fileSizeBytes: 1000, durationMs: 20_000, isRecording: true };
  const draft = createDraft(video, buildOwnProfile(), null);

  beforeEach(async () => {
    await startSession(authServer.session);
    useDraftStore.setState({ draft });
    mockEndpoint('getCurrentUser').mockRejectedValue(new ApiError('unauthenticated', 'Expired'));
    await expect(callApi('getCurrentUser')).rejects.toThrow('Expired');
  });

  it('opens sign-in', async () => {
    const { getCurrentRoute } = await renderScreen(WelcomeScreen, {
      user: null,
      routeNames: ['SignIn'],
    });
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
  });

  it('keeps the draft for the same account', async () => {
    await renderScreen(SignInScreen, { user: null });
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CREDENTIALS.email);
    await submitCredentials('Sign in');
    await waitFor(() => expect(getCurrentUser()).not.toBeNull());
    expect(getDraft()).toEqual(draft);
  });

  it('does not hand the draft to another account', async () => {
    await renderScreen(SignUpScreen, { user: null });
    await submitCredentials('Create account', { email: 'new@example.com' });
    await waitFor(() => expect(getCurrentUser()).not.toBeNull());
    expect(getDraft()).toBeNull();
  });
});
