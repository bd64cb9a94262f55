import type { TabSyncPoint } from '@riffcue/contracts';
import { listTabCues, type Tab, type TabBar } from '@riffcue/music';

import { CORRECTION_RADIUS_MS, MIN_ITEM_GAP_MS, sortByTime } from './timed-items';

/** One bar of 4/4 at 120 beats per minute, assumed until two bars have been tapped. */
const DEFAULT_BAR_DURATION_MS = 2000;

export type TapUnit = 'bar' | 'note';

interface TabTap extends TabSyncPoint {
  unit: TapUnit;
  /** The duration of the last whole bar of this pass, if there was one. */
  barDurationMs?: number;
  /** The atMs of the point that ends the tapped bar provisionally, until the next tap. */
  estimatedEndMs?: number;
}

export interface TabTapState {
  syncPoints: TabSyncPoint[];
  /** The event that the next tap marks. */
  nextEventIndex: number;
  /** The last tap since the playhead was moved or a point was edited. */
  previousTap: TabTap | null;
}

function getBar(tab: Tab, eventIndex: number | null): TabBar | undefined {
  return tab.bars[tab.events[eventIndex ?? -1]?.barIndex ?? -1];
}

/** Returns the first event of the next bar or the next event; after the last one, the first. */
function findNextEventIndex(tab: Tab, eventIndex: number, unit: TapUnit): number {
  const bar = getBar(tab, eventIndex);
  const nextIndex = unit === 'bar' && bar ? bar.firstEventIndex + bar.eventCount : eventIndex + 1;
  return nextIndex < tab.events.length ? nextIndex : 0;
}

/** Returns the event to tap first when tapping starts at positionMs. */
export function findResumeEventIndex(
  tab: Tab,
  syncPoints: readonly TabSyncPoint[],
  positionMs: number,
  unit: TapUnit,
): number {
  const playedIndex = listTabCues(tab, syncPoints)
    .flatMap(({ atMs, eventIndex }) => (atMs < positionMs ? (eventIndex ?? []) : []))
    .pop();
  return playedIndex === undefined ? 0 : findNextEventIndex(tab, playedIndex, unit);
}

/** Returns user-facing text such as `Bar 3`, `Bar 3, note 2` or `Pause`. */
export function describeEvent(tab: Tab, eventIndex: number | null): string {
  const bar = getBar(tab, eventIndex);
  if (!bar || eventIndex === null) return 'Pause';
  const noteNumber = eventIndex - bar.firstEventIndex + 1;
  return `Bar ${tab.bars.indexOf(bar) + 1}${noteNumber === 1 ? '' : `, note ${noteNumber}`}`;
}

/**
 * Returns a point on the last event of the tapped bar, no later than latestMs. The cursor moves
 * only between two points, so a bar needs one when a jump, a pause or nothing follows it.
 */
function createBarEndPoints(
  tab: Tab,
  tap: TabTap,
  barDurationMs: number,
  latestMs: number,
): TabSyncPoint[] {
  const bar = getBar(tab, tap.eventIndex);
  if (!bar || tap.eventIndex === null || tap.unit !== 'bar') return [];
  const eventIndex = bar.firstEventIndex + bar.eventCount - 1;
  const columnCount =
    (tab.events[eventIndex]?.column ?? 0) - (tab.events[tap.eventIndex]?.column ?? 0);
  const offsetMs = Math.round((barDurationMs * columnCount) / (bar.endColumn - bar.startColumn));
  const atMs = Math.min(tap.atMs + offsetMs, latestMs);
  return atMs > tap.atMs ? [{ atMs, eventIndex }] : [];
}

/** Adds tap to the points. It replaces every point since the previous tap of the same pass. */
export function applyTabTap(
  tab: Tab,
  state: TabTapState,
  tap: TabTap,
  durationMs: number,
): TabTapState {
  const { atMs, eventIndex, unit } = tap;
  const previousTap = state.previousTap && state.previousTap.atMs < atMs ? state.previousTap : null;
  const points = state.syncPoints.filter((point) => {
    if (point.atMs === previousTap?.estimatedEndMs) return false;
    if (previousTap && point.atMs <= atMs) return point.atMs <= previousTap.atMs;
    const radiusMs = point.eventIndex === eventIndex ? CORRECTION_RADIUS_MS : MIN_ITEM_GAP_MS;
    return Math.abs(point.atMs - atMs) >= radiusMs;
  });
  const followingPoint = points.find((point) => point.atMs > atMs);

  let barDurationMs = previousTap?.barDurationMs;
  const previousBar = getBar(tab, previousTap?.eventIndex ?? null);
  if (previousTap?.unit === 'bar' && previousBar) {
    const elapsedMs = atMs - previousTap.atMs;
    const isForward = eventIndex !== null && eventIndex > (previousTap.eventIndex ?? 0);
    const barEndIndex = previousBar.firstEventIndex + previousBar.eventCount;
    if (eventIndex === barEndIndex) {
      barDurationMs = elapsedMs;
    } else if (!isForward || eventIndex > barEndIndex) {
      const playedMs = Math.min(elapsedMs, barDurationMs ?? elapsedMs);
      points.push(...createBarEndPoints(tab, previousTap, playedMs, atMs - MIN_ITEM_GAP_MS));
    }
  }

  const latestMs = followingPoint ? followingPoint.atMs - MIN_ITEM_GAP_MS : durationMs;
  const estimatedPoints =
    (followingPoint?.eventIndex ?? -1) <= (eventIndex ?? -1)
      ? createBarEndPoints(tab, tap, barDurationMs ?? DEFAULT_BAR_DURATION_MS, latestMs)
      : [];
  points.push({ atMs, eventIndex }, ...estimatedPoints);
  return {
    syncPoints: sortByTime(points),
    nextEventIndex:
      eventIndex === null ? state.nextEventIndex : findNextEventIndex(tab, eventIndex, unit),
    previousTap: { ...tap, barDurationMs, estimatedEndMs: estimatedPoints[0]?.atMs },
  };
}
