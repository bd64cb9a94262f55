import { connectClient } from '@riffcue/server';
import { expect, it } from 'vitest';

import { replaceDatabaseName } from '../../dev/server/local-database';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForSocketEvent } from '../support/test-socket';
import { createTestUsers } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

it('returns 503 while the database is unreachable and recovers without a restart', async () => {
  const [user, follower] = await createTestUsers(server, 2);
  const [{ name }] = await server.queryRows('SELECT current_database() AS name');
  const client = await connectClient(
    replaceDatabaseName(server.context.config.databaseUrl, 'postgres'),
  );
  try {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = $1 AND application_name = 'riffcue'`,
      [name],
    );
    await expect(user.api.getCurrentUser()).rejects.toMatchObject({ status: 503 });
    const response = await fetch(`${server.url}/health`);
    expect([response.status, (await response.json()).error.code]).toEqual([
      503,
      'service_unavailable',
    ]);
    expect((await fetch(`${server.url}/health/live`)).status).toBe(200);
  } finally {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await client.end();
  }

  const notification = waitForSocketEvent(await connectTestSocket(server, user), 'notification');
  await follower.api.followUser({ params: { id: user.id } });
  expect((await notification).actorId).toBe(follower.id);
  await waitUntil('the socket adapter listens again', async () => {
    const rows = await server.queryRows(
      `SELECT FROM pg_stat_activity WHERE datname = $1 AND query LIKE 'LISTEN "socket.io%'`,
      [name],
    );
    return rows.length === 1;
  });
});

it('has PostgreSQL end a connection whose peer is unreachable for 25 s', async () => {
  // On a Unix socket only reset_val shows these settings.
  const [{ settings }] = await server.queryRows(
    `SELECT json_object_agg(name, reset_val::integer) AS settings FROM pg_settings WHERE name LIKE 'tcp%'`,
  );

  expect(settings.tcp_user_timeout).toBe(25_000);
  expect(
    settings.tcp_keepalives_idle + settings.tcp_keepalives_interval * settings.tcp_keepalives_count,
  ).toBe(25);
});
