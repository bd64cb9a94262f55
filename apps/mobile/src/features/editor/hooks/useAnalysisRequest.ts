import { useState } from 'react';

import { showToast } from '@/components/ui';
import type { AnalysisOutcome, EditorAnalysis } from '@/features/analysis';

import type { Editor } from './useEditor';
import type { EditorTrack } from '../store/editor-store';

interface AnalysisRequest {
  /** The user-facing reason why the last request for a track gave no result. */
  failure: { track: EditorTrack; message: string } | null;
  analyzeTrack: (analysis: EditorAnalysis, track: EditorTrack) => Promise<void>;
}

/** Runs an analysis and applies its result to the editor as one undo step. */
export function useAnalysisRequest({ actions }: Editor): AnalysisRequest {
  const [failure, setFailure] = useState<AnalysisRequest['failure']>(null);

  async function analyzeTrack(analysis: EditorAnalysis, track: EditorTrack): Promise<void> {
    function applyOutcome<Value>(
      outcome: AnalysisOutcome<Value>,
      applyValue: (value: Value) => void,
    ): void {
      if (outcome.status === 'done') applyValue(outcome.value);
      if (outcome.status === 'failed') setFailure({ track, message: outcome.message });
    }

    setFailure(null);
    if (track === 'chords') {
      applyOutcome(await analysis.suggestChords(), (suggestions) => {
        if (actions.addSuggestions(suggestions) === 0)
          showToast('No new chords to suggest', 'info');
      });
    } else {
      applyOutcome(await analysis.syncTab(), (syncPoints) => {
        actions.replaceSyncPoints(syncPoints);
        showToast('Tab synced', 'success');
      });
    }
  }

  return { failure, analyzeTrack };
}
