import { getDefaultTuning, type Instrument } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TuningField } from './TuningField';
import { ChipGroup, Field, INSTRUMENT_OPTIONS } from './ui';

interface InstrumentFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  instrumentName: FieldPathByValue<Values, Instrument>;
  tuningName: FieldPathByValue<Values, string>;
  onInstrumentChange?: () => void;
}

/** An instrument and its tuning, bound to a form. Another instrument resets the tuning. */
export function InstrumentFields<Values extends FieldValues>({
  control,
  instrumentName,
  tuningName,
  onInstrumentChange,
}: InstrumentFieldsProps<Values>): ReactElement {
  const { field: instrumentField } = useController({ control, name: instrumentName });
  const { field: tuningField, fieldState } = useController({ control, name: tuningName });

  function selectInstrument(instrument: Instrument): void {
    if (instrument === instrumentField.value) return;
    instrumentField.onChange(instrument);
    tuningField.onChange(getDefaultTuning(instrument));
    onInstrumentChange?.();
  }

  return (
    <>
      <Field label="Instrument">
        <ChipGroup<Instrument>
          label="Instrument"
          options={INSTRUMENT_OPTIONS}
          value={instrumentField.value}
          onChange={selectInstrument}
        />
      </Field>
      <TuningField
        key={instrumentField.value}
        instrument={instrumentField.value}
        value={tuningField.value}
        error={fieldState.error?.message}
        onChange={tuningField.onChange}
      />
    </>
  );
}
