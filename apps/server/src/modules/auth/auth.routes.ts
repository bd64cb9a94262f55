import { signIn, signInWithGoogle, signUp } from './auth.service';
import { changePassword } from './password-change.service';
import { confirmPasswordReset, requestPasswordReset } from './password-reset.service';
import { revokeSession } from './sessions.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createAuthRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('signUp', ({ body }) => signUp(context, body)),
    defineRoute('signIn', ({ body }) => signIn(context, body)),
    defineRoute('signInWithGoogle', ({ body }) => signInWithGoogle(context, body.idToken)),
    defineRoute('signOut', ({ sessionId }) => revokeSession(context, sessionId)),
    defineRoute('requestPasswordReset', ({ body }) => requestPasswordReset(context, body.email)),
    defineRoute('confirmPasswordReset', ({ body }) => confirmPasswordReset(context, body)),
    defineRoute('changePassword', ({ body, ...session }) => changePassword(context, session, body)),
  ];
}
