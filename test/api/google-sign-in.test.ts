import { decodeJwt, errors, UnsecuredJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';

import { FAKE_GOOGLE_AUTHORIZATION_PATH } from '../../dev/google-issuer-settings';
import { createFakeGoogleIssuer } from '../../dev/server/fake-google-issuer';
import { type TestServer, useTestServer } from '../support/test-server';
import { createTestAccount, createTestEmail } from '../support/test-users';

const INVALID_TOKEN = { status: 401, code: 'invalid_google_token' };

async function signInWithGoogle(server: TestServer, email = createTestEmail(), claims = {}) {
  const idToken = await server.googleIssuer.issueIdToken(email, claims);
  return server.guest.signInWithGoogle({ body: { idToken } });
}

describe('with a client id', () => {
  const server = useTestServer();

  it('creates one account for a Google subject, whatever its later email', async () => {
    const email = createTestEmail();
    const { user } = await signInWithGoogle(server, email.toUpperCase(), { sub: '1001' });
    expect(user).toMatchObject({ email, hasPassword: false, hasProfile: false });

    const claims = { sub: '1001', iss: 'accounts.google.com' };
    expect((await signInWithGoogle(server, createTestEmail(), claims)).user.id).toBe(user.id);
  });

  it('does not merge with a password account that has the same email', async () => {
    const account = await createTestAccount(server);
    await expect(signInWithGoogle(server, account.email)).rejects.toMatchObject({
      status: 409,
      code: 'email_in_use',
    });
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['another audience', { aud: 'another-client' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['an unverified email', { email_verified: false }],
    ['no email', { email: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    await expect(signInWithGoogle(server, undefined, claims)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('rejects a token that is signed by another key, unsigned or malformed', async () => {
    const otherKeyToken = await createFakeGoogleIssuer().issueIdToken(createTestEmail());
    const unsignedToken = new UnsecuredJWT(decodeJwt(otherKeyToken)).encode();
    for (const idToken of [otherKeyToken, unsignedToken, 'a.b.c']) {
      await expect(server.guest.signInWithGoogle({ body: { idToken } })).rejects.toMatchObject(
        INVALID_TOKEN,
      );
    }
  });

  it('accepts the token with which the local issuer redirects', async () => {
    const email = createTestEmail();
    const query = new URLSearchParams({ redirect_uri: server.url, state: 'state-1', email });
    const response = await fetch(`${server.url}${FAKE_GOOGLE_AUTHORIZATION_PATH}?${query}`, {
      redirect: 'manual',
    });

    const fragment = new URLSearchParams(response.headers.get('Location')!.split('#')[1]);
    expect(fragment.get('state')).toBe('state-1');
    const body = { idToken: fragment.get('id_token')! };
    expect((await server.guest.signInWithGoogle({ body })).user.email).toBe(email);
  });

  it('refuses a client on another computer at the local issuer', async () => {
    const socket = { remoteAddress: '192.0.2.2', localAddress: '192.0.2.1' };
    const query = { redirect_uri: server.url, email: createTestEmail() };
    const response = { sendStatus: vi.fn() };
    await server.googleIssuer.authorizationRoute.handle({ socket, query }, response);
    expect(response.sendStatus).toHaveBeenCalledWith(403);
  });
});

describe('without a client id', () => {
  const server = useTestServer({ environment: { GOOGLE_CLIENT_IDS: '' } });

  it('rejects every token', async () => {
    await expect(signInWithGoogle(server)).rejects.toMatchObject(INVALID_TOKEN);
  });
});

describe('when the key set cannot be fetched', () => {
  const server = useTestServer({
    services: { googleKeySet: () => Promise.reject(new errors.JWKSTimeout()) },
    environment: { LOG_LEVEL: 'silent' },
  });

  it('returns 503', async () => {
    await expect(signInWithGoogle(server)).rejects.toMatchObject({ status: 503 });
  });
});
