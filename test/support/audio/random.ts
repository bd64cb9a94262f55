import { createNoiseGenerator } from '../../../dev/demo/synthesis';

/** Returns a uniform value from minimum up to, not including, maximum. */
export type Random = (minimum: number, maximum: number) => number;

/** Spreads consecutive seeds across the generator's states. */
const SEED_MULTIPLIER = 0x9e3779b1;

export function createRandom(seed: number): Random {
  const generateNoise = createNoiseGenerator(Math.imul(seed, SEED_MULTIPLIER));
  return (minimum, maximum) => minimum + ((generateNoise() + 1) / 2) * (maximum - minimum);
}

export function pickRandomItem<Item>(items: readonly Item[], random: Random): Item {
  const item = items[Math.floor(random(0, items.length))];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
