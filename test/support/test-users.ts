import { randomBytes } from 'node:crypto';

import type { ProfileInput } from '@riffcue/contracts';

import { createApiClient } from '../../dev/api-client';

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

function createUniqueName() {
  return `user_${randomBytes(5).toString('hex')}`;
}

export function createTestEmail() {
  return `${createUniqueName()}@example.com`;
}

/** Signs up an account that has no profile. */
export async function createTestAccount(server: { url: string }) {
  const credentials = { email: createTestEmail(), password: 'test-password-1' };
  const { token, user } = await createApiClient(server.url).signUp({ body: credentials });
  return { ...credentials, id: user.id, token, api: createApiClient(server.url, token) };
}

/** Signs up an account and saves its profile. */
export async function createTestUser(server: { url: string }, profile: Partial<ProfileInput> = {}) {
  const account = await createTestAccount(server);
  const { user } = await account.api.updateProfile({
    body: {
      handle: createUniqueName(),
      displayName: 'Test User',
      instruments: ['guitar'],
      skillLevel: 'intermediate',
      ...profile,
    },
  });
  return { ...account, handle: user.handle, displayName: user.displayName, gear: user.gear };
}

/** Opens another session of an account, as a second device would. */
export async function signInAgain(
  server: { url: string },
  { email, password }: { email: string; password: string },
) {
  const { token } = await createApiClient(server.url).signIn({ body: { email, password } });
  return { token, api: createApiClient(server.url, token) };
}

export function createTestUsers(server: { url: string }, userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser(server)));
}
