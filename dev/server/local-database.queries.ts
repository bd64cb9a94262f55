// These statements take no parameters, so names are escaped as identifiers.
import pg from 'pg';

export async function runCreateDatabase(
  client: pg.Client,
  databaseName: string,
  templateName: string,
): Promise<void> {
  await client.query(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

/** isForced ends the connections to the database. */
export async function runDropDatabase(
  client: pg.Client,
  databaseName: string,
  { isForced }: { isForced: boolean },
): Promise<void> {
  await client.query(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} ${isForced ? '(FORCE)' : ''}`,
  );
}
