import { connectClient } from '@riffcue/server';

import {
  buildInsertStatements,
  type BulkDataSizes,
  SELECT_MAINTENANCE_STATEMENTS,
} from './bulk-data.queries';
import { createTestUser } from './test-users';

/**
 * Fills a database that has no posts with skewed, reproducible data. Returns three signed-in users:
 * one whom everyone follows, one who follows many users, and one who follows five quiet users.
 */
export async function generateBulkData(
  serverUrl: string,
  databaseUrl: string,
  sizes: BulkDataSizes,
) {
  const server = { url: serverUrl };
  const [popularUser, heavyFollower, quietFollower] = await Promise.all([
    createTestUser(server, { gear: [{ type: 'amp', name: 'Vox AC30' }] }),
    createTestUser(server),
    createTestUser(server),
  ]);
  const userIds = [popularUser.id, heavyFollower.id, quietFollower.id];

  const client = await connectClient(databaseUrl);
  try {
    await client.query(`SET jit = off; SET work_mem = '256MB'; SET maintenance_work_mem = '256MB'`);
    const { rows: maintenanceStatements } = await client.query(SELECT_MAINTENANCE_STATEMENTS);
    await client.query('BEGIN');
    for (const { remove } of maintenanceStatements) await client.query(remove);
    for (const statement of buildInsertStatements(sizes)) {
      await client.query(statement, statement.includes('$1') ? [userIds] : []);
    }
    for (const { restore } of maintenanceStatements) await client.query(restore);
    await client.query('COMMIT');
    await client.query('VACUUM ANALYZE');
  } finally {
    await client.end();
  }
  return { popularUser, heavyFollower, quietFollower };
}
