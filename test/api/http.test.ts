import { endpoints } from '@riffcue/contracts';
import { connectClient, createLogger } from '@riffcue/server';
import { expect, test } from 'vitest';

import { sendRequest } from '../../dev/api-client';
import { replaceDatabaseName } from '../../dev/server/local-database';
import { waitForResetCode } from '../support/reset-code';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForSocketEvent } from '../support/test-socket';
import { createTestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const logLines: string[] = [];
const server = useTestServer({
  services: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

async function readError(response: Response) {
  return [response.status, (await response.json()).error.code];
}

test('answers an unknown route with a JSON 404 and security headers', async () => {
  const response = await fetch(`${server.url}/unknown`);
  expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(response.headers.has('X-Powered-By')).toBe(false);
  expect(await readError(response)).toEqual([404, 'not_found']);
});

test('reads a JSON body that is sent without its Content-Type', async () => {
  const body = JSON.stringify({ email: 'cat@example.com', password: 'open chords' });
  expect((await fetch(`${server.url}/auth/signup`, { method: 'POST', body })).status).toBe(201);
});

test('rejects a JSON body over 256 KB', async () => {
  const body = { email: 'a'.repeat(256 * 1024) };
  const response = await sendRequest(server.url, undefined, endpoints.signIn, { body });
  expect(await readError(response)).toEqual([413, 'payload_too_large']);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example.com', null],
])('answers Origin %s with allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(`${server.url}/health`, { headers: { Origin: origin } });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

test('logs request ids and job durations, and no secret', async () => {
  const user = await createTestUser(server);
  await server.guest.requestPasswordReset({ body: { email: user.email } });
  const code = await waitForResetCode(server, user.email);
  const response = await fetch(`${server.url}/health?signature=secret-signature`);
  await server.waitForJobs();

  const entries = logLines.map((line) => JSON.parse(line));
  const requestId = response.headers.get('X-Request-Id');
  const durationMs = expect.any(Number);
  expect(entries).toContainEqual(
    expect.objectContaining({ requestId, route: '/health', status: 200, durationMs }),
  );
  expect(entries).toContainEqual(expect.objectContaining({ job: 'send_reset_code', durationMs }));
  for (const secret of [user.token, user.password, user.email, 'secret-signature', `is ${code}`]) {
    expect(logLines.join('')).not.toContain(secret);
  }
});

test('returns 503 while the database is unreachable and recovers without a restart', async () => {
  const [user, follower] = await Promise.all([createTestUser(server), createTestUser(server)]);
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
    expect(await readError(await fetch(`${server.url}/health`))).toEqual([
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
