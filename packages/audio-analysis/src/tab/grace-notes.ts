import type { EventMidiNotes } from './event-templates';
import { CHANCE_SIMILARITY, type EventMatch } from './match-events';
import type { Onset } from '../features/onsets';
import { type Frames, getFrame } from '../signal/frames';

interface TimedEvent {
  atMs: number;
  eventIndex: number;
}

const GRACE_NOTE_MS = 45;

/**
 * A grace note, or one half of a slow strum, shares an onset with its neighbour, so the path skips
 * it. Returns the matches plus each skipped event whose own notes are heard at the onset beside it.
 */
export function insertGraceNotes(
  matches: readonly EventMatch[],
  eventMidiNotes: EventMidiNotes,
  onsets: readonly Onset[],
  similarities: Frames,
): TimedEvent[] {
  function getSharedSimilarity(eventIndex: number, neighbor: EventMatch): number {
    const neighborNotes = eventMidiNotes[neighbor.eventIndex] ?? [];
    const hasOwnNote = eventMidiNotes[eventIndex]?.some(
      (midiNote) => !neighborNotes.includes(midiNote),
    );
    return hasOwnNote
      ? (getFrame(similarities, onsets.indexOf(neighbor.onset))[eventIndex] ?? 0)
      : 0;
  }

  return matches.flatMap((match, index) => {
    const event = { atMs: match.onset.atMs, eventIndex: match.eventIndex };
    const next = matches[index + 1];
    const eventIndex = match.eventIndex + 1;
    if (next?.eventIndex !== eventIndex + 1 || next.onset.atMs - event.atMs <= GRACE_NOTE_MS)
      return event;
    const similarityBefore = getSharedSimilarity(eventIndex, match);
    const similarityAfter = getSharedSimilarity(eventIndex, next);
    if (Math.max(similarityBefore, similarityAfter) < CHANCE_SIMILARITY) return event;
    const atMs =
      similarityBefore > similarityAfter
        ? event.atMs + GRACE_NOTE_MS
        : next.onset.atMs - GRACE_NOTE_MS;
    return [event, { atMs, eventIndex }];
  });
}
