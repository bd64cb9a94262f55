import type { UserSummary } from '@riffcue/contracts';

import { INSTRUMENT_LABELS } from '@/lib/labels';

/** Returns text such as `@riff_cat · Guitar, Bass`. */
export function formatUserSubtitle({ handle, instruments }: UserSummary): string {
  return `@${handle} · ${instruments.map((instrument) => INSTRUMENT_LABELS[instrument]).join(', ')}`;
}
