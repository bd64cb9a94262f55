import { endpoints } from '@riffcue/contracts';
import { createLogger } from '@riffcue/server';
import { expect, it } from 'vitest';

import { sendRequest } from '../../dev/api-client';
import { waitForResetCode } from '../support/reset-code';
import { useTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const logLines: string[] = [];
const server = useTestServer({
  services: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

async function readError(response: Response) {
  return [response.status, (await response.json()).error.code];
}

it('answers an unknown route with a JSON 404 and security headers', async () => {
  const response = await fetch(`${server.url}/unknown`);
  expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(response.headers.has('X-Powered-By')).toBe(false);
  expect(await readError(response)).toEqual([404, 'not_found']);
});

it('reads a JSON body that is sent without its Content-Type', async () => {
  const body = JSON.stringify({ email: 'cat@example.com', password: 'open chords' });
  expect((await fetch(`${server.url}/auth/signup`, { method: 'POST', body })).status).toBe(201);
});

it('rejects a JSON body over 256 KB', async () => {
  const body = { email: 'a'.repeat(256 * 1024) };
  const response = await sendRequest(server.url, undefined, endpoints.signIn, { body });
  expect(await readError(response)).toEqual([413, 'payload_too_large']);
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example.com', null],
])('answers Origin %s with allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(`${server.url}/health`, { headers: { Origin: origin } });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

it('logs request ids and job durations, and no secret', async () => {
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
