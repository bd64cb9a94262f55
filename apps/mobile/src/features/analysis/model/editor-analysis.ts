import type { ChordMark, TabSyncPoint } from '@riffcue/contracts';

/** `message` is user-facing text. */
export type AnalysisOutcome<Value> =
  | { status: 'done'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string };

export interface AnalysisProgress {
  label: string;
  fraction: number;
}

/** The audio analysis of one video, as the timeline editor consumes it. No promise rejects. */
export interface EditorAnalysis {
  /** Covers the trim range. Null until an analysis has completed. */
  waveformPeaks: readonly number[] | null;
  /** Ascending and relative to the trim start. Null until an analysis has completed. */
  onsetTimesMs: readonly number[] | null;
  /** Non-null while an analysis runs. */
  progress: AnalysisProgress | null;
  suggestChords(): Promise<AnalysisOutcome<ChordMark[]>>;
  syncTab(): Promise<AnalysisOutcome<TabSyncPoint[]>>;
  cancel(): void;
}
