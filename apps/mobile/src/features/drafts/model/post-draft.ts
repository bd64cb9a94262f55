import type { ChordMark, PostDetails, TabSyncPoint, TrimRange } from '@riffcue/contracts';

export interface LocalVideo {
  /** The videoId in the LocalMediaStore. */
  id: string;
  fileSizeBytes: number;
  durationMs: number;
  /** A recording has no other copy on the device. */
  isRecording: boolean;
}

export interface TimelineMarks {
  chordMarks: ChordMark[];
  tabSyncPoints: TabSyncPoint[];
}

/** Marks together with the tab text that the eventIndex of each sync point refers to. */
export interface SyncedTimeline extends TimelineMarks {
  syncedTabText: string | null;
}

export interface PostDraft extends TrimRange {
  video: LocalVideo;
  details: PostDetails;
  /** atMs counts from the start of the untrimmed video, so a new trim range moves no mark. */
  sourceTimeline: SyncedTimeline;
  /** The private upload that audio analysis started. Publishing reuses it. */
  upload: { uploadId: string; uploadUrl: string } | null;
}

export function getTrimmedDurationMs({ trimStartMs, trimEndMs }: TrimRange): number {
  return trimEndMs - trimStartMs;
}
