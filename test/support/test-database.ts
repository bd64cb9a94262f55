import { randomBytes } from 'node:crypto';

import { readEnvironment } from '@riffcue/server';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/local-database';

/** Creates a database with a random name: a copy of templateName, or an empty one without it. */
export async function createTestDatabase(templateName = process.env.TEST_DATABASE_TEMPLATE) {
  const name = `riffcue_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(readEnvironment()), name);
  await createDatabase(url, templateName);
  return { name, url, drop: () => dropDatabase(url) };
}
