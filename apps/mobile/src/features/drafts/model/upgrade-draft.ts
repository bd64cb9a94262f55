import { upgradeSyncPoints } from '@riffcue/music';

import type { PostDraft } from './post-draft';

/** Converts a stored draft of version 1, which differs in the event numbering of its sync points. */
export function upgradeDraft(draft: PostDraft): PostDraft {
  const { sourceTimeline } = draft;
  const tabSyncPoints = upgradeSyncPoints(
    sourceTimeline.syncedTabText ?? '',
    sourceTimeline.tabSyncPoints,
  );
  return { ...draft, sourceTimeline: { ...sourceTimeline, tabSyncPoints } };
}
