import { fork } from 'node:child_process';

import type { AudioAnalysis, AudioAnalysisRequest } from '@riffcue/audio-analysis';

import { MINUTE_MS } from '../../infra/clock';
import { getEntryPoint } from '../../infra/entry-points';

const PROCESS_TIMEOUT_MS = 2 * MINUTE_MS;

/** Runs analyzeAudio in a child process, off this event loop. Aborting signal kills the process. */
export function analyzeInChildProcess(
  request: AudioAnalysisRequest,
  signal: AbortSignal,
): Promise<AudioAnalysis> {
  const { path, execArgv } = getEntryPoint('analysis');
  return new Promise((resolve, reject) => {
    fork(path, { execArgv, signal, serialization: 'advanced', timeout: PROCESS_TIMEOUT_MS })
      .once('message', (analysis: AudioAnalysis) => resolve(analysis))
      .on('error', reject)
      .once('close', (exitCode, signalName) => {
        reject(
          new Error(`The analysis process ended (${signalName ?? exitCode}) without a result`),
        );
      })
      .send(request);
  });
}
