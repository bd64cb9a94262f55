import type { ReportInput } from '@riffcue/contracts';

import type { Queryable } from '../../infra/database/database';

export type ReportTargetType = ReportInput['targetType'];

export interface ReportTarget {
  ownerId: string;
  text: string;
}

export interface OpenReport extends Required<ReportInput> {
  id: string;
  createdAt: string;
  reporterHandle: string;
  ownerHandle: string;
  targetText: string;
  /** The storage key of a reported post's video or a reported user's avatar. */
  mediaKey: string | null;
  totalCount: number;
}

const TARGET_QUERY_BY_TYPE: Record<ReportTargetType, string> = {
  post: `SELECT author_id AS "ownerId", caption AS text FROM posts
         WHERE id = $1 AND status = 'published'`,
  comment: 'SELECT author_id AS "ownerId", text FROM comments WHERE id = $1',
  user: `SELECT id AS "ownerId", concat_ws(': ', display_name, nullif(bio, '')) AS text FROM users
         WHERE id = $1 AND handle IS NOT NULL`,
  live_session: 'SELECT host_id AS "ownerId", title AS text FROM live_sessions WHERE id = $1',
};

/** Ignores blocks, so that blocking a user prevents no report by either side. */
export async function selectReportTarget(
  queryable: Queryable,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportTarget | undefined> {
  const { rows } = await queryable.query<ReportTarget>(TARGET_QUERY_BY_TYPE[targetType], [
    targetId,
  ]);
  return rows[0];
}

/** Updates the reason and details when reporterId has an open report on the same target. */
export async function upsertReport(
  queryable: Queryable,
  reporterId: string,
  { targetType, targetId, reason, details = '' }: ReportInput,
  target: ReportTarget,
): Promise<void> {
  await queryable.query(
    `INSERT INTO reports
       (reporter_id, target_type, target_id, target_owner_id, target_text, reason, details)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (target_id, reporter_id) WHERE resolution IS NULL
     DO UPDATE SET reason = $6, details = coalesce(nullif($7, ''), reports.details)`,
    [reporterId, targetType, targetId, target.ownerId, target.text, reason, details],
  );
}

/** Returns the oldest maxCount open reports. */
export async function selectOpenReports(
  queryable: Queryable,
  maxCount: number,
): Promise<OpenReport[]> {
  const { rows } = await queryable.query<OpenReport>(
    `SELECT reports.id, reports.created_at AS "createdAt", reason, details,
       target_type AS "targetType", target_id AS "targetId", target_text AS "targetText",
       reporters.handle AS "reporterHandle", owners.handle AS "ownerHandle",
       CASE target_type WHEN 'user' THEN owners.avatar_key ELSE video_key END AS "mediaKey",
       count(*) OVER () AS "totalCount"
     FROM reports
     JOIN users AS reporters ON reporters.id = reporter_id
     JOIN users AS owners ON owners.id = target_owner_id
     LEFT JOIN posts ON posts.id = target_id
     WHERE resolution IS NULL ORDER BY reports.created_at LIMIT $1`,
    [maxCount],
  );
  return rows;
}

/** Resolves the open reports that match whichever property of key is set. Returns their count. */
export async function resolveReports(
  queryable: Queryable,
  key: { reportId?: string; targetId?: string; ownerId?: string },
  resolution: 'dismissed' | 'removed' | 'suspended',
): Promise<number> {
  const { rowCount } = await queryable.query(
    `UPDATE reports SET resolution = $4, resolved_at = now()
     WHERE resolution IS NULL AND (id = $1 OR target_id = $2 OR target_owner_id = $3)`,
    [key.reportId, key.targetId, key.ownerId, resolution],
  );
  return rowCount ?? 0;
}
