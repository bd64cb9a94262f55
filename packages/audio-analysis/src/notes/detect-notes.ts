import { listNoteCandidates } from './note-candidates';
import type { AudioFeatures } from '../features/extract-features';
import { computeLogOdds, type Network } from '../network/network';
import type { Frames } from '../signal/frames';
import { computeSigmoid, findMaximum } from '../signal/vector';

export interface DetectedNotes {
  /** For each pitch frame, the probability that a note of each pitch class is sounding. */
  pitchClassFrames: Frames;
  /** The share of the sounding time that has a note below E3. */
  bassShare: number;
}

const E3_MIDI_NOTE = 52;

export function detectNotes(features: AudioFeatures, noteNetwork: Network): DetectedNotes {
  let bassSum = 0;
  let soundingSum = 0;
  const pitchClassFrames = features.pitchSpectra.map((_, frameIndex) => {
    const probabilities = new Float32Array(12);
    let bassProbability = 0;
    for (const { midiNote, input } of listNoteCandidates(features, frameIndex)) {
      const probability = computeSigmoid(computeLogOdds(noteNetwork, input));
      probabilities[midiNote % 12] = Math.max(probability, probabilities[midiNote % 12] ?? 0);
      if (midiNote < E3_MIDI_NOTE) bassProbability = Math.max(probability, bassProbability);
    }
    bassSum += bassProbability;
    soundingSum += findMaximum(probabilities);
    return probabilities;
  });
  return { pitchClassFrames, bassShare: bassSum / Math.max(1, soundingSum) };
}
