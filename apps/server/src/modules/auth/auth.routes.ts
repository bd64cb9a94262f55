import { signUp } from './auth.service';
import { revokeSession } from './sessions.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createAuthRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('signUp', ({ body }) => signUp(context, body)),
    defineRoute('signOut', ({ sessionId }) => revokeSession(context, sessionId)),
  ];
}
