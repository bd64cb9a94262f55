import type { AudioFeatures } from '../features/extract-features';
import { computeFlux } from '../features/onsets';
import { PITCH_FRAME_MS } from '../features/resolutions';
import { LOWEST_MIDI_NOTE } from '../features/semitones';
import { computeNorm, computeQuantile } from '../signal/vector';

/** The shares of maxOnsetDiscount that a strong onset and a new bass note contribute. */
const ONSET_SHARE = 0.4;
const BASS_SHARE = 0.6;
const BASS_START_BIN = 28 - LOWEST_MIDI_NOTE;
const BASS_END_BIN = 54 - LOWEST_MIDI_NOTE;
const FLUX_FRAMES_BEFORE = 4;
const FLUX_FRAMES_AFTER = 7;
const REFERENCE_QUANTILE = 0.92;
const MIN_REFERENCE_FLUX = 0.1;

/** Returns the cost of a chord change on each pitch frame. */
export function computeChangePenalties(
  { onsets, onsetSpectra, pitchSpectra }: AudioFeatures,
  changePenalty: number,
  maxOnsetDiscount: number,
): Float32Array {
  const bassFluxes = Float32Array.from(onsets, ({ frameIndex }) => {
    const flux = computeFlux(
      onsetSpectra,
      frameIndex - FLUX_FRAMES_BEFORE,
      frameIndex + FLUX_FRAMES_AFTER,
    );
    return computeNorm(flux.subarray(BASS_START_BIN, BASS_END_BIN));
  });
  const referenceFlux = Math.max(
    MIN_REFERENCE_FLUX,
    computeQuantile(bassFluxes, REFERENCE_QUANTILE),
  );

  const penalties = new Float32Array(pitchSpectra.length).fill(changePenalty);
  onsets.forEach(({ atMs, strength }, index) => {
    const bassStrength = Math.min(1, (bassFluxes[index] ?? 0) / referenceFlux);
    const discount = maxOnsetDiscount * (ONSET_SHARE * strength + BASS_SHARE * bassStrength);
    penalties[Math.round(atMs / PITCH_FRAME_MS)] = changePenalty * (1 - discount);
  });
  return penalties;
}
