import {
  type GearItem,
  MAX_CAPO_FRET,
  MAX_CAPTION_LENGTH,
  TUNING_REQUIREMENT_BY_INSTRUMENT,
} from '@riffcue/contracts';
import Guitar from 'lucide-react-native/icons/guitar';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { InstrumentFields } from '@/components/InstrumentFields';
import {
  CATEGORY_OPTIONS,
  ChipGroup,
  Field,
  FormTextField,
  SettingsGroup,
  SKILL_LEVEL_OPTIONS,
  StepperRow,
  Text,
} from '@/components/ui';
import { TabField } from '@/features/editor';
import { GearPicker } from '@/features/gear';

import type { DetailsForm } from '../hooks/useDetailsForm';

const CAPO_HINT = 'Name chords by their shape, and count tab frets from the capo.';
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface DetailsFieldsProps {
  form: DetailsForm;
  gearItems: GearItem[];
}

/** The fields that Create and Edit share. */
export function DetailsFields({
  form: { control, setValue },
  gearItems,
}: DetailsFieldsProps): ReactElement {
  const [category, instrument, capoFret, difficulty, gearIds] = useWatch({
    control,
    name: ['category', 'instrument', 'capoFret', 'difficulty', 'gearIds'],
  });

  return (
    <>
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="What are you playing?"
        multiline
        characterLimit={MAX_CAPTION_LENGTH}
      />
      <Field label="Category">
        <ChipGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => setValue('category', value, SET_VALUE_OPTIONS)}
        />
      </Field>
      <InstrumentFields
        control={control}
        instrumentName="instrument"
        tuningName="tuning"
        onInstrumentChange={() => setValue('capoFret', 0, SET_VALUE_OPTIONS)}
      />
      {TUNING_REQUIREMENT_BY_INSTRUMENT[instrument] !== 'none' && (
        <View className="gap-2">
          <SettingsGroup>
            <StepperRow
              icon={Guitar}
              label="Capo"
              description={capoFret > 0 ? `Fret ${capoFret}` : 'No capo'}
              value={capoFret}
              valueText={String(capoFret)}
              minimum={0}
              maximum={MAX_CAPO_FRET}
              onChange={(value) => setValue('capoFret', value, SET_VALUE_OPTIONS)}
            />
          </SettingsGroup>
          {capoFret > 0 && <Text variant="caption">{CAPO_HINT}</Text>}
        </View>
      )}
      <Field label="Difficulty" hint="Who could learn this? Beginners filter by it.">
        <ChipGroup
          label="Difficulty"
          options={SKILL_LEVEL_OPTIONS}
          value={difficulty}
          onChange={(value) => setValue('difficulty', value, SET_VALUE_OPTIONS)}
        />
      </Field>
      <TabTextField control={control} setValue={setValue} />
      <Field label="Gear">
        <GearPicker
          gearItems={gearItems}
          selectedIds={gearIds}
          onChange={(ids) => setValue('gearIds', ids, SET_VALUE_OPTIONS)}
        />
      </Field>
    </>
  );
}

function TabTextField({
  control,
  setValue,
}: Pick<DetailsForm, 'control' | 'setValue'>): ReactElement {
  const [instrument, tuning, capoFret] = useWatch({
    control,
    name: ['instrument', 'tuning', 'capoFret'],
  });
  return (
    <Controller
      control={control}
      name="tabText"
      render={({ field, fieldState }) => (
        <TabField
          setup={{ instrument, tuning, capoFret }}
          onSetupChange={(setup) => {
            setValue('tuning', setup.tuning, SET_VALUE_OPTIONS);
            setValue('capoFret', setup.capoFret, SET_VALUE_OPTIONS);
          }}
          value={field.value ?? ''}
          error={fieldState.error?.message}
          onChangeText={(text) => field.onChange(text || null)}
        />
      )}
    />
  );
}
