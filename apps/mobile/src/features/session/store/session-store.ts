import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CurrentUser, Session } from '@riffcue/contracts';
import { create } from 'zustand';

import { disconnectSocket, getQueryKey, queryClient, setAuthToken } from '@/api';
import { getServices } from '@/services';

import { clearAccountData } from './account-data';

const TOKEN_KEY = 'riffcue.session-token';
/** The user who owns the account data on this device. It outlives an expired session. */
const USER_KEY = 'riffcue.session-user';

interface SessionState {
  user: CurrentUser | null;
  /** The e-mail of the account whose session the server ended. */
  expiredEmail: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ user: null, expiredEmail: null }));

export function getCurrentUser(): CurrentUser | null {
  return useSessionStore.getState().user;
}

async function readStoredUser(): Promise<CurrentUser | null> {
  return JSON.parse((await AsyncStorage.getItem(USER_KEY)) ?? 'null');
}

function activateSession({ token, user }: Session): void {
  setAuthToken(token, () => void deactivateSession(user.email));
  useSessionStore.setState({ user, expiredEmail: null });
}

async function deactivateSession(expiredEmail: string | null): Promise<void> {
  setAuthToken(null);
  disconnectSocket();
  useSessionStore.setState({ user: null, expiredEmail });
  await getServices().secretStore.removeItem(TOKEN_KEY);
}

async function clearDeviceData(): Promise<void> {
  queryClient.clear();
  await clearAccountData();
  await AsyncStorage.removeItem(USER_KEY);
}

/** Signs the stored user in without a request, so that it works offline and in a background task. */
export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([
    getServices().secretStore.getItem(TOKEN_KEY),
    readStoredUser(),
  ]);
  if (token && user && !getCurrentUser()) activateSession({ token, user });
}

/** Signs in with the result of an auth endpoint. Keeps device data only for the same account. */
export async function startSession(session: Session): Promise<void> {
  const previousUser = await readStoredUser();
  if (previousUser?.id !== session.user.id) await clearDeviceData();
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  await getServices().secretStore.setItem(TOKEN_KEY, session.token);
  queryClient.setQueryData(getQueryKey('getCurrentUser'), { user: session.user });
  activateSession(session);
}

/** Signs out on this device and removes all of the account's data from it. */
export async function endSession(): Promise<void> {
  await deactivateSession(null);
  await clearDeviceData();
}

/** Stores a newer copy of the signed-in user. Ignores a late response for another account. */
export function setCurrentUser(user: CurrentUser): void {
  const currentUser = getCurrentUser();
  if (user === currentUser || user.id !== currentUser?.id) return;
  useSessionStore.setState({ user });
  queryClient.setQueryData(getQueryKey('getCurrentUser'), { user });
  void AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}
