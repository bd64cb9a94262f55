import { type ExploreFilters, TUNING_REQUIREMENT_BY_INSTRUMENT } from '@riffcue/contracts';

/** An undefined field does not filter. */
export type PostFilters = Omit<ExploreFilters, 'q'>;

export function hasActiveFilter(filters: PostFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function canFilterByTuning({ instrument }: PostFilters): boolean {
  return !instrument || TUNING_REQUIREMENT_BY_INSTRUMENT[instrument] !== 'none';
}

/** Merges changes into filters, and drops the tuning for an instrument that has none. */
export function mergeFilters(filters: PostFilters, changes: PostFilters): PostFilters {
  const merged = { ...filters, ...changes };
  return canFilterByTuning(merged) ? merged : { ...merged, tuning: undefined };
}
