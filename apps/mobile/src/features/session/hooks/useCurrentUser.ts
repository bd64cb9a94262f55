import type { CurrentUser, OwnProfile } from '@riffcue/contracts';
import { useRef } from 'react';

import { useSessionStore } from '../store/session-store';

export function useCurrentUser(): CurrentUser | null {
  return useSessionStore((state) => state.user);
}

/** Returns the signed-in user on a screen that is reachable only after profile setup. */
export function useOwnProfile(): OwnProfile {
  const user = useCurrentUser();
  // The content of a sheet renders once more after sign-out, before its portal is removed.
  const lastProfileRef = useRef<OwnProfile>(null);
  if (user?.hasProfile) lastProfileRef.current = user;
  if (!lastProfileRef.current) throw new Error('useOwnProfile requires a user with hasProfile');
  return lastProfileRef.current;
}
