import type { Queryable } from '../../infra/database/database';

/** Replaces the user's previous code. */
export async function upsertResetCode(
  queryable: Queryable,
  userId: string,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await queryable.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [userId, codeHash, expiresAt],
  );
}

/** Counts and compares in one statement, so concurrent attempts cannot pass maxAttemptCount. */
export async function attemptResetCode(
  queryable: Queryable,
  attempt: { userId: string; codeHash: Buffer; now: Date; maxAttemptCount: number },
): Promise<boolean> {
  const { rows } = await queryable.query<{ isMatch: boolean }>(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND expires_at > $3 AND attempt_count < $4
     RETURNING code_hash = $2 AS "isMatch"`,
    [attempt.userId, attempt.codeHash, attempt.now, attempt.maxAttemptCount],
  );
  return rows[0]?.isMatch ?? false;
}

export async function deleteResetCode(queryable: Queryable, userId: string): Promise<void> {
  await queryable.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
}
