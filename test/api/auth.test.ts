import { DAY_MS } from '@riffcue/server';
import { expect, it } from 'vitest';

import { createApiClient } from '../../dev/api-client';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForDisconnect } from '../support/test-socket';
import {
  createTestAccount,
  createTestEmail,
  createTestUser,
  createTestUsers,
  signInAgain,
} from '../support/test-users';

const server = useTestServer();

it('signs up an account without a profile', async () => {
  const email = createTestEmail();
  const { token, user } = await server.guest.signUp({ body: { email, password: 'open chords' } });

  expect(user).toEqual({ id: expect.any(String), email, hasPassword: true, hasProfile: false });
  expect(await createApiClient(server.url, token).getCurrentUser()).toEqual({ user });
});

it('matches email regardless of letter case and surrounding whitespace', async () => {
  const user = await createTestUser(server);
  const body = { email: ` ${user.email.toUpperCase()} `, password: user.password };

  expect((await server.guest.signIn({ body })).user).toMatchObject({
    id: user.id,
    handle: user.handle,
  });
  await expect(server.guest.signUp({ body })).rejects.toMatchObject({
    status: 409,
    code: 'email_in_use',
  });
});

it('matches a password in either Unicode normalization form', async () => {
  const email = createTestEmail();
  const password = 'étude número 9';
  const { user } = await server.guest.signUp({ body: { email, password } });

  const session = await server.guest.signIn({
    body: { email, password: password.normalize('NFD') },
  });
  expect(session.user.id).toBe(user.id);
});

it('creates one account for concurrent sign-ups with one email', async () => {
  const body = { email: createTestEmail(), password: 'open chords' };
  const results = await Promise.allSettled([1, 2, 3].map(() => server.guest.signUp({ body })));

  const errorCodes = results.flatMap((result) =>
    result.status === 'rejected' ? result.reason.code : [],
  );
  expect(errorCodes).toEqual(['email_in_use', 'email_in_use']);
});

it('returns the same error for a wrong password and an unknown email', async () => {
  const account = await createTestAccount(server);
  for (const email of [account.email, createTestEmail()]) {
    await expect(server.guest.signIn({ body: { email, password: 'wrong' } })).rejects.toMatchObject(
      {
        status: 401,
        code: 'invalid_credentials',
      },
    );
  }
});

it('names each invalid field', async () => {
  await expect(
    server.guest.signUp({ body: { email: 'riff', password: 'short' } }),
  ).rejects.toMatchObject({
    status: 422,
    fields: { email: 'Enter a valid e-mail address', password: 'Use at least 8 characters' },
  });
});

it('stores an Argon2id password hash and a SHA-256 token hash', async () => {
  const account = await createTestAccount(server);
  const rows = await server.queryRows(
    `SELECT password_hash FROM users JOIN sessions ON user_id = users.id
     WHERE token_hash = sha256(convert_to($1, 'UTF8'))`,
    [account.token],
  );
  expect(rows).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
});

it('revokes one session at sign-out and disconnects only its socket', async () => {
  const account = await createTestAccount(server);
  const otherSession = await signInAgain(server, account);
  const disconnection = waitForDisconnect(await connectTestSocket(server, account));
  const otherSocket = await connectTestSocket(server, otherSession);

  await account.api.signOut();

  await disconnection;
  await expect(account.api.getCurrentUser()).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(connectTestSocket(server, account)).rejects.toThrow('unauthenticated');
  expect((await otherSession.api.getCurrentUser()).user.id).toBe(account.id);
  expect(otherSocket.connected).toBe(true);
});

it('disconnects a socket whose revocation event was lost, and no other socket', async () => {
  const [account, otherAccount] = await createTestUsers(server, 2);
  const socket = await connectTestSocket(server, account);
  const otherSocket = await connectTestSocket(server, otherAccount);
  await socket.emitWithAck('live:join', { sessionId: account.id });
  const disconnection = waitForDisconnect(socket);

  await server.queryRows('DELETE FROM sessions WHERE user_id = $1', [account.id]);
  await server.runRecurringJob('disconnect_ended_sessions');

  await disconnection;
  expect(await otherSocket.emitWithAck('unknown')).toMatchObject({ error: { code: 'not_found' } });
});

it('expires a session after 60 idle days and renews one that is in use', async () => {
  const idleAccount = await createTestAccount(server);
  const activeAccount = await createTestAccount(server);
  const idleSocket = await connectTestSocket(server, idleAccount);
  await idleSocket.emitWithAck('unknown');
  const disconnection = waitForDisconnect(idleSocket);

  server.clock.advanceBy(40 * DAY_MS);
  await activeAccount.api.getCurrentUser();
  server.clock.advanceBy(21 * DAY_MS);

  await expect(idleAccount.api.getCurrentUser()).rejects.toMatchObject({ status: 401 });
  await server.runRecurringJob('disconnect_ended_sessions');
  await disconnection;
  await server.runRecurringJob('prune_sessions');
  expect(await server.queryRows('SELECT user_id FROM sessions')).toEqual([
    { user_id: activeAccount.id },
  ]);
  expect((await activeAccount.api.getCurrentUser()).user.id).toBe(activeAccount.id);
});
