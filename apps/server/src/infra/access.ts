import type { Endpoint } from '@riffcue/contracts';

import { ApiError } from './api-error';

export interface AuthenticatedSession {
  userId: string;
  sessionId: string;
  hasProfile: boolean;
}

export type AuthenticatedAccess = Exclude<Endpoint['access'], 'public'>;

/** Resolves a bearer token to its session, or throws `unauthenticated`. */
export type TokenAuthenticator = (token: unknown) => Promise<AuthenticatedSession>;

export function assertAccess(session: AuthenticatedSession, access: AuthenticatedAccess): void {
  if (access === 'profile' && !session.hasProfile) {
    throw new ApiError('profile_required', `User ${session.userId} has no profile`);
  }
}
