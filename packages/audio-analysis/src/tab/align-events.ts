import { computeEventSimilarities } from './event-similarity';
import { createEventTemplate, type EventMidiNotes } from './event-templates';
import { insertGraceNotes } from './grace-notes';
import { matchEvents } from './match-events';
import { isTransposed } from './transposition';
import { selectConvincingMatches } from './verify-matches';
import type { AudioFeatures } from '../features/extract-features';
import { PITCH_FRAME_MS } from '../features/resolutions';
import { type Frames, getFrame } from '../signal/frames';
import { computeDotProduct } from '../signal/vector';

export interface TabSyncPoint {
  atMs: number;
  /** Null from where no tab is played. */
  eventIndex: number | null;
}

/** The cursor stays on an event through a rest that is shorter than these two together. */
const MIN_HOLD_MS = 1000;
const MIN_PAUSE_MS = 1000;
/** A note has ended when it is this share of its peak: 20 dB down. */
const RELEASE_LEVEL = 0.1;

function findReleaseTime(pitchSpectra: Frames, atMs: number, midiNotes: readonly number[]): number {
  const template = createEventTemplate(midiNotes);
  let frameIndex = Math.round(atMs / PITCH_FRAME_MS);
  for (let peakLevel = 0; frameIndex < pitchSpectra.length; frameIndex++) {
    const level = computeDotProduct(template, getFrame(pitchSpectra, frameIndex));
    peakLevel = Math.max(peakLevel, level);
    if (level <= RELEASE_LEVEL * peakLevel) break;
  }
  return Math.max(atMs + MIN_HOLD_MS, Math.round(frameIndex * PITCH_FRAME_MS));
}

/**
 * Returns a point for each event heard and a null point for each pause, with strictly ascending
 * atMs. Returns no points when the audio is not a performance of the events.
 */
export function alignEvents(
  features: AudioFeatures,
  eventMidiNotes: EventMidiNotes,
): TabSyncPoint[] {
  if (eventMidiNotes.every((midiNotes) => midiNotes.length === 0)) return [];
  const { onsets, pitchSpectra } = features;
  const similarities = computeEventSimilarities(features, eventMidiNotes);
  const matches = selectConvincingMatches(
    matchEvents(onsets, similarities),
    onsets,
    eventMidiNotes.length,
  );
  if (matches.length === 0 || isTransposed(features, eventMidiNotes, matches)) return [];
  const points = insertGraceNotes(matches, eventMidiNotes, onsets, similarities);

  return points.flatMap((point, index): TabSyncPoint[] => {
    const nextMs = points[index + 1]?.atMs ?? pitchSpectra.length * PITCH_FRAME_MS;
    if (nextMs - point.atMs < MIN_HOLD_MS + MIN_PAUSE_MS) return [point];
    const releaseMs = findReleaseTime(
      pitchSpectra,
      point.atMs,
      eventMidiNotes[point.eventIndex] ?? [],
    );
    return nextMs - releaseMs < MIN_PAUSE_MS
      ? [point]
      : [point, { atMs: releaseMs, eventIndex: null }];
  });
}
