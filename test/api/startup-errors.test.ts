import { connectClient, createLogger, migrateDatabase, StartupError } from '@riffcue/server';
import pg from 'pg';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/server/local-database';
import { runEntryPoint } from '../support/server-process';
import { startSecondServer } from '../support/start-test-server';
import { useTestServer } from '../support/test-server';

const server = useTestServer({ environment: { SERVER_ROLES: 'api' } });

afterEach(() => vi.restoreAllMocks());

const getMissingDatabaseUrl = () =>
  replaceDatabaseName(server.context.config.databaseUrl, 'riffcue_test_missing');

async function expectStartupError(startup: Promise<unknown>, expectedMessage: string | RegExp) {
  await expect(startup).rejects.toThrow(StartupError);
  await expect(startup).rejects.toThrow(expectedMessage);
}

it('prints one line and exits with 1 when PostgreSQL is unreachable', async () => {
  const databaseUrl = `postgresql:///riffcue?host=${server.storageDirectory}`;

  await expect(
    runEntryPoint('main', { ...server.context.config, databaseUrl }),
  ).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^No PostgreSQL server answers .* set DATABASE_URL\.$/),
  });
});

it('names a port that is in use', async () => {
  const { port } = new URL(server.url);

  await expectStartupError(
    startSecondServer(server, { environment: { PORT: port } }),
    `Port ${port} is in use.`,
  );
});

it("stops after a failed start when the socket adapter's listening client connects last", async () => {
  const { port } = new URL(server.url);
  const connectPool = pg.Pool.prototype.connect;
  const connectPoolClient = pg.Client.prototype.connect;
  const clientConnectSpy = vi.spyOn(pg.Client.prototype, 'connect');
  const delayConnection = vi.fn(function (this: pg.Client, callback) {
    setTimeout(() => connectPoolClient.call(this, callback), 500);
  });
  vi.spyOn(pg.Pool.prototype, 'connect').mockImplementation(function (callback) {
    const isListeningClient = this.options.max === 2 && this.totalCount === 0;
    if (isListeningClient) clientConnectSpy.mockImplementationOnce(delayConnection);
    return connectPool.call(this, callback);
  });

  await expectStartupError(
    startSecondServer(server, { environment: { PORT: port } }),
    `Port ${port} is in use.`,
  );
  expect(delayConnection).toHaveBeenCalled();
});

it('names a missing ffmpeg, which only the worker role needs', async () => {
  const environment = { FFMPEG_PATH: `${server.storageDirectory}/ffmpeg` };

  await expectStartupError(
    startSecondServer(server, { environment: { ...environment, SERVER_ROLES: 'worker' } }),
    /ffmpeg" cannot be run\. Install ffmpeg/,
  );
  await (await startSecondServer(server, { environment })).stop();
});

it('names a STORAGE_URL that is not a directory', async () => {
  await expectStartupError(
    startSecondServer(server, { environment: { STORAGE_URL: import.meta.url } }),
    'Check STORAGE_URL.',
  );
});

it('names a missing database', async () => {
  await expectStartupError(
    connectClient(getMissingDatabaseUrl()),
    /createdb .*--encoding=UTF8 .* riffcue_test_missing$/,
  );
});

// The tests run without the right to create roles or servers, so these replay PostgreSQL's answers.
describe('a PostgreSQL server that is not set up', () => {
  function createDatabaseError(code: string, routine?: string) {
    return Object.assign(new pg.DatabaseError('reason', 0, 'error'), { code, routine });
  }

  /** Answers with getResult each statement whose text or values contain searchText. */
  function mockStatement(searchText: string, getResult: () => Promise<unknown>) {
    const { query } = pg.Client.prototype;
    vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...queryArguments) {
      const isMatch = JSON.stringify(queryArguments).includes(searchText);
      return isMatch ? getResult() : query.apply(this, queryArguments);
    });
  }

  const denyPermission = () => Promise.reject(createDatabaseError('42501'));

  it.each([
    [
      'a missing role',
      '28000',
      'InitializeSessionUserId',
      /no login role .* createuser --createdb/,
    ],
    ['a wrong password', '28P01', 'auth_failed', /Check the role and password in DATABASE_URL/],
    ['a connection limit', '53300', 'InitializeSessionUserId', /refused the connection: reason\.$/],
  ])('names %s', async (_description, code, routine, expectedMessage) => {
    vi.spyOn(pg.Client.prototype, 'connect').mockRejectedValueOnce(
      createDatabaseError(code, routine),
    );

    await expectStartupError(connectClient(server.context.config.databaseUrl), expectedMessage);
  });

  it('names a role without CREATEDB', async () => {
    mockStatement('CREATE DATABASE', denyPermission);

    await expectStartupError(
      createDatabaseIfMissing(getMissingDatabaseUrl()),
      /ALTER ROLE ".+" CREATEDB/,
    );
  });

  it.each([
    [
      'an old version',
      'server_version',
      async () => ({ rows: [{ value: '14.12' }] }),
      'PostgreSQL 14 is too old',
    ],
    [
      'another encoding',
      'server_encoding',
      async () => ({ rows: [{ value: 'SQL_ASCII' }] }),
      'has encoding SQL_ASCII',
    ],
    [
      'a missing extension',
      'pg_available_extensions',
      async () => ({ rowCount: 0 }),
      'lacks the unaccent extension',
    ],
    ['a database of another owner', 'pg_advisory_lock', denyPermission, 'OWNER TO'],
  ])('names %s', async (_description, searchText, getResult, expectedMessage) => {
    mockStatement(searchText, getResult);

    await expectStartupError(
      migrateDatabase(server.context.config.databaseUrl, createLogger('silent')),
      expectedMessage,
    );
  });
});
