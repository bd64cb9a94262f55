import type { Chroma } from '../features/chroma';
import { computeFlux } from '../features/onsets';
import { ONSET_FRAMES_PER_PITCH_FRAME } from '../features/resolutions';
import { LOWEST_MIDI_NOTE } from '../features/semitones';
import { createRangeSummer, type Frames, getFrame } from '../signal/frames';
import {
  computeDotProduct,
  computeSum,
  createVector,
  divideByBackground,
  mapVector,
  normalizeVector,
} from '../signal/vector';

/** Each curve has one value for each pitch frame, and is 0 where it equals its local mean. */
export interface RhythmCurves {
  /** The spectral flux in each frequency band. */
  attacks: Float32Array[];
  /** The loudness in each frequency band. */
  levels: Float32Array[];
  /** How much the chroma after a frame differs from the chroma before it. */
  novelties: Float32Array[];
}

const BAND_START_BINS = [28, 48, 56, 68, 84].map((midiNote) => midiNote - LOWEST_MIDI_NOTE);
/** About 0.3 s and 1 s. */
const NOVELTY_RADII_FRAMES = [6, 20];
const BACKGROUND_RADIUS_FRAMES = 40;
const MIN_BACKGROUND = 0.01;

function normalizeCurve(curve: Float32Array): Float32Array {
  return mapVector(
    divideByBackground(curve, BACKGROUND_RADIUS_FRAMES, MIN_BACKGROUND),
    (ratio) => ratio - 1,
  );
}

function listBandCurves(spectra: Frames): Float32Array[] {
  return BAND_START_BINS.map((startBin, band) =>
    normalizeCurve(
      Float32Array.from(spectra, (spectrum) =>
        computeSum(spectrum.subarray(startBin, BAND_START_BINS[band + 1])),
      ),
    ),
  );
}

function listNoveltyCurves(chromaFrames: Frames): Float32Array[] {
  const sumRange = createRangeSummer(chromaFrames);
  return NOVELTY_RADII_FRAMES.map((radius) => {
    const distances = createVector(chromaFrames.length, (frame) => {
      const before = normalizeVector(sumRange(frame - radius, frame));
      const after = normalizeVector(sumRange(frame + 1, frame + radius + 1));
      return 1 - computeDotProduct(before, after);
    });
    return normalizeCurve(distances);
  });
}

export function computeRhythmCurves(onsetSpectra: Frames, { bass, treble }: Chroma): RhythmCurves {
  const step = ONSET_FRAMES_PER_PITCH_FRAME;
  const onsetFrames = treble.map((_, frame) => frame * step);
  return {
    attacks: listBandCurves(
      onsetFrames.map((frame) => computeFlux(onsetSpectra, Math.max(0, frame - step), frame + 1)),
    ),
    levels: listBandCurves(onsetFrames.map((frame) => getFrame(onsetSpectra, frame + step / 2))),
    novelties: [bass, treble].flatMap(listNoveltyCurves),
  };
}
