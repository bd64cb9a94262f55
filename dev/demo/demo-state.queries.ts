import type { Client } from 'pg';

/** The marker lives in the dev database, so dropping that database loads the demo data again. */
export async function isDemoDataLoaded(database: Client): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT FROM pg_namespace WHERE nspname = 'demo_data_loaded'`,
  );
  return rowCount === 1;
}

export async function markDemoDataLoaded(database: Client): Promise<void> {
  await database.query('CREATE SCHEMA IF NOT EXISTS demo_data_loaded');
}
