import { findMinimumBy } from '@riffcue/music';

import { clamp } from '@/lib/clamp';

/** The least distance that an edit leaves between two items. */
export const MIN_ITEM_GAP_MS = 20;
/** A tap this close to an item with the same chord or event corrects that item. */
export const CORRECTION_RADIUS_MS = 400;
const SNAP_RADIUS_MS = 120;

export interface TimedItem {
  atMs: number;
}

export function sortByTime<Item extends TimedItem>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.atMs - right.atMs);
}

/** Returns the onset nearest to atMs within the snap radius, or else atMs. */
export function snapToOnset(atMs: number, onsetTimesMs: readonly number[]): number {
  const getDistanceMs = (onsetMs: number): number => Math.abs(onsetMs - atMs);
  const nearbyOnsets = onsetTimesMs.filter((onsetMs) => getDistanceMs(onsetMs) <= SNAP_RADIUS_MS);
  return findMinimumBy(nearbyOnsets, getDistanceMs) ?? atMs;
}

/** Limits a move of the item at fromMs to the video and to the range between its neighbours. */
export function limitMove(
  items: readonly TimedItem[],
  fromMs: number,
  toMs: number,
  durationMs: number,
): number {
  const index = items.findIndex((item) => item.atMs === fromMs);
  const earliestMs = Math.max(0, (items[index - 1]?.atMs ?? -Infinity) + MIN_ITEM_GAP_MS);
  const latestMs = Math.min(durationMs, (items[index + 1]?.atMs ?? Infinity) - MIN_ITEM_GAP_MS);
  return clamp(Math.round(toMs), Math.min(earliestMs, fromMs), Math.max(latestMs, fromMs));
}
