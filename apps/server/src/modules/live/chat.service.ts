import {
  CHAT_INTERVAL_MS,
  type ChatInput,
  type HeartBatch,
  type LiveChatMessage,
} from '@riffcue/contracts';

import { joinUserSummaries } from '../users';
import type { Membership } from './audience.queries';
import {
  addHearts,
  insertMessage,
  type MessageRow,
  selectRecentMessages,
  selectRecipientSocketIds,
} from './chat.queries';
import { getLiveRoom } from './live-room';
import { assertSessionOpen, loadVisibleSession } from './session-access';
import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { acquireTransactionLock } from '../../infra/database/database.queries';
import type { ClientSocket } from '../../infra/sockets/socket-types';

async function authorizeSender(
  context: ServerContext,
  socket: ClientSocket,
  sessionId: string,
): Promise<Membership> {
  const sender = { sessionId, userId: socket.data.userId };
  assertSessionOpen(await loadVisibleSession(context, sender));
  if (!socket.rooms.has(getLiveRoom(sessionId))) {
    throw new ApiError('invalid_state', `The socket has not joined session ${sessionId}`);
  }
  return sender;
}

/** Attaches only the user fields that are the same for every recipient. */
function attachUsers(
  context: ServerContext,
  viewerId: string,
  rows: MessageRow[],
): Promise<LiveChatMessage[]> {
  return joinUserSummaries(
    context,
    viewerId,
    rows,
    (row) => row.userId,
    (row, { id, handle, displayName, avatarUrl, instruments }) => ({
      ...row,
      user: { id, handle, displayName, avatarUrl, instruments },
    }),
  );
}

export async function loadRecentMessages(
  context: ServerContext,
  member: Membership,
): Promise<LiveChatMessage[]> {
  const rows = await selectRecentMessages(context.database.read, member);
  return attachUsers(context, member.userId, rows);
}

export async function sendChatMessage(
  context: ServerContext,
  socket: ClientSocket,
  { sessionId, text }: ChatInput,
): Promise<LiveChatMessage> {
  const { database, clock, io } = context;
  const sender = await authorizeSender(context, socket, sessionId);
  const rows = await database.runTransaction(async (transaction) => {
    // The lock applies the limit over all of the user's sockets, on every API process.
    await acquireTransactionLock(transaction, `live-chat:${sender.userId}`);
    return insertMessage(transaction, sender, text, clock.now());
  });
  const [message] = await attachUsers(context, sender.userId, rows);
  if (!message) {
    throw new ApiError('chat_too_fast', `The last message is under ${CHAT_INTERVAL_MS} ms old`);
  }
  const socketIds = await selectRecipientSocketIds(database.read, sender);
  io.to([socket.id, ...socketIds]).emit('chat:message', message);
  return message;
}

export async function sendHearts(
  context: ServerContext,
  socket: ClientSocket,
  batch: HeartBatch,
): Promise<void> {
  await context.rateLimiter.consume('liveHearts', socket.data.userId);
  await authorizeSender(context, socket, batch.sessionId);
  await addHearts(context.database.write, batch.sessionId, batch.count);
  socket.to(getLiveRoom(batch.sessionId)).emit('hearts', batch);
}
