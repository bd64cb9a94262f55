/** Items kept behind the viewport, so that a short loop returns to a drawn one. */
const RETAINED_ITEM_COUNT = 1;
const OVERSCAN_PX = 80;

/** Returns the index of the last of ascendingValues that is at most value, or -1. */
export function findFloorIndex(ascendingValues: readonly number[], value: number): number {
  'worklet';
  let index = ascendingValues.length - 1;
  while ((ascendingValues[index] ?? -Infinity) > value) index -= 1;
  return index;
}

/**
 * Returns whether to mount an item while a viewport starts anywhere in the item at firstIndex.
 * itemOffsetsPx holds the leading edge of each item.
 */
export function createWindowPredicate(
  itemOffsetsPx: readonly number[],
  firstIndex: number,
  viewportSizePx: number,
): (index: number) => boolean {
  const endPx = (itemOffsetsPx[firstIndex + 1] ?? Infinity) + viewportSizePx + OVERSCAN_PX;
  return (index) =>
    index >= firstIndex - RETAINED_ITEM_COUNT && (itemOffsetsPx[index] ?? Infinity) < endPx;
}
