import { listNoteCandidates } from './note-candidates';
import type { AudioFeatures } from '../features/extract-features';
import { computeLogOdds, type Network } from '../network/network';
import type { Frames } from '../signal/frames';
import { allocateVector, computeSigmoid } from '../signal/vector';

export interface DetectedNotes {
  /** For each pitch frame, the probability that a note of each pitch class is sounding. */
  pitchClassFrames: Frames;
  /** For each pitch frame, the probability that a note below E3 is sounding. */
  bassProbabilities: Float32Array;
}

const E3_MIDI_NOTE = 52;

export function detectNotes(features: AudioFeatures, noteNetwork: Network): DetectedNotes {
  const bassProbabilities = allocateVector(features.pitchSpectra.length);
  const pitchClassFrames = features.pitchSpectra.map((_, frameIndex) => {
    const probabilities = allocateVector(12);
    let bassProbability = 0;
    for (const { midiNote, input } of listNoteCandidates(features, frameIndex)) {
      const probability = computeSigmoid(computeLogOdds(noteNetwork, input));
      probabilities[midiNote % 12] = Math.max(probability, probabilities[midiNote % 12] ?? 0);
      if (midiNote < E3_MIDI_NOTE) bassProbability = Math.max(probability, bassProbability);
    }
    bassProbabilities[frameIndex] = bassProbability;
    return probabilities;
  });
  return { pitchClassFrames, bassProbabilities };
}
