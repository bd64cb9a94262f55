import { REQUEST_TIMEOUT_MS } from '@riffcue/contracts';
import pg from 'pg';

import type { ServerConfig } from '../config';
import type { Logger } from '../logger';
import { isDeadlock } from './errors';

/** A pool or an open transaction. */
export interface Queryable {
  query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

type TransactionCallback<Result> = (transaction: Queryable) => Promise<Result>;

/** Reads have their own pool, so that writes waiting on a row lock never delay them. */
export interface Database {
  read: Queryable;
  write: Queryable;
  /** Calls callback again after a deadlock, so it must have no effect outside the transaction. */
  runTransaction<Result>(callback: TransactionCallback<Result>): Promise<Result>;
  /** Returns a separate pool, for connections that are held for long. `close` ends it. */
  createPool(maxSize: number): pg.Pool;
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 4;

const SESSION_SETTINGS = [
  // JIT compilation takes longer than the indexed queries that it would speed up.
  'jit=off',
  // PostgreSQL frees the locks of a machine that went offline after 25 s, not the default 2 hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
  'tcp_user_timeout=25000',
];

/** Converts PostgreSQL's text to ISO 8601. A Date would drop the microseconds that cursors need. */
function parseTimestamp(text: string): string {
  return text.replace(' ', 'T').replace(/[+-]\d\d$/, '$&:00');
}

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export async function runPoolTransaction<Result>(
  pool: pg.Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isClientBroken = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isClientBroken = true;
    });
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

export function createDatabase(config: ServerConfig, logger: Logger): Database {
  const pools: pg.Pool[] = [];

  function createPool(maxSize: number, poolConfig?: pg.PoolConfig): pg.Pool {
    const pool = new pg.Pool({
      connectionString: config.databaseUrl,
      application_name: 'riffcue',
      options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
      max: maxSize,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
      types: typeParsers,
      ...poolConfig,
    });
    // Without both listeners a dropped connection, idle or checked out, ends the process.
    const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
    pool.on('error', logError).on('connect', (client) => client.on('error', logError));
    pools.push(pool);
    return pool;
  }

  const writePool = createPool(config.databasePoolSize);
  return {
    read: createPool(config.databasePoolSize, { statement_timeout: REQUEST_TIMEOUT_MS }),
    write: writePool,
    createPool,
    async runTransaction(callback) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await runPoolTransaction(writePool, callback);
        } catch (error) {
          if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
        }
      }
    },
    async close() {
      await Promise.all(pools.map((pool) => pool.end()));
    },
  };
}
