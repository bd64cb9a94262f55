import { zodResolver } from '@hookform/resolvers/zod';
import { type GearItemInput, gearItemInputSchema, MAX_GEAR_NAME_LENGTH } from '@riffcue/contracts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FormTextField, IconButton } from '@/components/ui';

import { GearNameSuggestions } from './GearNameSuggestions';
import { GearTypePicker } from './GearTypePicker';

interface GearItemFormProps {
  initialValues: GearItemInput;
  onChange: (values: GearItemInput) => void;
  onSubmit: (item: GearItemInput) => void;
  /** Undefined for a new item. */
  onRemove: (() => void) | undefined;
}

export function GearItemForm({
  initialValues,
  onChange,
  onSubmit,
  onRemove,
}: GearItemFormProps): ReactElement {
  const { control, handleSubmit, setValue, subscribe } = useForm<GearItemInput>({
    resolver: zodResolver(gearItemInputSchema),
    defaultValues: initialValues,
  });
  const [type, name] = useWatch({ control, name: ['type', 'name'] });
  const submitForm = handleSubmit((values) => onSubmit(values));
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onChange({ ...values }) }),
    [subscribe, onChange],
  );

  return (
    <>
      <GearTypePicker value={type} onChange={(value) => setValue('type', value)} />
      <FormTextField
        control={control}
        name="name"
        label="Make and model"
        characterLimit={MAX_GEAR_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <GearNameSuggestions
        name={name}
        onSelect={(suggestion) => {
          setValue('type', suggestion.type);
          setValue('name', suggestion.name, { shouldValidate: true });
        }}
      />
      <View className="flex-row gap-2">
        {onRemove && (
          <IconButton
            icon={Trash2}
            label="Remove from profile"
            color="destructive"
            className="h-[52px] w-[52px]"
            onPress={onRemove}
          />
        )}
        <Button label={onRemove ? 'Done' : 'Add'} className="flex-1" onPress={submitForm} />
      </View>
    </>
  );
}
