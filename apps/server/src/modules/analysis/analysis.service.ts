import { randomUUID } from 'node:crypto';

import type { Analysis, CreateAnalysisInput } from '@riffcue/contracts';

import { resolveSourceFile } from './analysis-source';
import { analyzeAudioJob } from './analysis.jobs';
import { deleteAnalysisRow, insertAnalysis, selectAnalysis } from './analysis.queries';
import { createNotFoundError } from '../../infra/api-error';
import { addMilliseconds, HOUR_MS } from '../../infra/clock';
import type { ServerContext } from '../../infra/context';
import { enqueueJob } from '../../infra/jobs/job';

const ANALYSIS_LIFETIME_MS = HOUR_MS;
/** Ahead of waiting transcodes: an analysis is short, and its user waits in the editor. */
const ANALYSIS_JOB_PRIORITY = -1;

export async function createAnalysis(
  context: ServerContext,
  ownerId: string,
  request: CreateAnalysisInput,
): Promise<Analysis> {
  await resolveSourceFile(context, ownerId, request.source);
  const id = randomUUID();
  const expiresAt = addMilliseconds(context.clock.now(), ANALYSIS_LIFETIME_MS);
  await context.database.runTransaction(async (transaction) => {
    await insertAnalysis(transaction, { id, ownerId, request }, expiresAt);
    await enqueueJob(
      transaction,
      analyzeAudioJob,
      { analysisId: id },
      { priority: ANALYSIS_JOB_PRIORITY },
    );
  });
  return { id, status: 'queued', result: null };
}

export async function loadAnalysis(
  { database }: ServerContext,
  ownerId: string,
  analysisId: string,
): Promise<Analysis> {
  const analysis = await selectAnalysis(database.read, ownerId, analysisId);
  if (!analysis) throw createNotFoundError('Analysis', analysisId);
  return analysis;
}

export async function deleteAnalysis(
  { database }: ServerContext,
  ownerId: string,
  analysisId: string,
): Promise<void> {
  const isDeleted = await deleteAnalysisRow(database.write, ownerId, analysisId);
  if (!isDeleted) throw createNotFoundError('Analysis', analysisId);
}
