import { CHAT_HISTORY_COUNT, CHAT_INTERVAL_MS, type LiveChatMessage } from '@riffcue/contracts';

import type { Membership } from './audience.queries';
import { addMilliseconds } from '../../infra/clock';
import type { Queryable } from '../../infra/database/database';

export type MessageRow = Omit<LiveChatMessage, 'user'>;

const MESSAGE_COLUMNS =
  'id, session_id AS "sessionId", user_id AS "userId", text, sent_at AS "sentAt"';

/** Inserts nothing when the user has sent a message, to any session, within CHAT_INTERVAL_MS. */
export async function insertMessage(
  queryable: Queryable,
  { sessionId, userId }: Membership,
  text: string,
  now: Date,
): Promise<MessageRow[]> {
  const { rows } = await queryable.query<MessageRow>(
    `INSERT INTO live_chat_messages (session_id, user_id, text, sent_at)
     SELECT $1, $2, $3, $4
     WHERE NOT EXISTS (SELECT FROM live_chat_messages WHERE user_id = $2 AND sent_at > $5)
     RETURNING ${MESSAGE_COLUMNS}`,
    [sessionId, userId, text, now, addMilliseconds(now, -CHAT_INTERVAL_MS)],
  );
  return rows;
}

/** Returns the latest messages that the member may see, oldest first. */
export async function selectRecentMessages(
  queryable: Queryable,
  { sessionId, userId }: Membership,
): Promise<MessageRow[]> {
  const { rows } = await queryable.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM live_chat_messages
     WHERE session_id = $1 AND is_user_visible($2, user_id)
       AND NOT is_live_viewer_removed($1, user_id)
     ORDER BY sent_at DESC LIMIT $3`,
    [sessionId, userId, CHAT_HISTORY_COUNT],
  );
  return rows.reverse();
}

/** Returns the sockets in the session whose users may see the sender. */
export async function selectRecipientSocketIds(
  queryable: Queryable,
  sender: Membership,
): Promise<string[]> {
  const { rows } = await queryable.query<{ socketId: string }>(
    `SELECT socket_id AS "socketId" FROM live_presences
     WHERE session_id = $1 AND is_user_visible(user_id, $2) AND is_live_session_open_to($1, user_id)`,
    [sender.sessionId, sender.userId],
  );
  return rows.map(({ socketId }) => socketId);
}

export async function addHearts(
  queryable: Queryable,
  sessionId: string,
  count: number,
): Promise<void> {
  await queryable.query('UPDATE live_sessions SET heart_count = heart_count + $2 WHERE id = $1', [
    sessionId,
    count,
  ]);
}
