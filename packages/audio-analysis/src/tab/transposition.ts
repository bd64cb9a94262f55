import { computeEventSimilarities, describeOnset } from './event-similarity';
import { createEventTemplate, type EventMidiNotes } from './event-templates';
import { type EventMatch, matchEvents, scoreMatch } from './match-events';
import type { AudioFeatures } from '../features/extract-features';
import { computeMeanFrame } from '../signal/frames';
import { findMaximumIndex } from '../signal/vector';

/** Stops short of the octave, at which a tab is still worth aligning. */
const MAX_SHIFT_SEMITONES = 7;
const MIN_SCORE_RATIO = 1.3;

/** Returns the shift at which the events' mean spectrum best fits the onsets' mean spectrum. */
function estimateShift(
  { onsets, onsetSpectra }: AudioFeatures,
  eventMidiNotes: EventMidiNotes,
): number {
  const descriptions = onsets.map(({ frameIndex }) => describeOnset(onsetSpectra, frameIndex));
  const heard = computeMeanFrame(descriptions, 0, descriptions.length);
  const written = computeMeanFrame(
    eventMidiNotes.map(createEventTemplate),
    0,
    eventMidiNotes.length,
  );
  const fits = Array.from({ length: 2 * MAX_SHIFT_SEMITONES + 1 }, (_, index) =>
    written.reduce(
      (sum, level, bin) => sum + level * (heard[bin + index - MAX_SHIFT_SEMITONES] ?? 0),
      0,
    ),
  );
  return findMaximumIndex(fits) - MAX_SHIFT_SEMITONES;
}

function sumMatchScores(matches: readonly EventMatch[]): number {
  return matches.reduce((sum, { onset, similarity }) => sum + scoreMatch(onset, similarity), 0);
}

/**
 * Returns whether the events fit much better in another key, as with a wrong capo or tuning.
 * Chords a tone or a fourth apart share enough partials to pass every other check.
 */
export function isTransposed(
  features: AudioFeatures,
  eventMidiNotes: EventMidiNotes,
  matches: readonly EventMatch[],
): boolean {
  // Other playing in the audio must not count for another key, so only the matched span is compared.
  const matchTimesMs = matches.map(({ onset }) => onset.atMs);
  const [startMs, endMs] = [Math.min(...matchTimesMs), Math.max(...matchTimesMs)];
  const span = {
    ...features,
    onsets: features.onsets.filter(({ atMs }) => atMs >= startMs && atMs <= endMs),
  };
  const shifts = new Set([span, features].map((part) => estimateShift(part, eventMidiNotes)));
  shifts.delete(0);
  return [...shifts].some((shift) => {
    const shiftedEvents = eventMidiNotes.map((midiNotes) =>
      midiNotes.map((midiNote) => midiNote + shift),
    );
    const shiftedMatches = matchEvents(span.onsets, computeEventSimilarities(span, shiftedEvents));
    return sumMatchScores(shiftedMatches) > MIN_SCORE_RATIO * sumMatchScores(matches);
  });
}
