export { parseChordLine } from './chords/chord-line';
export {
  type Chord,
  formatChordSymbol,
  joinChordSymbol,
  parseChordSymbol,
} from './chords/chord-symbol';
export { detectKey, formatKey, type Key } from './chords/key';
export { parseProgression } from './chords/progression';
export { respellChords, transposeChords } from './chords/transposition';
export { findMinimumBy } from './collections';
export { MAX_CAPO_FRET, suggestCapoFret } from './instruments/capo';
export { findBassChordTones, findPianoKeys } from './instruments/chord-tones';
export {
  DIAGRAM_INSTRUMENTS,
  type DiagramInstrument,
  type DiagramSetup,
  hasDiagrams,
  resolveDiagramSetup,
} from './instruments/diagram-setup';
export type { Voicing } from './instruments/playability';
export {
  getSoundingOffset,
  listShapeMidiNotes,
  listTuningPresets,
  parseTuning,
  type Tuning,
} from './instruments/tuning';
export { findChordVoicings } from './instruments/voicings';
export { createBlankStaff } from './tab/blank-staff';
export { parseTab } from './tab/parse-tab';
export { listTabChords } from './tab/tab-chords';
export { listEventMidiNotes } from './tab/tab-pitches';
export { suggestTabSetup } from './tab/tab-setup';
export type { Tab, TabAnnotation, TabBar, TabEvent, TabNote, TabStaff } from './tab/tab-types';
export { findActiveMarkIndex, findTabCursor } from './timeline/lookup';
export { remapSyncPoints } from './timeline/remap-sync-points';
export { findEventTime, listBarStartTimes, listTabCues, type TabCue } from './timeline/tab-cues';
export { upgradeSyncPoints } from './timeline/upgrade-sync-points';
