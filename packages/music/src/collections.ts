export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the first item with the lowest cost, or undefined when items is empty. */
export function findMinimumBy<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Splits items into runs in which isLinked holds for each item and the one before it. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  isLinked: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous !== undefined && isLinked(previous, item)) runs[runs.length - 1]?.push(item);
    else runs.push([item]);
  });
  return runs;
}
