import { lockVerifiedAccount } from './auth.service';
import { type Credentials, selectCredentials, updatePasswordHash } from './credentials.queries';
import { hashPassword, verifyPassword } from './password-hash';
import { deleteResetCode } from './password-resets.queries';
import { deleteUserSessions } from './sessions.queries';
import { disconnectSessions } from './sessions.service';
import type { AuthenticatedSession } from '../../infra/access';
import { createValidationError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

/** Revokes any reset code and every session but keptSessionId. Returns the new credentials. */
export async function replacePassword(
  context: ServerContext,
  credentials: Credentials,
  password: string,
  keptSessionId?: string,
): Promise<Credentials> {
  const { userId } = credentials;
  const passwordHash = await hashPassword(password);
  const revokedSessionIds = await context.database.runTransaction(async (transaction) => {
    await lockVerifiedAccount(transaction, credentials);
    await updatePasswordHash(transaction, userId, passwordHash);
    await deleteResetCode(transaction, userId);
    return deleteUserSessions(transaction, userId, keptSessionId);
  });
  disconnectSessions(context, revokedSessionIds);
  return { ...credentials, passwordHash };
}

export async function changePassword(
  context: ServerContext,
  { userId, sessionId }: AuthenticatedSession,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const credentials = await selectCredentials(context.database.read, { userId });
  if (!credentials || !(await verifyPassword(credentials.passwordHash, currentPassword))) {
    throw createValidationError({ currentPassword: 'Wrong password' });
  }
  await replacePassword(context, credentials, newPassword, sessionId);
}
