import {
  type Analysis,
  type AnalysisResult,
  getTabAlignmentError,
  type PostDetails,
  type TrimRange,
} from '@riffcue/contracts';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useLatestCallback } from '@/lib/useLatestCallback';

import { runAnalysis } from '../api/run-analysis';
import {
  describeStatus,
  describeUpload,
  EMPTY_RESULT_MESSAGES,
  getRequestErrorMessage,
  getStatusMessage,
} from '../model/analysis-texts';
import type { AnalysisOutcome, AnalysisProgress, EditorAnalysis } from '../model/editor-analysis';

interface DraftSource extends TrimRange {
  /** Uploads the draft's video, unless that is done already. */
  getUploadId(options: {
    signal: AbortSignal;
    onProgress(fraction: number): void;
  }): Promise<string>;
}

type AnalysisSource = DraftSource | { postId: string };

interface AnalysisSubject extends Pick<
  PostDetails,
  'instrument' | 'tuning' | 'capoFret' | 'tabText'
> {
  source: AnalysisSource;
}

type AnalysisTask = { kind: 'chords' } | { kind: 'tab'; tabText: string };

async function uploadAndAnalyze(
  task: AnalysisTask,
  { source, instrument, tuning, capoFret }: AnalysisSubject,
  signal: AbortSignal,
  onProgress: (progress: AnalysisProgress) => void,
): Promise<Analysis> {
  const uploadDraft = async ({ getUploadId, trimStartMs, trimEndMs }: DraftSource) => {
    onProgress(describeUpload(0));
    const uploadId = await getUploadId({
      signal,
      onProgress: (fraction) => onProgress(describeUpload(fraction)),
    });
    return { uploadId, trimStartMs, trimEndMs };
  };
  const serverSource = 'postId' in source ? source : await uploadDraft(source);
  onProgress(describeStatus(task.kind, 'queued'));
  return runAnalysis(
    { ...task, source: serverSource, instrument, tuning, capoFret },
    { signal, onStatus: (status) => onProgress(describeStatus(task.kind, status)) },
  );
}

/** Runs one analysis at a time: starting another, or unmounting, cancels the one that is running. */
export function useEditorAnalysis(subject: AnalysisSubject): EditorAnalysis {
  const { source } = subject;
  const sourceKey =
    'postId' in source ? source.postId : `${source.trimStartMs}-${source.trimEndMs}`;
  const [progress, setProgress] = useState<AnalysisProgress | null>(null);
  const [latest, setLatest] = useState<{ sourceKey: string; result: AnalysisResult }>();
  const controllerRef = useRef<AbortController>(null);

  const cancel = useLatestCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  });
  useEffect(() => cancel, [cancel, sourceKey]);

  async function runTask<Item>(
    task: AnalysisTask,
    selectItems: (result: AnalysisResult) => Item[],
  ): Promise<AnalysisOutcome<Item[]>> {
    cancel();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportProgress = (nextProgress: AnalysisProgress | null): void => {
      if (!signal.aborted) setProgress(nextProgress);
    };
    try {
      const { status, result } = await uploadAndAnalyze(task, subject, signal, reportProgress);
      if (signal.aborted) return { status: 'cancelled' };
      if (!result) return { status: 'failed', message: getStatusMessage(status) };
      setLatest({ sourceKey, result });
      const value = selectItems(result);
      return value.length > 0
        ? { status: 'done', value }
        : { status: 'failed', message: EMPTY_RESULT_MESSAGES[task.kind] };
    } catch (error) {
      return signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', message: getRequestErrorMessage(error) };
    } finally {
      reportProgress(null);
    }
  }

  const suggestChords = useLatestCallback(() =>
    runTask({ kind: 'chords' }, (result) => result.chordMarks),
  );
  const syncTab = useLatestCallback(async (): ReturnType<EditorAnalysis['syncTab']> => {
    const tabText = subject.tabText ?? '';
    const message = getTabAlignmentError(tabText);
    if (message) return { status: 'failed', message };
    return runTask({ kind: 'tab', tabText }, (result) => result.tabSyncPoints);
  });

  const result = latest?.sourceKey === sourceKey ? latest.result : null;
  return useMemo(
    () => ({
      waveformPeaks: result?.waveformPeaks ?? null,
      onsetTimesMs: result?.onsetTimesMs ?? null,
      progress,
      suggestChords,
      syncTab,
      cancel,
    }),
    [result, progress, suggestChords, syncTab, cancel],
  );
}
