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
