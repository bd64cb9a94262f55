import { z } from 'zod';

import { MAX_DURATION_MS, MAX_SOURCE_DURATION_MS, MIN_DURATION_MS } from './limits';

const sourcePositionSchema = z.int().min(0).max(MAX_SOURCE_DURATION_MS);

/** Positions in the uploaded file. `getDurationError` validates the distance between them. */
export const trimRangeSchema = z.object({
  trimStartMs: sourcePositionSchema,
  trimEndMs: sourcePositionSchema,
});
export type TrimRange = z.infer<typeof trimRangeSchema>;

/** Returns the user-facing message for a durationMs outside the limits, or null. */
export function getDurationError(durationMs: number): string | null {
  if (durationMs > MAX_DURATION_MS) return `Max ${MAX_DURATION_MS / 1000} seconds`;
  if (durationMs < MIN_DURATION_MS) return `Min ${MIN_DURATION_MS / 1000} seconds`;
  return null;
}
