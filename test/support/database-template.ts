import { createLogger, migrateDatabase } from '@riffcue/server';

import { createTestDatabase } from './test-database';

/** Vitest's global setup: migrates the database that createTestDatabase copies during this run. */
export async function setup() {
  const template = await createTestDatabase();
  await migrateDatabase(template.url, createLogger('error')).catch(async (error) => {
    await template.drop();
    throw error;
  });
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  return template.drop;
}
