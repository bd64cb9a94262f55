import {
  type Instrument,
  MAX_TUNING_LENGTH,
  TUNING_REQUIREMENT_BY_INSTRUMENT,
} from '@riffcue/contracts';
import { formatChordSymbol, listTuningPresets, parseTuning } from '@riffcue/music';
import { type ReactElement, useState } from 'react';

import { CharacterCounter, ChipGroup, Field, Input } from './ui';

interface TuningFieldProps {
  instrument: Instrument;
  value: string;
  error?: string;
  onChange: (tuning: string) => void;
}

const CUSTOM_HINT = 'Name the strings from low to high, so viewers get chord diagrams.';

/** Presets and a custom tuning. Key it by instrument, whose presets decide the initial choice. */
export function TuningField({
  instrument,
  value,
  error,
  onChange,
}: TuningFieldProps): ReactElement | null {
  const requirement = TUNING_REQUIREMENT_BY_INSTRUMENT[instrument];
  const presets = [
    ...(requirement === 'optional' ? [{ value: '', label: 'None' }] : []),
    ...listTuningPresets(instrument).map((name) => ({ value: name, label: name })),
  ];
  const [isCustom, setIsCustom] = useState(false);
  if (requirement === 'none') return null;
  if (!isCustom && !presets.some((preset) => preset.value === value)) setIsCustom(true);

  const stringNames = parseTuning(value, instrument)?.stringNames;
  const stringsHint = stringNames && `Low to high: ${stringNames.map(formatChordSymbol).join(' ')}`;

  return (
    <Field
      label="Tuning"
      hint={stringsHint ?? (isCustom ? CUSTOM_HINT : undefined)}
      error={error}
      accessory={isCustom && <CharacterCounter text={value} limit={MAX_TUNING_LENGTH} />}
    >
      <ChipGroup<string | null>
        label="Tuning"
        options={[...presets, { value: null, label: 'Custom' }]}
        value={isCustom ? null : value}
        onChange={(preset) => {
          setIsCustom(preset === null);
          // A custom tuning starts from the strings of the preset that was selected.
          onChange(preset ?? stringNames?.join(' ') ?? value);
        }}
      />
      {isCustom && (
        <Input
          label="Custom tuning"
          placeholder="C G D G B D"
          autoCapitalize="none"
          autoCorrect={false}
          isInvalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
