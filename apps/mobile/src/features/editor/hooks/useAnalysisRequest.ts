import { useState } from 'react';

import { showToast } from '@/components/ui';
import type { AnalysisOutcome, EditorAnalysis } from '@/features/analysis';

import type { Editor } from './useEditor';
import type { EditorTrack } from '../store/editor-store';

interface AnalysisRequest {
  /** The user-facing reason why the last request for a track gave no result. */
  failure: { track: EditorTrack; message: string } | null;
  analyzeTrack: (track: EditorTrack) => Promise<void>;
}

/** Runs an analysis and applies its result to the editor as one undo step. */
export function useAnalysisRequest(
  { actions, playback }: Editor,
  analysis: EditorAnalysis,
): AnalysisRequest {
  const [failure, setFailure] = useState<AnalysisRequest['failure']>(null);

  /** A result that starts after some talking would otherwise be off screen. */
  function revealTime(atMs: number): void {
    playback.seekTo(atMs);
    actions.resetToPlayhead();
  }

  async function analyzeTrack(track: EditorTrack): Promise<void> {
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
        const firstSuggestion = actions.addSuggestions(suggestions);
        if (firstSuggestion) revealTime(firstSuggestion.atMs);
        else showToast('No new chords to suggest', 'info');
      });
    } else {
      applyOutcome(await analysis.syncTab(), (syncPoints) => {
        actions.replaceSyncPoints(syncPoints);
        revealTime(syncPoints[0]?.atMs ?? 0);
        showToast('Tab synced', 'success');
      });
    }
  }

  return { failure, analyzeTrack };
}
