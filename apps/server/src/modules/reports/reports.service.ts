import type { ReportInput } from '@riffcue/contracts';

import {
  selectReportTarget,
  type ReportTarget,
  type ReportTargetType,
  upsertReport,
} from './reports.queries';
import { createNotFoundError, createValidationError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';

export async function loadReportTarget(
  { database }: ServerContext,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportTarget> {
  const target = await selectReportTarget(database.read, targetType, targetId);
  if (!target) throw createNotFoundError(`The ${targetType}`, targetId);
  return target;
}

export async function createReport(
  context: ServerContext,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const target = await loadReportTarget(context, input.targetType, input.targetId);
  if (target.ownerId === reporterId) {
    throw createValidationError({ targetId: 'You can’t report yourself' });
  }
  await upsertReport(context.database.write, reporterId, input, target);
}
