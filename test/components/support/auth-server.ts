import { mockEndpoint } from './fake-api';
import { createFakeAuthServer } from '../../../dev/app/fake-auth-server';

export const CREDENTIALS = { email: 'cat@example.com', password: 'long-enough' };

/** Answers the auth routes with the in-memory server, which has an account for CREDENTIALS. */
export function mockAuthServer() {
  const authServer = createFakeAuthServer();
  for (const [name, handler] of Object.entries(authServer.handlers)) mockEndpoint(name, handler);
  return { ...authServer, session: authServer.handlers.signUp({ body: CREDENTIALS }) };
}
