import { ONSET_FRAME_MS } from './resolutions';
import { type Frames, getFrame } from '../signal/frames';
import {
  computeQuantile,
  computeSum,
  copyVector,
  createVector,
  findMaximumIndex,
  subtractBackground,
} from '../signal/vector';

export interface Onset {
  /** An index into the onset spectra. */
  frameIndex: number;
  atMs: number;
  /** From 0 to 1, relative to the strongest onsets of the audio. */
  strength: number;
}

const BACKGROUND_RADIUS_FRAMES = 20;
const BACKGROUND_SHARE = 0.7;
const PEAK_RADIUS_FRAMES = 3;
const MIN_CANDIDATE_STRENGTH = 0.02;
/** Keeps the fluctuations of a steady sound from being scaled up to full strength. */
const MIN_REFERENCE_FLUX = 2;
/** Log-magnitude flux peaks while an attack is still entering the window. */
const FLUX_LEAD_MS = 22;

const MIN_SALIENT_STRENGTH = 0.2;
const MIN_SALIENT_GAP_MS = 70;

/** Returns how much each bin rises from frame startIndex to frame endIndex. */
export function computeFlux(spectra: Frames, startIndex: number, endIndex: number): Float32Array {
  const before = getFrame(spectra, startIndex);
  const flux = copyVector(getFrame(spectra, endIndex));
  // Silence precedes the first frame, so audio that starts on a note starts with an onset.
  if (startIndex < 0) return flux;
  for (let bin = 0; bin < flux.length; bin++) {
    flux[bin] = Math.max(0, (flux[bin] ?? 0) - (before[bin] ?? 0));
  }
  return flux;
}

/** Returns every peak of the spectral flux in time order, weak ones included. */
export function detectOnsets(spectra: Frames): Onset[] {
  // The cut at the end of the audio spreads across the spectrum like an attack.
  const frameCount = Math.max(0, spectra.length - PEAK_RADIUS_FRAMES - 1);
  const flux = subtractBackground(
    createVector(frameCount, (index) => computeSum(computeFlux(spectra, index - 1, index + 1))),
    BACKGROUND_RADIUS_FRAMES,
    BACKGROUND_SHARE,
  );
  const referenceFlux = Math.max(MIN_REFERENCE_FLUX, computeQuantile(flux, 0.99));

  const onsets: Onset[] = [];
  flux.forEach((value, frameIndex) => {
    const strength = Math.min(1, value / referenceFlux);
    if (strength < MIN_CANDIDATE_STRENGTH) return;
    const startIndex = Math.max(0, frameIndex - PEAK_RADIUS_FRAMES);
    const neighborhood = flux.subarray(startIndex, frameIndex + PEAK_RADIUS_FRAMES + 1);
    if (startIndex + findMaximumIndex(neighborhood) !== frameIndex) return;
    const atMs = frameIndex === 0 ? 0 : Math.round(frameIndex * ONSET_FRAME_MS + FLUX_LEAD_MS);
    onsets.push({ frameIndex, atMs, strength });
  });
  return onsets;
}

/** Returns the onsets that a listener hears as separate attacks. */
export function selectSalientOnsets(onsets: readonly Onset[]): Onset[] {
  const strongOnsets = onsets.filter((onset) => onset.strength >= MIN_SALIENT_STRENGTH);
  return strongOnsets.filter(
    (onset, index) =>
      onset.atMs - (strongOnsets[index - 1]?.atMs ?? -Infinity) >= MIN_SALIENT_GAP_MS,
  );
}
