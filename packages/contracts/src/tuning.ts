import { listTuningPresets } from '@riffcue/music';

import type { Instrument } from './enums';
import { MAX_TUNING_LENGTH } from './limits';
import { createSingleLineSchema } from './text';

export const tuningSchema = createSingleLineSchema(MAX_TUNING_LENGTH);

export const TUNING_REQUIREMENT_BY_INSTRUMENT: Record<
  Instrument,
  'required' | 'optional' | 'none'
> = {
  guitar: 'required',
  bass: 'required',
  other: 'optional',
  drums: 'none',
  piano: 'none',
  vocals: 'none',
};

/** Returns the user-facing message when instrument requires a tuning and tuning is empty. */
export function getTuningError(instrument: Instrument, tuning: string): string | null {
  return TUNING_REQUIREMENT_BY_INSTRUMENT[instrument] === 'required' && tuning === ''
    ? 'Choose a tuning'
    : null;
}

/** Returns the value to store: empty for an instrument that has no tuning. */
export function resolveStoredTuning(instrument: Instrument, tuning: string): string {
  return TUNING_REQUIREMENT_BY_INSTRUMENT[instrument] === 'none' ? '' : tuning;
}

export function getDefaultTuning(instrument: Instrument): string {
  const isRequired = TUNING_REQUIREMENT_BY_INSTRUMENT[instrument] === 'required';
  return isRequired ? (listTuningPresets(instrument)[0] ?? '') : '';
}
