import { describe, expect, it } from 'vitest';

import { createApiClient } from '../../dev/api-client';
import { findResetCode } from '../support/reset-code';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForDisconnect } from '../support/test-socket';
import { createTestAccount, createTestEmail, signInAgain } from '../support/test-users';

const NEW_PASSWORD = 'a new password';
const INVALID_CODE = { status: 422, code: 'invalid_reset_code' };
const server = useTestServer();

async function requestResetCode(email: string) {
  await server.guest.requestPasswordReset({ body: { email } });
  await server.waitForJobs();
  return findResetCode(server, email);
}

async function createAccountWithCode() {
  const account = await createTestAccount(server);
  return { ...account, code: (await requestResetCode(account.email))! };
}

function confirmReset({ email, code }: { email: string; code: string }) {
  return server.guest.confirmPasswordReset({ body: { email, code, password: NEW_PASSWORD } });
}

describe('password reset', () => {
  it('replaces the password, signs in, and ends other sessions and their sockets', async () => {
    const account = await createAccountWithCode();
    const disconnection = waitForDisconnect(await connectTestSocket(server, account));

    const { token } = await confirmReset({ ...account, code: account.code.replace(/.../, '$& ') });

    await disconnection;
    expect((await createApiClient(server.url, token).getCurrentUser()).user.id).toBe(account.id);
    await expect(account.api.getCurrentUser()).rejects.toMatchObject({ status: 401 });
    await expect(signInAgain(server, account)).rejects.toMatchObject({ status: 401 });
    await signInAgain(server, { ...account, password: NEW_PASSWORD });
  });

  it('accepts a code once, also under concurrent use', async () => {
    const account = await createAccountWithCode();
    const results = await Promise.allSettled([confirmReset(account), confirmReset(account)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    await expect(confirmReset(account)).rejects.toMatchObject(INVALID_CODE);
  });

  it.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])(
    'answers the correct code after %i wrong attempts as %s',
    async (attemptCount, expectedStatus) => {
      const account = await createAccountWithCode();
      const code = account.code === '000000' ? '111111' : '000000';
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          expect(confirmReset({ ...account, code })).rejects.toMatchObject(INVALID_CODE),
        ),
      );

      const [result] = await Promise.allSettled([confirmReset(account)]);
      expect(result.status).toBe(expectedStatus);
    },
  );

  it('rejects a code after 15 minutes and accepts a new one', async () => {
    const account = await createAccountWithCode();
    server.clock.advanceBy(15 * 60_000);
    await expect(confirmReset(account)).rejects.toMatchObject(INVALID_CODE);

    const code = (await requestResetCode(account.email))!;
    expect((await confirmReset({ ...account, code })).user.id).toBe(account.id);
  });

  it('answers an unknown email alike and sends no mail', async () => {
    const email = createTestEmail();
    expect(await requestResetCode(email)).toBeUndefined();
    await expect(confirmReset({ email, code: '123456' })).rejects.toMatchObject(INVALID_CODE);
  });
});

describe('password change', () => {
  it('keeps the current session and revokes other sessions and the reset code', async () => {
    const account = await createAccountWithCode();
    const otherSession = await signInAgain(server, account);
    const socket = await connectTestSocket(server, account);
    const disconnection = waitForDisconnect(await connectTestSocket(server, otherSession));

    await account.api.changePassword({
      body: { currentPassword: account.password, newPassword: NEW_PASSWORD },
    });

    await disconnection;
    await expect(otherSession.api.getCurrentUser()).rejects.toMatchObject({ status: 401 });
    await expect(confirmReset(account)).rejects.toMatchObject(INVALID_CODE);
    expect((await account.api.getCurrentUser()).user.id).toBe(account.id);
    expect(socket.connected).toBe(true);
    await signInAgain(server, { ...account, password: NEW_PASSWORD });
  });

  it('rejects a wrong currentPassword without ending the session', async () => {
    const account = await createTestAccount(server);
    await expect(
      account.api.changePassword({ body: { currentPassword: 'wrong', newPassword: NEW_PASSWORD } }),
    ).rejects.toMatchObject({ status: 422, fields: { currentPassword: 'Wrong password' } });
    expect((await account.api.getCurrentUser()).user.id).toBe(account.id);
  });
});
