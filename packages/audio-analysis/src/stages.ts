/** The stages that training and evaluation run one at a time. */
export { type ChromaFrame, computeChromaFrames, listRotations } from './chords/chroma';
export { type DecoderSettings, decodeTriads } from './chords/decode-triads';
export { selectPowerChords } from './chords/power-chords';
export { type NamingSettings, resolveQualities } from './chords/qualities';
export { computeTriadEvidence, type TriadEvidence } from './chords/triad-evidence';
export { formatTriad, getTriadIndex } from './chords/triads';
export { recognizeChords } from './chords/recognize-chords';
export { type AudioFeatures, extractFeatures } from './features/extract-features';
export { PITCH_FRAME_MS } from './features/resolutions';
export type { ChordModel } from './model/chord-model';
export { classifyInputs, type Layer, mapNetwork, type Network } from './network/network';
export { type DetectedNotes, detectNotes } from './notes/detect-notes';
export { listNoteCandidates } from './notes/note-candidates';
export {
  computeAccompanimentLevel,
  type HarmonySettings,
  measurePolyphony,
} from './notes/polyphony';
export { getFrame } from './signal/frames';
export { addScaled, allocateVector, createVector } from './signal/vector';
export { alignEvents } from './tab/align-events';
