import { fileURLToPath } from 'node:url';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';

import { addDefaultRole, connectClient } from './infra/database/connect-client';
import { checkDatabasePrerequisites } from './infra/database/database-prerequisites';
import { acquireSessionLock } from './infra/database/database.queries';
import { isPermissionDenied } from './infra/database/errors';
import { createQueueLogger } from './infra/jobs/queue-logger';
import type { Logger } from './infra/logger';
import { StartupError } from './infra/startup-error';
import { upgradePendingTabs } from './modules/posts';

/** Resolves to the same directory from src/ and from dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Processes that start together wait for one another. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await checkDatabasePrerequisites(client);
    await acquireSessionLock(client, 'migrations');
    await migrateJobQueue({
      connectionString: addDefaultRole(databaseUrl),
      logger: createQueueLogger(logger),
    });
    const migrations = await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      // Each area has its own number range, so a new file may sort before an applied one.
      checkOrder: false,
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
    await upgradePendingTabs(client);
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    throw new StartupError(
      `The PostgreSQL role "${client.user}" may not migrate the database "${client.database}". Make it the owner with: sudo -u postgres psql -c 'ALTER DATABASE "${client.database}" OWNER TO "${client.user}"'`,
    );
  } finally {
    await client.end();
  }
}
