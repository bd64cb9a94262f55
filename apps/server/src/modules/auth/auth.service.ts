import type { Session } from '@riffcue/contracts';

import {
  type Credentials,
  selectCredentials,
  insertUser,
  lockCredentials,
} from './credentials.queries';
import { verifyGoogleIdToken } from './google-id-token';
import { hashPassword, verifyPassword } from './password-hash';
import { createSession } from './sessions.service';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import type { Queryable } from '../../infra/database/database';
import { loadCurrentUser } from '../users';

interface PasswordLogin {
  email: string;
  password: string;
}

function createEmailInUseError(): ApiError {
  return new ApiError('email_in_use', 'email belongs to an existing account');
}

/** Locks the account, and throws if it is suspended or has changed since it was verified. */
export async function lockVerifiedAccount(
  transaction: Queryable,
  credentials: Credentials,
): Promise<void> {
  if (credentials.isSuspended) throw new ApiError('account_suspended', 'The account is suspended');
  if (!(await lockCredentials(transaction, credentials))) {
    throw new ApiError('invalid_credentials', 'The credentials changed during the request');
  }
}

export async function startSession(
  context: ServerContext,
  credentials: Credentials,
): Promise<Session> {
  const token = await context.database.runTransaction(async (transaction) => {
    await lockVerifiedAccount(transaction, credentials);
    return createSession(context, transaction, credentials.userId);
  });
  return { token, user: await loadCurrentUser(context, credentials.userId) };
}

export async function signUp(
  context: ServerContext,
  { email, password }: PasswordLogin,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const credentials = await insertUser(context.database.write, { email, passwordHash });
  if (!credentials) throw createEmailInUseError();
  return startSession(context, credentials);
}

export async function signIn(
  context: ServerContext,
  { email, password }: PasswordLogin,
): Promise<Session> {
  await context.rateLimiter.consume('signInByEmail', email);
  const credentials = await selectCredentials(context.database.read, { email });
  const isPasswordValid = await verifyPassword(credentials?.passwordHash, password);
  if (!credentials || !isPasswordValid) {
    throw new ApiError('invalid_credentials', 'email and password match no account');
  }
  return startSession(context, credentials);
}

/** Matches accounts by Google's subject alone. An account with the same e-mail is never merged. */
export async function signInWithGoogle(context: ServerContext, idToken: string): Promise<Session> {
  const { database } = context;
  const { email, googleSubject } = await verifyGoogleIdToken(context, idToken);
  const credentials =
    (await insertUser(database.write, { email, googleSubject })) ??
    (await selectCredentials(database.read, { googleSubject }));
  if (!credentials) throw createEmailInUseError();
  return startSession(context, credentials);
}
