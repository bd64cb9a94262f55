export { createDraft, omitRemovedGear, replaceDraftVideo } from './model/create-draft';
export {
  getSyncPointsForTab,
  getTrimmedTimeline,
  mergeTrimmedTimeline,
} from './model/draft-timeline';
export {
  getTrimmedDurationMs,
  type LocalVideo,
  type PostDraft,
  type SyncedTimeline,
  type TimelineMarks,
} from './model/post-draft';
export { buildPostInput } from './model/post-input';
export { upgradeDraft } from './model/upgrade-draft';
export { getDraft, updateDraft, useDraft, useDraftStore } from './store/draft-store';
