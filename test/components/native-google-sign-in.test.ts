import { createHash } from 'node:crypto';

import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createNativeGoogleSignIn } from '@/services/native/google-sign-in';

jest.mock('expo-constants', () => jest.requireActual('./support/fake-expo-constants'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const REDIRECT_URI = 'app.riffcue:/oauthredirect';
const googleSignIn = createNativeGoogleSignIn('client-id')!;

/** Makes the browser redirect with the request's state and with parameters. */
function mockRedirect(parameters: Record<string, string>) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

it('is absent without a client id', () => {
  expect(createNativeGoogleSignIn(undefined)).toBeNull();
  expect(createNativeGoogleSignIn('')).toBeNull();
});

it('exchanges the code and its PKCE verifier for an ID token', async () => {
  mockRedirect({ code: 'code-1' });
  expect(await googleSignIn.requestIdToken()).toBe('id-token');

  const [exchange] = exchangeCodeAsync.mock.lastCall;
  expect(exchange).toMatchObject({
    clientId: 'client-id',
    code: 'code-1',
    redirectUri: REDIRECT_URI,
  });
  const url = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(url.origin).toBe('https://accounts.google.com');
  expect(Object.fromEntries(url.searchParams)).toMatchObject({
    client_id: 'client-id',
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: 'openid email',
    code_challenge: createHash('sha256')
      .update(exchange.extraParams.code_verifier)
      .digest('base64url'),
  });
});

it('app.json registers the scheme of the redirect on Android', () => {
  const { android } = Constants.expoConfig;
  expect(android.scheme).toBe(android.package);
});

it.each(['cancel', 'dismiss'])('resolves to null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('resolves to null when the user denies consent', async () => {
  mockRedirect({ error: 'access_denied' });
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('rejects a redirect with the state of another request', async () => {
  mockRedirect({ code: 'code-1', state: 'other-state' });
  await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});
