import { connectClient } from '@riffcue/server';
import { expect, onTestFinished, test } from 'vitest';

import { replaceDatabaseName } from '../../dev/server/local-database';
import { startTestServer, type TestServerOptions } from '../support/start-test-server';
import { createTestDatabase } from '../support/test-database';
import { useTestServer } from '../support/test-server';
import { connectTestSocket, waitForDisconnect } from '../support/test-socket';
import { createTestAccount } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });

async function startSecondServer({ environment, services }: TestServerOptions) {
  const secondServer = await startTestServer({
    environment: {
      DATABASE_URL: server.context.config.databaseUrl,
      SERVER_ROLES: 'api',
      ...environment,
    },
    services,
  });
  onTestFinished(secondServer.stop);
  return secondServer;
}

test('names a port that is in use', async () => {
  const { port } = new URL(server.url);
  await expect(startSecondServer({ environment: { PORT: port } })).rejects.toThrow(
    `Port ${port} is in use.`,
  );
});

test('names a missing database and a missing database server', async () => {
  const missingDatabaseUrl = replaceDatabaseName(
    server.context.config.databaseUrl,
    'riffcue_test_missing',
  );
  await expect(connectClient(missingDatabaseUrl)).rejects.toThrow('createdb riffcue_test_missing');
  await expect(
    connectClient(`postgresql:///riffcue?host=${server.storageDirectory}`),
  ).rejects.toThrow('No PostgreSQL server answers');
});

test('migrates once when two servers start together', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const environment = { DATABASE_URL: database.url };
  const servers = await Promise.all([
    startSecondServer({ environment }),
    startSecondServer({ environment }),
  ]);

  const sql = 'SELECT name FROM migrations ORDER BY id';
  expect(await servers[0].queryRows(sql)).toEqual(await server.queryRows(sql));
});

test('serves only the health checks without the api role', async () => {
  const worker = await startSecondServer({ environment: { SERVER_ROLES: 'worker' } });
  expect((await fetch(`${worker.url}/health`)).status).toBe(200);
  await expect(createTestAccount(worker)).rejects.toMatchObject({ status: 404 });
});

test('finishes a running request at shutdown and lets sockets reconnect', async () => {
  let finishRequest: (() => void) | undefined;
  const stoppingServer = await startSecondServer({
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
