import { tuningSchema } from '@riffcue/contracts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useState } from 'react';

import { IconButton, TextField } from '@/components/ui';

export function CustomTuningField({
  onSubmit,
}: {
  onSubmit: (tuning: string) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const { data: tuning, error } = tuningSchema.safeParse(text);

  function submitTuning(): void {
    if (tuning) onSubmit(tuning);
  }

  return (
    <TextField
      label="Another tuning"
      placeholder="Drop C or CGCFAD"
      value={text}
      error={error?.issues[0]?.message}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={setText}
      onSubmitEditing={submitTuning}
      trailing={
        <IconButton
          icon={ArrowRight}
          label="Use this tuning"
          variant="ghost"
          color="primary"
          disabled={!tuning}
          onPress={submitTuning}
        />
      }
    />
  );
}
