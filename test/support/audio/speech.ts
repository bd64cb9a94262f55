import { createRandom, pickRandomItem } from './random';
import { addSignal } from '../../../dev/demo/synthesis';

/** The first two formants of five vowels. */
const VOWEL_FORMANTS_HZ = [
  [730, 1090],
  [530, 1840],
  [270, 2290],
  [570, 840],
  [300, 870],
];
const FORMANT_BANDWIDTH_HZ = 110;
const HARMONIC_COUNT = 20;
const CONSONANT_SECONDS = 0.05;

/** Returns speech-like babble: syllables of a noise consonant and a vowel whose pitch glides. */
export function renderSpeech(durationMs: number, sampleRateHz: number): Float32Array {
  const random = createRandom(durationMs);
  const samples = new Float32Array((durationMs / 1000) * sampleRateHz);
  for (
    let startSeconds = 0.1;
    startSeconds < durationMs / 1000 - 0.4;
    startSeconds += random(0.25, 0.4)
  ) {
    const output = samples.subarray(startSeconds * sampleRateHz);
    addSignal(output, CONSONANT_SECONDS, sampleRateHz, () => random(-0.04, 0.04));

    const vowelSeconds = random(0.1, 0.22);
    const pitchHz = random(100, 170);
    const glidePerSecond = random(-0.9, 0.5);
    const formantsHz = pickRandomItem(VOWEL_FORMANTS_HZ, random);
    for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
      const frequencyHz = harmonic * pitchHz;
      const gain = formantsHz.reduce(
        (sum, formantHz) =>
          sum +
          0.3 / Math.sqrt(harmonic) / (1 + ((frequencyHz - formantHz) / FORMANT_BANDWIDTH_HZ) ** 2),
        0,
      );
      addSignal(
        output.subarray(CONSONANT_SECONDS * sampleRateHz),
        vowelSeconds,
        sampleRateHz,
        (seconds) => {
          const cycleCount = frequencyHz * seconds * (1 + (glidePerSecond * seconds) / 2);
          return (
            gain * Math.sin((Math.PI * seconds) / vowelSeconds) * Math.sin(2 * Math.PI * cycleCount)
          );
        },
      );
    }
  }
  return samples;
}

export function concatenateAudio(...parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
