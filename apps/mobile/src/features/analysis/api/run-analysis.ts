import type { Analysis, CreateAnalysisInput } from '@riffcue/contracts';

import { ApiError, callApi } from '@/api';
import { waitForDelay } from '@/lib/delay';

const POLL_INTERVAL_MS = 400;
const ANALYSIS_TIMEOUT_MS = 180_000;

export type PendingStatus = Extract<Analysis['status'], 'queued' | 'decoding' | 'analyzing'>;

interface RunOptions {
  signal: AbortSignal;
  onStatus(status: PendingStatus): void;
}

function isPendingStatus(status: Analysis['status']): status is PendingStatus {
  return status === 'queued' || status === 'decoding' || status === 'analyzing';
}

/** Starts an analysis and polls it until it ends. Aborting signal also stops it on the server. */
export async function runAnalysis(
  body: CreateAnalysisInput,
  { signal, onStatus }: RunOptions,
): Promise<Analysis> {
  const deadlineMs = Date.now() + ANALYSIS_TIMEOUT_MS;
  // Sent without signal: cancelling the job needs the id in the response.
  let { analysis } = await callApi('createAnalysis', { body });
  const params = { id: analysis.id };
  try {
    while (isPendingStatus(analysis.status)) {
      if (Date.now() > deadlineMs) {
        const message = `Analysis ${params.id} exceeded ANALYSIS_TIMEOUT_MS (${ANALYSIS_TIMEOUT_MS})`;
        throw new ApiError('timeout', message);
      }
      onStatus(analysis.status);
      await waitForDelay(POLL_INTERVAL_MS, signal);
      ({ analysis } = await callApi('getAnalysis', { params }, { signal }));
    }
    return analysis;
  } catch (error) {
    // The server expires the analysis when this request fails too.
    callApi('deleteAnalysis', { params }).catch(() => undefined);
    throw error;
  }
}
