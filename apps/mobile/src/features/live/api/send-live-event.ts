import { type LiveClientEvents, REQUEST_TIMEOUT_MS, type SocketResult } from '@riffcue/contracts';
import type { Socket } from 'socket.io-client';

import { ApiError, getSocket } from '@/api';

type EventName = keyof LiveClientEvents;
type EventResult<Name extends EventName> = Parameters<Parameters<LiveClientEvents[Name]>[1]>[0];
type EventData<Name extends EventName> = Extract<EventResult<Name>, { data: unknown }>['data'];

/** Emits an event and resolves with its acknowledgement. Rejects with an ApiError, as callApi does. */
export async function sendLiveEvent<Name extends EventName>(
  name: Name,
  payload: Parameters<LiveClientEvents[Name]>[0],
): Promise<EventData<Name>> {
  // socket.io's types cannot relate a generic name to its payload.
  const socket: Socket = getSocket();
  // socket.io would buffer the event, and send it after the user has seen it fail.
  if (!socket.connected) throw new ApiError('network_error', `${name}: the socket is disconnected`);
  const result: SocketResult<EventData<Name>> = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch((error: Error) => {
      throw new ApiError(
        socket.connected ? 'timeout' : 'network_error',
        `${name}: ${error.message}`,
      );
    });
  if ('data' in result) return result.data;
  throw new ApiError(result.error.code, result.error.message, result.error.fields);
}
