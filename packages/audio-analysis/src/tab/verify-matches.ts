import { type EventMatch, MAX_SKIPPED_EVENT_COUNT } from './match-events';
import type { Onset } from '../features/onsets';

const MIN_PASSAGE_LENGTH = 3;
const MIN_MEAN_SIMILARITY = 0.38;
/** A match below this is a wrong note that merely fills its place. */
const MIN_HEARD_SIMILARITY = 0.28;
/** Of a passage's events, the share that must be heard: neither skipped nor a wrong note. */
const MIN_HEARD_SHARE = 0.74;
/** The least product of the heard share and the share of the passage's onsets that it explains. */
const MIN_AGREEMENT = 0.55;
/** Talk within a passage does not count against the tab: a few long gaps are ignored. */
const PAUSES_PER_MATCH = 1 / 8;
const MIN_PAUSE_MS = 2500;

const MIN_AUDIO_COVERAGE = 0.5;
const MIN_TAB_COVERAGE = 0.7;
/** Raises MIN_MEAN_SIMILARITY for few matches, which fit somewhere by chance. */
const SHORT_TAB_MARGIN = 0.5;

function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

function computeMeanSimilarity(matches: readonly EventMatch[]): number {
  return sumBy(matches, (match) => match.similarity) / matches.length;
}

/** Splits matches wherever the path repeats or jumps. */
function splitIntoPassages(matches: readonly EventMatch[]): EventMatch[][] {
  const passages: EventMatch[][] = [];
  matches.forEach((match, index) => {
    const step = match.eventIndex - (matches[index - 1]?.eventIndex ?? Infinity);
    if (step < 1 || step > MAX_SKIPPED_EVENT_COUNT + 1) passages.push([]);
    passages.at(-1)?.push(match);
  });
  return passages;
}

function sumUnmatchedStrength(passage: readonly EventMatch[]): number {
  let remainingPauseCount = Math.floor(PAUSES_PER_MATCH * passage.length);
  return sumBy(passage, ({ cumulativeStrength, onset }, index) => {
    const previous = passage[index - 1];
    if (!previous) return 0;
    if (onset.atMs - previous.onset.atMs >= MIN_PAUSE_MS && remainingPauseCount-- > 0) return 0;
    return cumulativeStrength - onset.strength - previous.cumulativeStrength;
  });
}

function isConvincingPassage(passage: readonly EventMatch[]): boolean {
  const eventIndexes = passage.map((match) => match.eventIndex);
  const heardMatches = passage.filter((match) => match.similarity >= MIN_HEARD_SIMILARITY);
  const heardShare =
    heardMatches.length / (Math.max(...eventIndexes) - Math.min(...eventIndexes) + 1);
  const matchedStrength = sumBy(passage, (match) => match.onset.strength);
  const unmatchedStrength = sumUnmatchedStrength(passage);
  return (
    computeMeanSimilarity(passage) >= MIN_MEAN_SIMILARITY &&
    heardShare >= MIN_HEARD_SHARE &&
    (heardShare * matchedStrength) / (matchedStrength + unmatchedStrength) >= MIN_AGREEMENT
  );
}

/**
 * Tells a performance of the tab from a chance path. Returns the convincing passages, provided
 * that together they cover most of the audio or most of the tab.
 */
export function selectConvincingMatches(
  allMatches: readonly EventMatch[],
  onsets: readonly Onset[],
  eventCount: number,
): EventMatch[] {
  const matches = splitIntoPassages(allMatches)
    .filter((passage) => passage.length >= Math.min(MIN_PASSAGE_LENGTH, eventCount))
    .filter(isConvincingPassage)
    .flat();
  const audioCoverage =
    sumBy(matches, (match) => match.onset.strength) / sumBy(onsets, (onset) => onset.strength);
  const tabCoverage = new Set(matches.map((match) => match.eventIndex)).size / eventCount;
  const isDistinct =
    computeMeanSimilarity(matches) >=
    MIN_MEAN_SIMILARITY + SHORT_TAB_MARGIN / Math.sqrt(matches.length);
  return audioCoverage >= MIN_AUDIO_COVERAGE || (tabCoverage >= MIN_TAB_COVERAGE && isDistinct)
    ? matches
    : [];
}
