/** The stages that training and evaluation run one at a time. */
export {
  type ChordEvidence,
  type ChordNetworks,
  computeChordEvidence,
} from './chords/chord-evidence';
export { addChordFeatures, type ChordFeatures } from './chords/chord-features';
export { type DecoderSettings, decodeTriads } from './chords/decode-triads';
export { recognizeChords } from './chords/recognize-chords';
export { formatChord, formatTriad, getTriadIndex } from './chords/triads';
export { listRotations } from './features/chroma';
export { extractFeatures } from './features/extract-features';
export { PITCH_FRAME_MS } from './features/resolutions';
export { computeHarmonyCurves } from './harmony/harmony-curves';
export { computeHarmonyFeatures } from './harmony/harmony-features';
export type { ChordModel } from './model/chord-model';
export { type NamingSettings, resolveQualities } from './naming/qualities';
export { type LogisticModel, predictLogOdds } from './network/logistic-model';
export { classifyInputs, type Layer, mapNetwork, type Network } from './network/network';
export { detectNotes } from './notes/detect-notes';
export { listNoteCandidates } from './notes/note-candidates';
export { computeMeanFrame, getFrame } from './signal/frames';
export {
  addScaled,
  allocateVector,
  computeDotProduct,
  computeSigmoid,
  createVector,
  mapVector,
} from './signal/vector';
export { alignEvents } from './tab/align-events';
