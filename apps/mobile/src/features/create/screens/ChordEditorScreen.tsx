import { useState } from 'react';

import { useEditorAnalysis } from '@/features/analysis';
import {
  getTrimmedDurationMs,
  getTrimmedTimeline,
  mergeTrimmedTimeline,
  type TimelineMarks,
  updateDraft,
} from '@/features/drafts';
import { TimelineEditor } from '@/features/editor';
import { uploadDraftVideo } from '@/features/uploads';
import type { ScreenProps } from '@/lib/navigation';

import { StepIndicator } from '../components/StepIndicator';
import { withDraft } from '../components/withDraft';
import { useLocalVideoUri, useVideoFrames } from '../hooks/useLocalVideo';

const FILMSTRIP_FRAME_COUNT = 10;

export const ChordEditorScreen = withDraft<ScreenProps<'ChordEditor'>>(function ChordEditorStep({
  draft,
  navigation,
}) {
  const { trimStartMs, trimEndMs } = draft;
  const { instrument, tuning, capoFret, tabText } = draft.details;
  const notation = { instrument, tuning, capoFret, tabText };
  // Merging into the draft as it was on entry lets undo restore marks outside the trim range too.
  const [entry] = useState(() => ({ draft, timeline: getTrimmedTimeline(draft) }));
  const uri = useLocalVideoUri(draft.video.id);
  const frames = useVideoFrames(uri, trimStartMs, trimEndMs, FILMSTRIP_FRAME_COUNT);
  const analysis = useEditorAnalysis({
    ...notation,
    source: { trimStartMs, trimEndMs, getUploadId: (options) => uploadDraftVideo(draft, options) },
  });

  function saveTimeline(timeline: TimelineMarks): void {
    updateDraft(() => ({ sourceTimeline: mergeTrimmedTimeline(entry.draft, timeline) }));
  }

  return (
    <TimelineEditor
      {...notation}
      videoUri={uri}
      trimStartMs={trimStartMs}
      durationMs={getTrimmedDurationMs(draft)}
      initialTimeline={entry.timeline}
      filmstripFrames={frames}
      analysis={analysis}
      stepIndicator={<StepIndicator step="chords" />}
      submitLabel="Next"
      onChange={saveTimeline}
      onSubmit={(timeline) => {
        // This screen stays mounted, and a late result would be published without a review.
        analysis.cancel();
        saveTimeline(timeline);
        navigation.navigate('Publish');
      }}
      onBack={navigation.goBack}
    />
  );
});
