import { useMutation } from '@tanstack/react-query';

import { callApi } from '@/api';
import { confirmAction } from '@/components/ui';

import { listUnsavedData } from '../store/account-data';
import { endSession } from '../store/session-store';

function confirmDiscard(descriptions: string[]): Promise<boolean> {
  // Hermes lacks Intl.ListFormat.
  const list = descriptions.join(', ').replace(/, ([^,]*)$/, ' and $1');
  return confirmAction({
    title: 'Sign out?',
    message: `This discards ${list}.`,
    confirmLabel: 'Discard and sign out',
  });
}

async function signOut(): Promise<void> {
  const descriptions = listUnsavedData();
  if (descriptions.length > 0 && !(await confirmDiscard(descriptions))) return;
  // Signing out works offline too: the token leaves the device and expires on the server.
  callApi('signOut').catch(() => undefined);
  await endSession();
}

/** Signs out, after asking when that would discard something. */
export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: signOut });
  return { signOut: () => mutate(), isSigningOut: isPending };
}
