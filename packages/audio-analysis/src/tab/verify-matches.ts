import { type EventMatch, MAX_SKIPPED_EVENT_COUNT } from './match-events';
import type { Onset } from '../features/onsets';

/** A match below this is a wrong note that merely fills its place in the sequence. */
const MIN_HEARD_SIMILARITY = 0.33;
const MAX_ERROR_SHARE = 0.17;
/** Tolerated on top of MAX_ERROR_SHARE, so that a short riff may hold a wrong note or two. */
const FREE_ERROR_COUNT = 1;
/** Caps what one gap adds, so that talk between two passes does not count against the tab. */
const MAX_GAP_STRENGTH = 3;
const MIN_EXPLAINED_SHARE = 0.55;
const MIN_TAB_COVERAGE = 0.7;

/** Counts the events that the path passed over. A jump counts as one more than the longest skip. */
function countSkippedEvents(matches: readonly EventMatch[], eventCount: number): number {
  return matches.reduce((count, { eventIndex }, index) => {
    const previousEventIndex = matches[index - 1]?.eventIndex ?? eventIndex - 1;
    const skipCount = (eventIndex - previousEventIndex - 1 + eventCount) % eventCount;
    return count + Math.min(MAX_SKIPPED_EVENT_COUNT + 1, skipCount);
  }, 0);
}

function sumUnmatchedStrength(matches: readonly EventMatch[]): number {
  return matches.reduce((sum, { cumulativeStrength, onset }, index) => {
    const strengthBefore = cumulativeStrength - onset.strength;
    const gapStrength = strengthBefore - (matches[index - 1]?.cumulativeStrength ?? strengthBefore);
    return sum + Math.min(MAX_GAP_STRENGTH, gapStrength);
  }, 0);
}

/**
 * Tells a performance of the tab from a chance path: few events are skipped or wrong, few onsets
 * between the matches go unexplained, and the matches cover most of the tab or most of the audio.
 */
export function isConvincingMatch(
  matches: readonly EventMatch[],
  onsets: readonly Onset[],
  eventCount: number,
): boolean {
  const skippedCount = countSkippedEvents(matches, eventCount);
  const heardMatches = matches.filter((match) => match.similarity >= MIN_HEARD_SIMILARITY);
  const errorCount = skippedCount + matches.length - heardMatches.length;
  const heardStrength = heardMatches.reduce((sum, match) => sum + match.onset.strength, 0);
  const totalStrength = onsets.reduce((sum, onset) => sum + onset.strength, 0);
  const heardEventCount = new Set(heardMatches.map((match) => match.eventIndex)).size;

  return (
    errorCount <= FREE_ERROR_COUNT + MAX_ERROR_SHARE * (matches.length + skippedCount) &&
    heardStrength >= MIN_EXPLAINED_SHARE * (heardStrength + sumUnmatchedStrength(matches)) &&
    (heardEventCount >= MIN_TAB_COVERAGE * eventCount ||
      heardStrength > MIN_EXPLAINED_SHARE * totalStrength)
  );
}
