import { listNoteCandidates } from './note-candidates';
import type { AudioFeatures } from '../features/extract-features';
import { classifyInputs, type Network } from '../network/network';
import type { Frames } from '../signal/frames';

/** Returns, for each pitch frame, the probability that a note of each pitch class is sounding. */
export function detectPitchClasses(features: AudioFeatures, noteNetwork: Network): Frames {
  return features.pitchSpectra.map((_, frameIndex) => {
    const probabilities = new Float32Array(12);
    for (const { midiNote, input } of listNoteCandidates(features, frameIndex)) {
      const probability = Math.exp(classifyInputs(noteNetwork, [input]).logProbabilities[1] ?? 0);
      probabilities[midiNote % 12] = Math.max(probability, probabilities[midiNote % 12] ?? 0);
    }
    return probabilities;
  });
}
