import { act } from '@testing-library/react-native';

import { probeServer } from '@/api';

import { setApiReachable } from './fake-api';

/** Sets the reachability of the fake API, and waits until the app has detected it. */
export async function setOnline(isOnline: boolean) {
  setApiReachable(isOnline);
  await act(probeServer);
}
