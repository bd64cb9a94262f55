import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { getSocket } from '@/api';
import { confirmAction, showToast } from '@/components/ui';

import { useLiveRoom } from './useLiveRoom';
import type { RoomState } from '../store/room-state';

/** The host's side of a session. Going back asks to end it, as the End button does. */
export function useBroadcastRoom(
  sessionId: string,
  onEnded: () => void,
): { room: RoomState; confirmEnd(): Promise<void> } {
  const isFocused = useIsFocused();
  const room = useLiveRoom(sessionId, isFocused);

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'End your live jam?',
      message: 'The stream stops for everyone watching.',
      confirmLabel: 'End stream',
      cancelLabel: 'Keep playing',
    });
    if (!isConfirmed) return;
    // Capture stops at once, even offline: socket.io sends the event when it has reconnected.
    getSocket().emit('live:end', { sessionId }, () => undefined);
    onEnded();
  }

  usePreventRemove(true, confirmEnd);

  useEffect(() => {
    if (room.status === 'ended') onEnded();
  }, [room.status, onEnded]);

  // A notification or a link can open another screen above the broadcast.
  useEffect(() => {
    if (!isFocused) showToast('You’re still live. Go back to end your jam.');
  }, [isFocused]);

  return { room, confirmEnd };
}
