import { userInfo } from 'node:os';

import pg from 'pg';

import { getErrorCode } from '../error-code';
import { StartupError } from '../startup-error';
import { isAuthorizationFailure, isMissingDatabase } from './errors';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Defaults the role to the operating system's user, as psql does. pg only reads $USER. */
export function addDefaultRole(databaseUrl: string): string {
  if (new pg.Client(databaseUrl).user) return databaseUrl;
  const separator = databaseUrl.includes('?') ? '&' : '?';
  return `${databaseUrl}${separator}user=${encodeURIComponent(userInfo().username)}`;
}

/** Names the encoding, because a server installed without a locale defaults to SQL_ASCII. */
export function formatCreatedbCommand({ database, user }: pg.Client): string {
  return `createdb --template=template0 --encoding=UTF8 --owner="${user}" ${database}`;
}

function describeConnectionFailure(client: pg.Client, error: unknown): string {
  const { host, port, user, database } = client;
  const reason = (error instanceof Error && error.message) || getErrorCode(error);
  if (isMissingDatabase(error)) {
    return `The database "${database}" does not exist. Create it with: ${formatCreatedbCommand(client)}`;
  }
  if (isAuthorizationFailure(error) && error.routine === 'InitializeSessionUserId') {
    return `PostgreSQL has no login role "${user}". Create it with: sudo -u postgres createuser --createdb "${user}"`;
  }
  if (isAuthorizationFailure(error) || reason.startsWith('SASL')) {
    return `PostgreSQL refused role "${user}" (${reason}). Check the role and password in DATABASE_URL.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host}, port ${port} refused the connection: ${reason}.`;
  }
  return `No PostgreSQL server answers at ${host}, port ${port} (${reason}). Start PostgreSQL 15 or later, or set DATABASE_URL.`;
}

/** Opens one connection, or throws a StartupError that names the cause and its remedy. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: addDefaultRole(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(describeConnectionFailure(client, error), { cause: error });
  }
}
