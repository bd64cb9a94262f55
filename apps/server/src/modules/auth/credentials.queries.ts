import type { Queryable } from '../../infra/database/database';

export interface Credentials {
  userId: string;
  email: string;
  passwordHash: string | null;
  isSuspended: boolean;
}

const CREDENTIAL_COLUMNS = `id AS "userId", email, password_hash AS "passwordHash",
  suspended_at IS NOT NULL AS "isSuspended"`;

/** Returns undefined when email or googleSubject belongs to an existing user. */
export async function insertUser(
  queryable: Queryable,
  user: { email: string; passwordHash?: string; googleSubject?: string },
): Promise<Credentials | undefined> {
  const { rows } = await queryable.query<Credentials>(
    `INSERT INTO users (email, password_hash, google_subject) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING ${CREDENTIAL_COLUMNS}`,
    [user.email, user.passwordHash, user.googleSubject],
  );
  return rows[0];
}

/** Looks a user up by whichever property of key is set. */
export async function selectCredentials(
  queryable: Queryable,
  key: { userId?: string; email?: string; googleSubject?: string },
): Promise<Credentials | undefined> {
  const { rows } = await queryable.query<Credentials>(
    `SELECT ${CREDENTIAL_COLUMNS} FROM users
     WHERE (id = $1 OR email = $2 OR google_subject = $3) AND deleted_at IS NULL`,
    [key.userId, key.email, key.googleSubject],
  );
  return rows[0];
}

/** Locks the user's row, or returns false when it has changed since credentials was read. */
export async function lockCredentials(
  transaction: Queryable,
  credentials: Credentials,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `SELECT FROM users
     WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2
       AND suspended_at IS NULL AND deleted_at IS NULL
     FOR NO KEY UPDATE`,
    [credentials.userId, credentials.passwordHash],
  );
  return rowCount === 1;
}

export async function updatePasswordHash(
  transaction: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}
