import type { Post, PostDetails } from '@riffcue/contracts';
import type { ReactElement } from 'react';

import { useEditorAnalysis } from '@/features/analysis';
import type { TimelineMarks } from '@/features/drafts';
import { TimelineEditor } from '@/features/editor';

interface PostTimelineEditorProps {
  post: Post;
  /** The form's values, which can differ from the post's. */
  details: PostDetails;
  initialTimeline: TimelineMarks;
  onChange: (timeline: TimelineMarks) => void;
  onClose: () => void;
}

export function PostTimelineEditor({
  post,
  details: { instrument, tuning, capoFret, tabText },
  initialTimeline,
  onChange,
  onClose,
}: PostTimelineEditorProps): ReactElement {
  const notation = { instrument, tuning, capoFret, tabText };
  const analysis = useEditorAnalysis({ ...notation, source: { postId: post.id } });
  return (
    <TimelineEditor
      {...notation}
      videoUri={post.videoUrl}
      media={post}
      trimStartMs={0}
      durationMs={post.durationMs}
      waveformPeaks={post.waveformPeaks}
      initialTimeline={initialTimeline}
      analysis={analysis}
      submitLabel="Done"
      onChange={onChange}
      onSubmit={(timeline) => {
        onChange(timeline);
        onClose();
      }}
      onBack={onClose}
    />
  );
}
