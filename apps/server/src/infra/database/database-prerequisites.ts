import type pg from 'pg';

import { formatCreatedbCommand } from './connect-client';
import { isExtensionAvailable, selectSetting } from './database.queries';
import { StartupError } from '../startup-error';

const MIN_MAJOR_VERSION = 15;

/** Throws a StartupError that names what the migrations need and the database lacks. */
export async function checkDatabasePrerequisites(client: pg.Client): Promise<void> {
  const majorVersion = parseInt(await selectSetting(client, 'server_version'), 10);
  if (majorVersion < MIN_MAJOR_VERSION) {
    throw new StartupError(
      `PostgreSQL ${majorVersion} is too old. Upgrade to ${MIN_MAJOR_VERSION} or later, or set DATABASE_URL.`,
    );
  }
  const encoding = await selectSetting(client, 'server_encoding');
  if (encoding !== 'UTF8') {
    throw new StartupError(
      `The database "${client.database}" has encoding ${encoding}, not UTF8. Create it again with: ${formatCreatedbCommand(client)}`,
    );
  }
  if (!(await isExtensionAvailable(client, 'unaccent'))) {
    throw new StartupError('PostgreSQL lacks the unaccent extension. Install its contrib package.');
  }
}
