import { randomBytes } from 'node:crypto';

import { connectClient, readEnvironment } from '@riffcue/server';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/local-database';

/** A slow disk would otherwise make concurrent writes exceed the pool's connection timeout. */
async function disableSynchronousCommit(databaseUrl: string) {
  const client = await connectClient(databaseUrl);
  await client
    .query(`ALTER DATABASE ${client.database} SET synchronous_commit = off`)
    .finally(() => client.end());
}

/** Creates a database with a random name: a copy of templateName, or an empty one without it. */
export async function createTestDatabase(templateName = process.env.TEST_DATABASE_TEMPLATE) {
  const name = `riffcue_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(readEnvironment()), name);
  await createDatabase(url, templateName);
  // Benchmarks have no template, and keep durable commits.
  if (templateName) await disableSynchronousCommit(url);
  return { name, url, drop: () => dropDatabase(url) };
}
