import type { LiveServerEvents } from '@riffcue/contracts';
import type { Socket } from 'socket.io-client';

import { getSocket, hasErrorCode } from '@/api';
import { getCurrentUser } from '@/features/session';

import { sendLiveEvent } from './send-live-event';
import type { RoomAction } from '../store/room-state';

const JOIN_RETRY_DELAY_MS = 2000;

/** Joins a session, again after each reconnection, and dispatches its events. Returns `leave`. */
export function joinRoom(sessionId: string, dispatch: (action: RoomAction) => void): () => void {
  // Untyped, so that the typed listeners can be added in a loop.
  const socket: Socket = getSocket();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Events that overtake a snapshot may be newer than it, so they are applied after it. */
  let deferredActions: RoomAction[] | undefined;

  function getFailureAction(error: unknown): RoomAction {
    if (hasErrorCode(error, 'not_found')) return { type: 'ended' };
    return { type: hasErrorCode(error, 'removed_from_live') ? 'removed' : 'reconnecting' };
  }

  async function requestSnapshot(): Promise<void> {
    clearTimeout(retryTimer);
    const actions: RoomAction[] = [];
    deferredActions = actions;
    const result = await sendLiveEvent('live:join', { sessionId }).then(
      (snapshot): RoomAction => ({ type: 'joined', snapshot, nowMs: Date.now() }),
      getFailureAction,
    );
    if (deferredActions !== actions) return;
    deferredActions = undefined;
    for (const action of [result, ...actions]) dispatch(action);
    if (result.type === 'reconnecting')
      retryTimer = setTimeout(requestSnapshot, JOIN_RETRY_DELAY_MS);
  }

  function handleEvent(event: { sessionId: string }, action: RoomAction): void {
    if (event.sessionId !== sessionId) return;
    if (deferredActions) deferredActions.push(action);
    else dispatch(action);
  }

  const listeners: Omit<LiveServerEvents, 'hearts'> & Record<'connect' | 'disconnect', () => void> =
    {
      connect: requestSnapshot,
      disconnect: () => dispatch({ type: 'reconnecting' }),
      'live:start': (event) => handleEvent(event, { type: 'started', nowMs: Date.now() }),
      'live:end': (event) => handleEvent(event, { type: 'ended' }),
      'chat:message': (message) => handleEvent(message, { type: 'messageReceived', message }),
      viewers: (event) => handleEvent(event, { type: 'counted', viewerCount: event.viewerCount }),
      'viewer:removed': ({ userId, ...event }) =>
        handleEvent(event, {
          type: userId === getCurrentUser()?.id ? 'removed' : 'viewerRemoved',
          userId,
        }),
    };
  for (const [name, listener] of Object.entries(listeners)) socket.on(name, listener);
  if (socket.connected) void requestSnapshot();

  return () => {
    clearTimeout(retryTimer);
    deferredActions = undefined;
    for (const [name, listener] of Object.entries(listeners)) socket.off(name, listener);
    // If this fails the socket is gone, and the server has removed it from the session.
    sendLiveEvent('live:leave', { sessionId }).catch(() => undefined);
  };
}
