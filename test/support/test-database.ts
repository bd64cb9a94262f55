import { randomBytes } from 'node:crypto';

import { readEnvironment } from '@riffcue/server';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/local-database';

/** Creates an empty database with a random name. A server migrates it at start. */
export async function createTestDatabase() {
  const name = `riffcue_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(readEnvironment()), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
