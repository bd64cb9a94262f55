import { DAY_MS } from '@riffcue/server';
import { expect, it } from 'vitest';

import { listIds } from '../support/collect-pages';
import { findTablesContaining } from '../support/database-checks';
import { insertLiveSession } from '../support/insert-live-session';
import { insertTestUsers } from '../support/insert-test-users';
import { waitForResetCode } from '../support/reset-code';
import { joinTestSession, sendSocketEvent } from '../support/test-live';
import { useTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

const server = useTestServer();

/** Makes every row of tableName older by durationMs, then runs its retention job. */
async function pruneAfter(durationMs: number, tableName: string, columnName: string) {
  await server.queryRows(
    `UPDATE ${tableName} SET ${columnName} = ${columnName} - $1 * interval '1 ms'`,
    [durationMs],
  );
  await server.runRecurringJob(`prune_${tableName}`);
}

it('deletes notifications after 90 days', async () => {
  const [user, follower] = await createTestUsers(server, 2);
  await server.queryRows(
    `INSERT INTO notifications (user_id, actor_id, type) SELECT $1, unnest($2::uuid[]), 'follow'`,
    [user.id, listIds(await insertTestUsers(server, 30, 'fan'))],
  );
  await pruneAfter(2 * DAY_MS, 'notifications', 'created_at');
  await follower.api.followUser({ params: { id: user.id } });

  await pruneAfter(89 * DAY_MS, 'notifications', 'created_at');

  expect((await user.api.listNotifications()).items).toMatchObject([{ actorId: follower.id }]);
});

it('deletes a live session with its chat and viewers 30 days after its end', async () => {
  const [host, viewer] = await createTestUsers(server, 2);
  const sessionId = await insertLiveSession(server, host);
  const openSessionId = await insertLiveSession(server, viewer);
  await joinTestSession(server, viewer, sessionId);
  const { socket } = await joinTestSession(server, host, sessionId);
  await sendSocketEvent(socket, 'chat:send', { sessionId, text: 'Hello' });
  await sendSocketEvent(socket, 'live:end', { sessionId });
  await server.runRecurringJob('renew_live_presences');

  await pruneAfter(29 * DAY_MS, 'live_sessions', 'ended_at');
  expect(await findTablesContaining(server, [sessionId])).toEqual([
    'live_chat_messages',
    'live_sessions',
    'live_viewers',
  ]);
  await pruneAfter(2 * DAY_MS, 'live_sessions', 'ended_at');

  expect(await findTablesContaining(server, [sessionId])).toEqual([]);
  expect(await server.queryRows('SELECT id FROM live_sessions')).toEqual([{ id: openSessionId }]);
});

it('deletes a report a year after its resolution, and keeps an open one', async () => {
  const [reportedUser, ...reporters] = await createTestUsers(server, 3);
  for (const { api } of reporters) {
    await api.createReport({
      body: { targetType: 'user', targetId: reportedUser.id, reason: 'spam' },
    });
  }
  await server.queryRows(
    `UPDATE reports SET resolution = 'dismissed', resolved_at = now() WHERE reporter_id = $1`,
    [reporters[0].id],
  );

  await pruneAfter(364 * DAY_MS, 'reports', 'resolved_at');
  expect(await server.queryRows('SELECT FROM reports')).toHaveLength(2);
  await pruneAfter(2 * DAY_MS, 'reports', 'resolved_at');

  expect(await server.queryRows('SELECT resolution FROM reports')).toEqual([{ resolution: null }]);
});

it('deletes a reset code once it has expired', async () => {
  const [{ email }] = await createTestUsers(server, 1);
  await server.guest.requestPasswordReset({ body: { email } });
  await waitForResetCode(server, email);

  await pruneAfter(0, 'password_resets', 'expires_at');
  expect(await server.queryRows('SELECT FROM password_resets')).toHaveLength(1);
  await pruneAfter(DAY_MS, 'password_resets', 'expires_at');

  expect(await server.queryRows('SELECT FROM password_resets')).toEqual([]);
});
