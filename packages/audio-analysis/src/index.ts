export * from './analyze-audio';
export type { ChordSuggestion } from './chords/recognize-chords';
export { ANALYSIS_SAMPLE_RATE_HZ } from './signal/spectrogram';
export * from './stages';
export type { TabSyncPoint } from './tab/align-events';
