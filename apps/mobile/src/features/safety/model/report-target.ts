import type { ReportInput, UserSummary } from '@riffcue/contracts';

export interface ReportTarget {
  type: ReportInput['targetType'];
  id: string;
  /** The author or host of the content, or the reported user. */
  owner: Pick<UserSummary, 'id' | 'handle'>;
}

export const REPORT_LABELS: Record<ReportTarget['type'], string> = {
  post: 'Report post',
  comment: 'Report comment',
  user: 'Report player',
  live_session: 'Report stream',
};
