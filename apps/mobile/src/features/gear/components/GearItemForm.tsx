import { zodResolver } from '@hookform/resolvers/zod';
import { type GearItemInput, gearItemInputSchema, MAX_GEAR_NAME_LENGTH } from '@riffcue/contracts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FormTextField, IconButton } from '@/components/ui';

import { GearNameSuggestions } from './GearNameSuggestions';
import { GearTypePicker } from './GearTypePicker';

interface GearItemFormProps {
  /** Undefined for a new item. */
  item: GearItemInput | undefined;
  onSubmit: (item: GearItemInput) => void;
  onRemove: () => void;
}

export function GearItemForm({ item, onSubmit, onRemove }: GearItemFormProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm<GearItemInput>({
    resolver: zodResolver(gearItemInputSchema),
    defaultValues: item ?? { type: 'instrument', name: '' },
  });
  const [type, name] = useWatch({ control, name: ['type', 'name'] });
  const submitForm = handleSubmit((values) => onSubmit(values));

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
        {item && (
          <IconButton
            icon={Trash2}
            label="Remove from profile"
            color="destructive"
            className="h-[52px] w-[52px]"
            onPress={onRemove}
          />
        )}
        <Button label={item ? 'Done' : 'Add'} className="flex-1" onPress={submitForm} />
      </View>
    </>
  );
}
