import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import {
  acquireTransactionLock,
  createServer,
  type Environment,
  parseConfig,
  readEnvironment,
  type ServerServices,
} from '@riffcue/server';

import { findFreePort } from './free-port';
import { createTestDatabase } from './test-database';
import { waitUntil } from './wait-until';
import { createApiClient } from '../../dev/api-client';
import { FAKE_GOOGLE_CLIENT_ID } from '../../dev/google-issuer-settings';
import { createDevServices } from '../../dev/server/dev-services';

export interface TestServerOptions {
  services?: Partial<ServerServices>;
  /** With DATABASE_URL, the server shares that database and does not drop it. */
  environment?: Environment;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Returns a clock that runs in real time, plus an offset that the test advances. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Starts the real server in this process, with its own database and storage directory. */
export async function startTestServer({ services, environment }: TestServerOptions = {}) {
  const database = environment?.DATABASE_URL ? undefined : await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'riffcue-test-'));
  const port = environment?.PORT ?? String(await findFreePort());
  const config = parseConfig({
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: '4',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    SIGNING_SECRET: 'riffcue-test-signing-secret-0123456789',
    GOOGLE_CLIENT_IDS: FAKE_GOOGLE_CLIENT_ID,
    SERVER_ROLES: 'api,worker',
    FFMPEG_PATH: readEnvironment().FFMPEG_PATH,
    LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'error',
    ...environment,
  });
  const clock = createTestClock();
  const { services: devServices, mailer, googleIssuer } = createDevServices(config);

  async function removeData() {
    await database?.drop();
    await rm(storageDirectory, { recursive: true, force: true });
  }

  const server = await createServer(config, {
    ...devServices,
    clock,
    ...services,
  }).catch(async (error) => {
    await removeData();
    throw error;
  });

  async function queryRows(sql: string, values?: unknown[]) {
    return (await server.context.database.write.query(sql, values)).rows;
  }

  /** Waits until no job is running or due. */
  async function waitForJobs() {
    await waitUntil('the job queue is idle', async () => {
      const rows = await queryRows(
        `SELECT FROM graphile_worker.jobs
         WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
      );
      return rows.length === 0;
    });
  }

  return {
    ...server,
    clock,
    mailer,
    googleIssuer,
    storageDirectory,
    guest: createApiClient(server.url),
    queryRows,
    waitForJobs,

    /** Runs a recurring job now, after any run that is in progress. */
    async runRecurringJob(name: string) {
      const jobs = server.modules.flatMap(({ recurringJobs = [], apiProcessJobs = [] }) => [
        ...recurringJobs,
        ...apiProcessJobs,
      ]);
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No recurring job has the name ${name}`);
      await server.context.database.runTransaction(async (transaction) => {
        await acquireTransactionLock(transaction, name);
        await job.run();
      });
    },

    /** Runs the jobs that wait for a delay or a retry. */
    async runDelayedJobs() {
      await waitForJobs();
      await queryRows(
        `SELECT graphile_worker.reschedule_jobs(array_agg(id), now()), pg_notify('jobs:insert', '{}')
         FROM graphile_worker.jobs`,
      );
      await waitForJobs();
    },

    async stop() {
      await server.stop();
      await removeData();
    },
  };
}

/** Starts another server, by default with the api role alone, on the database and storage of server. */
export function startSecondServer(
  server: TestServer,
  { services, environment }: TestServerOptions = {},
) {
  const { databaseUrl, storageUrl } = server.context.config;
  return startTestServer({
    services,
    environment: {
      DATABASE_URL: databaseUrl,
      STORAGE_URL: storageUrl,
      SERVER_ROLES: 'api',
      ...environment,
    },
  });
}
