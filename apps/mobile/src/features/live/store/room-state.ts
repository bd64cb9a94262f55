import {
  CHAT_HISTORY_COUNT,
  type LiveChatMessage,
  type LiveSession,
  type LiveSnapshot,
} from '@riffcue/contracts';

export interface RoomState {
  status: 'joining' | 'joined' | 'reconnecting' | 'ended' | 'removed';
  session: LiveSession | null;
  /** On the device's clock. Null until the session is live. */
  startTimeMs: number | null;
  viewerCount: number;
  /** Newest first. */
  messages: LiveChatMessage[];
}

export type RoomAction =
  | { type: 'joined'; snapshot: LiveSnapshot; nowMs: number }
  | { type: 'started'; nowMs: number }
  | { type: 'counted'; viewerCount: number }
  | { type: 'messageReceived'; message: LiveChatMessage }
  | { type: 'viewerRemoved'; userId: string }
  | { type: 'reconnecting' | 'ended' | 'removed' };

export const INITIAL_ROOM_STATE: RoomState = {
  status: 'joining',
  session: null,
  startTimeMs: null,
  viewerCount: 0,
  messages: [],
};

export function isRoomClosed({ status }: RoomState): boolean {
  return status === 'ended' || status === 'removed';
}

export function reduceRoomState(state: RoomState, action: RoomAction): RoomState {
  if (isRoomClosed(state)) return state;
  switch (action.type) {
    case 'joined': {
      const { session, elapsedMs, messages } = action.snapshot;
      return {
        status: session.state === 'ended' ? 'ended' : 'joined',
        session,
        startTimeMs: session.state === 'live' ? action.nowMs - elapsedMs : null,
        viewerCount: session.viewerCount,
        messages: [...messages].reverse(),
      };
    }
    case 'started':
      return { ...state, startTimeMs: state.startTimeMs ?? action.nowMs };
    case 'counted':
      return { ...state, viewerCount: action.viewerCount };
    case 'messageReceived':
      if (state.messages.some(({ id }) => id === action.message.id)) return state;
      return {
        ...state,
        messages: [action.message, ...state.messages].slice(0, CHAT_HISTORY_COUNT),
      };
    case 'viewerRemoved':
      return {
        ...state,
        messages: state.messages.filter(({ userId }) => userId !== action.userId),
      };
    default:
      return { ...state, status: action.type };
  }
}
