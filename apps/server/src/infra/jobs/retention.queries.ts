import type { Queryable } from '../database/database';

export interface RetentionTarget {
  tableName: string;
  /** The timestamp from which a row's age counts. A row is kept while it is NULL. */
  columnName: string;
  batchSize: number;
}

/** Deletes up to batchSize rows dated at or before cutoff, and returns their count. */
export async function deleteOldRows(
  queryable: Queryable,
  { tableName, columnName, batchSize }: RetentionTarget,
  cutoff: Date,
): Promise<number> {
  const { rowCount } = await queryable.query(
    `DELETE FROM ${tableName}
     WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${tableName} WHERE ${columnName} <= $1
       ORDER BY ${columnName} LIMIT $2 FOR UPDATE SKIP LOCKED
     ))`,
    [cutoff, batchSize],
  );
  return rowCount ?? 0;
}
