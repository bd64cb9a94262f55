import type { Queryable } from './database';

export async function pingDatabase(queryable: Queryable): Promise<void> {
  await queryable.query('SELECT 1');
}

export async function selectSetting(queryable: Queryable, settingName: string): Promise<string> {
  const { rows } = await queryable.query<{ value: string }>('SELECT current_setting($1) AS value', [
    settingName,
  ]);
  return rows[0]?.value ?? '';
}

export async function isExtensionAvailable(
  queryable: Queryable,
  extensionName: string,
): Promise<boolean> {
  const { rowCount } = await queryable.query(
    'SELECT FROM pg_available_extensions WHERE name = $1',
    [extensionName],
  );
  return rowCount === 1;
}

/** Waits for the advisory lock lockName and holds it until the connection closes. */
export async function acquireSessionLock(client: Queryable, lockName: string): Promise<void> {
  await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
}

/** Waits for the advisory lock lockName and holds it until the transaction ends. */
export async function acquireTransactionLock(
  transaction: Queryable,
  lockName: string,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}

/** Returns false, without waiting, when another transaction holds the advisory lock lockName. */
export async function tryTransactionLock(
  transaction: Queryable,
  lockName: string,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT WHERE pg_try_advisory_xact_lock(hashtextextended($1, 0))',
    [lockName],
  );
  return rowCount === 1;
}
