import { ANALYSIS_SAMPLE_RATE_HZ } from '@riffcue/audio-analysis';
import { idSchema } from '@riffcue/contracts';
import { z } from 'zod';

import { computeAnalysisResult } from './analysis-result';
import { resolveSourceFile } from './analysis-source';
import { type AnalysisTask, selectAnalysis, updateUnfinishedAnalysis } from './analysis.queries';
import type { ServerContext } from '../../infra/context';
import {
  createJobHandler,
  defineJob,
  type JobAttempt,
  type JobHandler,
} from '../../infra/jobs/job';
import { InvalidMediaError } from '../../infra/media-processor';
import { withWorkDirectory } from '../media';

const MAX_ATTEMPT_COUNT = 2;
const CANCELLATION_POLL_INTERVAL_MS = 250;

export const analyzeAudioJob = defineJob('analyze_audio', z.object({ analysisId: idSchema }));

async function runAnalysis(
  context: ServerContext,
  { id, ownerId, request }: AnalysisTask,
  signal: AbortSignal,
): Promise<void> {
  const { database, mediaProcessor } = context;
  const { downloadFile, ...trimRange } = await resolveSourceFile(context, ownerId, request.source);
  const samples = await withWorkDirectory(async (workDirectory) =>
    mediaProcessor.decodeAudio({
      ...trimRange,
      filePath: await downloadFile(workDirectory),
      sampleRateHz: ANALYSIS_SAMPLE_RATE_HZ,
      workDirectory,
      signal,
    }),
  );
  await updateUnfinishedAnalysis(database.write, id, 'analyzing');
  const result = await computeAnalysisResult(samples, request, signal);
  await updateUnfinishedAnalysis(database.write, id, 'completed', result);
}

/** An analysis is cancelled by the deletion of its row, which may happen in another process. */
async function runUntilCancelled(
  context: ServerContext,
  analysisId: string,
  { signal, logger }: JobAttempt,
): Promise<void> {
  const { database } = context;
  const task = await updateUnfinishedAnalysis(database.write, analysisId, 'decoding');
  if (!task) return;

  const cancellation = new AbortController();
  const pollTimer = setInterval(() => {
    selectAnalysis(database.read, task.ownerId, analysisId).then(
      (analysis) => analysis ?? cancellation.abort(),
      (error: unknown) => logger.warn({ analysisId, error }, 'Cancellation check failed'),
    );
  }, CANCELLATION_POLL_INTERVAL_MS);
  try {
    await runAnalysis(context, task, AbortSignal.any([signal, cancellation.signal]));
  } catch (error) {
    if (cancellation.signal.aborted) return;
    if (!(error instanceof InvalidMediaError)) throw error;
    await updateUnfinishedAnalysis(database.write, analysisId, 'unreadable');
  } finally {
    clearInterval(pollTimer);
  }
}

export function createAnalysisHandler(context: ServerContext): JobHandler {
  return createJobHandler(analyzeAudioJob, {
    queue: 'heavy',
    run: ({ analysisId }, attempt) => runUntilCancelled(context, analysisId, attempt),
    retryLimit: {
      maxAttemptCount: MAX_ATTEMPT_COUNT,
      onExhausted: ({ analysisId }) =>
        updateUnfinishedAnalysis(context.database.write, analysisId, 'failed'),
    },
  });
}
