import type { CreatePostInput } from '@riffcue/contracts';

import { getTrimmedTimeline } from './draft-timeline';
import type { PostDraft, TimelineMarks } from './post-draft';

export function buildPostInput(draft: PostDraft): CreatePostInput & TimelineMarks {
  return {
    ...draft.details,
    ...getTrimmedTimeline(draft),
    trimStartMs: draft.trimStartMs,
    trimEndMs: draft.trimEndMs,
    fileSizeBytes: draft.video.fileSizeBytes,
    uploadId: draft.upload?.uploadId,
  };
}
