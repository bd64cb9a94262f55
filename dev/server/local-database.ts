import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import {
  connectClient,
  type Environment,
  isMissingDatabase,
  isPermissionDenied,
  StartupError,
} from '@riffcue/server';
import pg from 'pg';

import { runCreateDatabase, runDropDatabase } from './local-database.queries';

/** Where Debian's and Homebrew's psql look for the server's Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns DATABASE_URL, or the address of riffcue_dev on the server that psql would reach. */
export function getDatabaseUrl(environment: Environment): string {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  const port = environment.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.${port}`));
  const host = environment.PGHOST ?? socketDirectory ?? 'localhost';
  const user = environment.PGUSER ?? userInfo().username;
  return `postgresql:///riffcue_dev?${new URLSearchParams({ host, port, user })}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Calls callback with a client of the server's maintenance database and databaseUrl's database name. */
async function withMaintenanceClient(
  databaseUrl: string,
  callback: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  await callback(client, String(new pg.Client(databaseUrl).database)).finally(() => client.end());
}

export function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    try {
      await runCreateDatabase(client, databaseName, templateName);
    } catch (error) {
      if (!isPermissionDenied(error)) throw error;
      throw new StartupError(
        `The PostgreSQL role "${client.user}" may not create databases. Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${client.user}" CREATEDB'`,
      );
    }
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    if (!(error instanceof StartupError && isMissingDatabase(error.cause))) throw error;
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    try {
      await runDropDatabase(client, databaseName, { isForced: true });
    } catch (error) {
      // FORCE may not end an autovacuum worker without superuser rights; a plain DROP does.
      if (!isPermissionDenied(error)) throw error;
      await runDropDatabase(client, databaseName, { isForced: false });
    }
  });
}
