import { useEffect, useReducer } from 'react';

import { invalidateEndpoints, queryClient } from '@/api';
import { updateCachedUser } from '@/features/posts';

import { joinRoom } from '../api/join-room';
import {
  INITIAL_ROOM_STATE,
  isRoomClosed,
  reduceRoomState,
  type RoomState,
} from '../store/room-state';

/** A socket is in one session at a time, so only the focused screen joins. */
export function useLiveRoom(sessionId: string, isFocused: boolean): RoomState {
  const [room, dispatch] = useReducer(reduceRoomState, INITIAL_ROOM_STATE);
  const shouldJoin = isFocused && !isRoomClosed(room);
  const hasEnded = room.status === 'ended';
  const hostId = room.session?.hostId;

  useEffect(
    () => (shouldJoin ? joinRoom(sessionId, dispatch) : undefined),
    [sessionId, shouldJoin],
  );

  useEffect(() => {
    if (!hasEnded) return;
    void invalidateEndpoints('listLiveSessions');
    if (!hostId) return;
    updateCachedUser(queryClient, hostId, ({ liveSessionId }) => ({
      liveSessionId: liveSessionId === sessionId ? null : liveSessionId,
    }));
  }, [hasEnded, hostId, sessionId]);

  return room;
}
