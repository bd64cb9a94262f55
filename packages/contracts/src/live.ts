import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { instrumentSchema } from './enums';
import type { SocketResult } from './errors';
import { MAX_CHAT_MESSAGE_LENGTH, MAX_HEART_BATCH_COUNT, MAX_LIVE_TITLE_LENGTH } from './limits';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';
import { createSingleLineSchema } from './text';
import { getTuningError, tuningSchema } from './tuning';
import { userPageSchema, type UserSummary, userSummarySchema } from './users';

const liveSessionSchema = z.object({
  id: idSchema,
  hostId: idSchema,
  host: userSummarySchema,
  title: z.string(),
  instrument: instrumentSchema,
  tuning: z.string(),
  state: z.enum(['starting', 'live', 'ended']),
  /** Distinct users, without the host. */
  viewerCount: z.int(),
  /** When the first frame arrived. */
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

const liveSummarySchema = z.object({
  /** Null until the session has ended. `replaced` means that its host started another. */
  endReason: z.enum(['host', 'replaced', 'no_signal', 'time_limit', 'moderation']).nullable(),
  durationMs: z.int(),
  totalViewerCount: z.int(),
  peakViewerCount: z.int(),
  heartCount: z.int(),
  messageCount: z.int(),
  newFollowerCount: z.int(),
});
export type LiveSummary = z.infer<typeof liveSummarySchema>;
export type LiveEndReason = NonNullable<LiveSummary['endReason']>;

export interface LiveChatMessage {
  id: string;
  sessionId: string;
  userId: string;
  user: Pick<UserSummary, 'id' | 'handle' | 'displayName' | 'avatarUrl' | 'instruments'>;
  text: string;
  sentAt: string;
}

export const liveSessionInputSchema = z
  .object({
    title: createSingleLineSchema(MAX_LIVE_TITLE_LENGTH).min(1, 'Give your jam a title'),
    instrument: instrumentSchema,
    tuning: tuningSchema,
  })
  .superRefine(({ instrument, tuning }, context) => {
    const message = getTuningError(instrument, tuning);
    if (message) context.addIssue({ code: 'custom', path: ['tuning'], message });
  });
export type LiveSessionInput = z.infer<typeof liveSessionInputSchema>;

export const liveSessionTargetSchema = z.object({ sessionId: idSchema });
type SessionTarget = z.infer<typeof liveSessionTargetSchema>;

export const chatInputSchema = liveSessionTargetSchema.extend({
  text: createSingleLineSchema(MAX_CHAT_MESSAGE_LENGTH).min(1, 'Write a message first'),
});
export type ChatInput = z.infer<typeof chatInputSchema>;

export const heartBatchSchema = liveSessionTargetSchema.extend({
  count: z.int().min(1).max(MAX_HEART_BATCH_COUNT),
});
export type HeartBatch = z.infer<typeof heartBatchSchema>;

/** The state that a socket receives on joining. `messages` are the latest, oldest first. */
export interface LiveSnapshot {
  session: LiveSession;
  /** Time since startedAt on the server's clock, which a phone's may differ from. */
  elapsedMs: number;
  messages: LiveChatMessage[];
}

type ClientEvent<Payload, Data = null> = (
  payload: Payload,
  acknowledge: (result: SocketResult<Data>) => void,
) => void;

export interface LiveClientEvents {
  'live:start': ClientEvent<LiveSessionInput, { session: LiveSession }>;
  'live:join': ClientEvent<SessionTarget, LiveSnapshot>;
  'live:leave': ClientEvent<SessionTarget>;
  'live:end': ClientEvent<SessionTarget>;
  'chat:send': ClientEvent<ChatInput, { message: LiveChatMessage }>;
  'hearts:send': ClientEvent<HeartBatch>;
}

export interface LiveServerEvents {
  'live:start': (event: SessionTarget & { startedAt: string }) => void;
  'live:end': (event: SessionTarget) => void;
  'chat:message': (message: LiveChatMessage) => void;
  hearts: (event: HeartBatch) => void;
  viewers: (event: SessionTarget & { viewerCount: number }) => void;
  'viewer:removed': (event: SessionTarget & { userId: string }) => void;
}

/** WHIP and WHEP take and return `application/sdp`, so they are not entries of `endpoints`. */
export const WHIP_PATH = '/live-sessions/:id/whip';
export const WHEP_PATH = '/live-sessions/:id/whep';

export const liveEndpoints = {
  /** One page: followed hosts first, then by viewer count. */
  listLiveSessions: {
    method: 'GET',
    path: '/live-sessions',
    access: 'account',
    query: z.object({ scope: z.enum(['all', 'following']).default('all') }),
    response: createPageSchema(liveSessionSchema),
  },
  getLiveSummary: {
    method: 'GET',
    path: '/live-sessions/:id/summary',
    access: 'profile',
    params: idParamsSchema,
    response: z.object({ summary: liveSummarySchema }),
  },
  listLiveViewers: {
    method: 'GET',
    path: '/live-sessions/:id/viewers',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: userPageSchema,
  },
  /** Keeps the viewer out for the rest of the session, and hides their messages. */
  removeLiveViewer: {
    method: 'DELETE',
    path: '/live-sessions/:id/viewers/:userId',
    access: 'profile',
    params: idParamsSchema.extend({ userId: idSchema }),
  },
} as const satisfies EndpointGroup;
