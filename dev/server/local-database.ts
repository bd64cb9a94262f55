import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { connectClient, type Environment, getErrorCode, StartupError } from '@riffcue/server';
import pg from 'pg';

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

/** Runs a statement about the database at databaseUrl from the server's maintenance database. */
async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const { database = '', user } = new pg.Client(databaseUrl);
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(buildStatement(pg.escapeIdentifier(database)));
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError &&
      error.routine === 'createdb' &&
      error.code === '42501'
    ))
      throw error;
    throw new StartupError(
      `The PostgreSQL role "${user}" may not create databases. Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const isMissing = error instanceof StartupError && getErrorCode(error.cause) === '3D000';
    if (!isMissing) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  try {
    await runMaintenanceStatement(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} (FORCE)`);
  } catch (error) {
    // FORCE may not end an autovacuum worker without superuser rights; a plain DROP does.
    if (getErrorCode(error) !== '42501') throw error;
    await runMaintenanceStatement(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name}`);
  }
}
