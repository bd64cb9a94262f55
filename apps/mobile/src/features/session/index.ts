export { useCurrentUser, useOwnProfile } from './hooks/useCurrentUser';
export { useSessionSync } from './hooks/useSessionSync';
export { useSignOut } from './hooks/useSignOut';
export { listUnsavedData, registerAccountData } from './store/account-data';
export {
  endSession,
  getCurrentUser,
  restoreSession,
  setCurrentUser,
  startSession,
  useSessionStore,
} from './store/session-store';
