import { addChordFeatures } from './chords/chord-features';
import {
  type ChordSuggestion,
  MIN_CHORD_CONFIDENCE,
  recognizeChords,
} from './chords/recognize-chords';
import { extractFeatures } from './features/extract-features';
import { selectSalientOnsets } from './features/onsets';
import { alignEvents, type TabSyncPoint } from './tab/align-events';
import type { EventMidiNotes } from './tab/event-templates';

/** Returns the most likely chords of mono samples. The caller drops the doubtful ones. */
export function suggestChords(samples: Float32Array, sampleRateHz: number): ChordSuggestion[] {
  return recognizeChords(addChordFeatures(extractFeatures(samples, sampleRateHz)));
}

/** Returns the suggestions worth showing: none for a solo line, drums, speech or silence. */
export function selectConfidentChords(suggestions: readonly ChordSuggestion[]): ChordSuggestion[] {
  return suggestions
    .filter(({ confidence }) => confidence >= MIN_CHORD_CONFIDENCE)
    .filter(
      ({ chord }, index, confidentSuggestions) => chord !== confidentSuggestions[index - 1]?.chord,
    );
}

/** Returns a point for each event heard in mono samples, or none when the tab does not match. */
export function alignTab(
  samples: Float32Array,
  sampleRateHz: number,
  eventMidiNotes: EventMidiNotes,
): TabSyncPoint[] {
  return alignEvents(extractFeatures(samples, sampleRateHz), eventMidiNotes);
}

export interface AudioAnalysisRequest {
  samples: Float32Array;
  sampleRateHz: number;
  /** When present, these events are aligned and no chords are suggested. */
  eventMidiNotes?: EventMidiNotes;
}

export interface AudioAnalysis {
  onsetTimesMs: number[];
  confidentChords: ChordSuggestion[];
  tabSyncPoints: TabSyncPoint[];
}

/** Returns the onsets with either the chords or the tab alignment, from one pass over samples. */
export function analyzeAudio({
  samples,
  sampleRateHz,
  eventMidiNotes,
}: AudioAnalysisRequest): AudioAnalysis {
  const features = extractFeatures(samples, sampleRateHz);
  return {
    onsetTimesMs: selectSalientOnsets(features.onsets).map((onset) => onset.atMs),
    confidentChords: eventMidiNotes
      ? []
      : selectConfidentChords(recognizeChords(addChordFeatures(features))),
    tabSyncPoints: eventMidiNotes ? alignEvents(features, eventMidiNotes) : [],
  };
}
