import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { useTestServer } from '../support/test-server';
import { createTestAccount, createTestUser, createTestUsers } from '../support/test-users';

const server = useTestServer();

const PROFILE = {
  displayName: 'Riff Cat',
  instruments: ['guitar', 'bass'],
  skillLevel: 'advanced',
};

it('has no profile until setup is saved, and normalizes typed input', async () => {
  const { api, id, email } = await createTestAccount(server);
  expect((await api.getCurrentUser()).user).toEqual({
    id,
    email,
    hasPassword: true,
    hasProfile: false,
  });

  await api.updateProfile({
    body: { ...PROFILE, handle: '@Riff_Cat ', displayName: ' Riff  Cat' },
  });

  expect((await api.getCurrentUser()).user).toMatchObject({
    ...PROFILE,
    hasProfile: true,
    handle: 'riff_cat',
    bio: '',
    gear: [],
    avatarUrl: null,
    followerCount: 0,
    postCount: 0,
  });
});

it('gives a contested handle to exactly one account', async () => {
  const accounts = await Promise.all([createTestAccount(server), createTestAccount(server)]);
  const results = await Promise.allSettled(
    accounts.map(({ api }) => api.updateProfile({ body: { ...PROFILE, handle: 'contested' } })),
  );

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { status: 409, code: 'handle_taken', fields: { handle: 'Handle taken' } } },
  ]);
});

it('reports a handle as available to its owner, and to others after a handle change', async () => {
  const owner = await createTestUser(server, { handle: 'first.name' });
  const other = await createTestAccount(server);
  const request = { query: { handle: 'First.Name' } };
  expect(await owner.api.checkHandle(request)).toEqual({ isAvailable: true });
  expect(await other.api.checkHandle(request)).toEqual({ isAvailable: false });

  await owner.api.updateProfile({ body: { ...PROFILE, handle: 'second.name' } });

  expect(await other.api.checkHandle(request)).toEqual({ isAvailable: true });
});

it('keeps an omitted bio and gear list, and counts the bio in code points', async () => {
  const bio = '🎸'.repeat(160);
  const { api, handle, gear } = await createTestUser(server, {
    bio,
    gear: [{ type: 'amp', name: 'AC15' }],
  });

  const { user } = await api.updateProfile({ body: { ...PROFILE, handle } });

  expect(user).toMatchObject({ bio, gear });
});

it('names the invalid field in a 422', async () => {
  const { api } = await createTestAccount(server);
  const invalidValues = [
    ['handle', 'ab'],
    ['handle', 'riff cat'],
    ['handle', 'a'.repeat(25)],
    ['displayName', '  '],
    ['displayName', 'a\0b'],
    ['instruments', []],
    ['skillLevel', 'legend'],
    ['bio', 'a'.repeat(161)],
    ['gear', [{ type: 'amp', name: '' }]],
    ['gear', Array(31).fill({ type: 'pedal', name: 'Fuzz' })],
  ];
  for (const [field, value] of invalidValues) {
    await expect(
      api.updateProfile({ body: { ...PROFILE, handle: 'valid', [field]: value } }),
    ).rejects.toMatchObject({ status: 422, fields: { [field]: expect.any(String) } });
  }
});

it('sends no account field to another user', async () => {
  const [owner, viewer] = await createTestUsers(server, 2);
  const response = await fetch(`${server.url}/users/${owner.id}`, {
    headers: { Authorization: `Bearer ${viewer.token}` },
  });
  const body = await response.text();

  expect(body).toContain(owner.handle);
  expect(body).not.toMatch(/email|password/i);
});

it('answers 404 for an unknown id and for an account without a profile', async () => {
  const [account, viewer] = await Promise.all([createTestAccount(server), createTestUser(server)]);
  for (const id of [account.id, randomUUID()]) {
    await expect(viewer.api.getUser({ params: { id } })).rejects.toMatchObject({ status: 404 });
  }
});
