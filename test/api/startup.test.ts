import { expect, it, onTestFinished, vi } from 'vitest';

import { startSecondServer, type TestServerOptions } from '../support/start-test-server';
import { createTestDatabase } from '../support/test-database';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForDisconnect } from '../support/test-socket';
import { createTestAccount } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });

async function startTemporaryServer(options?: TestServerOptions) {
  const secondServer = await startSecondServer(server, options);
  onTestFinished(secondServer.stop);
  return secondServer;
}

it('migrates once when two servers start together', async () => {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const environment = { DATABASE_URL: database.url };
  const servers = await Promise.all([
    startTemporaryServer({ environment }),
    startTemporaryServer({ environment }),
  ]);

  const sql = 'SELECT name FROM migrations ORDER BY id';
  expect(await servers[0].queryRows(sql)).toEqual(await server.queryRows(sql));
});

it('serves only the health checks without the api role', async () => {
  const worker = await startTemporaryServer({ environment: { SERVER_ROLES: 'worker' } });
  const response = await fetch(`${worker.url}/health`);
  expect([response.status, await response.json()]).toEqual([200, { status: 'ready' }]);
  await expect(createTestAccount(worker)).rejects.toMatchObject({ status: 404 });
});

it('finishes a running request at shutdown and lets sockets reconnect', async () => {
  let finishRequest: (() => void) | undefined;
  const stoppingServer = await startTemporaryServer({
    services: {
      extraRoutes: [
        {
          methods: ['GET'],
          path: '/slow',
          access: 'public',
          handle: (_request, response) => (finishRequest = () => response.send('finished')),
        },
      ],
    },
  });
  const disconnection = waitForDisconnect(
    await connectTestSocket(stoppingServer, await createTestAccount(server)),
  );
  const response = fetch(`${stoppingServer.url}/slow`);
  await waitUntil('the request is running', () => finishRequest);

  const shutdown = stoppingServer.stop();
  expect(await disconnection).toBe('transport close');
  finishRequest!();

  expect(await (await response).text()).toBe('finished');
  await shutdown;
});

it('publishes the closing message of the socket adapter before the pools close', async () => {
  const stoppingServer = await startTemporaryServer();
  const publishMessage = vi.spyOn(stoppingServer.context.io.sockets.adapter, 'doPublish');

  await stoppingServer.stop();

  expect(publishMessage.mock.settledResults.at(-1)?.type).toBe('fulfilled');
});
