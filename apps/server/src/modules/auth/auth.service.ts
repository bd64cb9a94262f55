import type { Session } from '@riffcue/contracts';

import { insertUser } from './credentials.queries';
import { hashPassword } from './password-hash';
import { createSession } from './sessions.service';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

export async function signUp(
  context: ServerContext,
  { email, password }: { email: string; password: string },
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const credentials = await insertUser(context.database.write, { email, passwordHash });
  if (!credentials) throw new ApiError('email_in_use', 'email belongs to an existing account');
  const token = await createSession(context, context.database.write, credentials.userId);
  return { token, user: { id: credentials.userId, email, hasPassword: true, hasProfile: false } };
}
