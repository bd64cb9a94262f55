import { createEventTemplate, type EventMidiNotes } from './event-templates';
import type { AudioFeatures } from '../features/extract-features';
import { computeFlux } from '../features/onsets';
import { type Frames, getFrame } from '../signal/frames';
import {
  addScaled,
  computeDotProduct,
  copyVector,
  normalizeVector,
  scaleVector,
  subtractBackground,
} from '../signal/vector';

const FLUX_FRAMES_BEFORE = 3;
const FLUX_FRAMES_AFTER = 5;
const FLUX_SHARE = 1 / 3;
/** One window length, by when the previous note has left the window. */
const SUSTAIN_DELAY_FRAMES = 8;
const WHITENING_RADIUS_SEMITONES = 6;
/** Muted strings have no pitch to compare, and fit every onset moderately. */
const UNPITCHED_SIMILARITY = 0.45;

/** Returns a blend of what rises at an onset and what rings after it. */
export function describeOnset(onsetSpectra: Frames, frameIndex: number): Float32Array {
  const flux = computeFlux(
    onsetSpectra,
    frameIndex - FLUX_FRAMES_BEFORE,
    frameIndex + FLUX_FRAMES_AFTER,
  );
  const sustain = subtractBackground(
    getFrame(onsetSpectra, frameIndex + SUSTAIN_DELAY_FRAMES),
    WHITENING_RADIUS_SEMITONES,
  );
  return addScaled(
    scaleVector(normalizeVector(flux), FLUX_SHARE),
    normalizeVector(sustain),
    1 - FLUX_SHARE,
  );
}

/** Returns, for each onset, its cosine similarity from 0 to 1 with each event. */
export function computeEventSimilarities(
  { onsets, onsetSpectra }: AudioFeatures,
  eventMidiNotes: EventMidiNotes,
): Frames {
  const templates = eventMidiNotes.map((midiNotes) =>
    midiNotes.length > 0 ? createEventTemplate(midiNotes) : null,
  );
  return onsets.map(({ frameIndex }) => {
    const description = describeOnset(onsetSpectra, frameIndex);
    return copyVector(
      templates.map((template) =>
        template ? computeDotProduct(template, description) : UNPITCHED_SIMILARITY,
      ),
    );
  });
}
