// The control API: `POST /<command>` with a JSON body and a bearer token.
import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { RELAY_ERROR_CODES } from '../errors';

/** The token is derived, so that a secret with other uses never crosses the network. */
export function createAuthorizationHeader(secret: string): string {
  return `Bearer ${createHmac('sha256', secret).update('relay-control').digest('base64url')}`;
}

const identifierSchema = z.string().min(1).max(128);

export const connectRequestSchema = z.object({
  roomId: identifierSchema,
  /** An opaque label by which the caller later selects peers. */
  ownerId: identifierSchema,
  role: z.enum(['publisher', 'viewer']),
  offer: z.string(),
});
export type ConnectRequest = z.infer<typeof connectRequestSchema>;

export const connectResultSchema = z.object({ peerId: z.string(), answer: z.string() });
export type ConnectResult = z.infer<typeof connectResultSchema>;

/** Selects the peers of a room that match every given field. */
export const peerFilterSchema = z.object({
  roomId: identifierSchema,
  ownerId: identifierSchema.optional(),
  peerId: identifierSchema.optional(),
});
export type PeerFilter = z.infer<typeof peerFilterSchema>;

export const roomStatusSchema = z.object({
  roomId: z.string(),
  hasVideoFrame: z.boolean(),
  /** Time since the last media packet; null before the first. */
  silenceMs: z.number().nullable(),
  ownerIds: z.array(z.string()),
});
export type RoomStatus = z.infer<typeof roomStatusSchema>;

export const failureSchema = z.object({ code: z.enum(RELAY_ERROR_CODES), message: z.string() });
