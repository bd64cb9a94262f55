import { DIAGRAM_INSTRUMENTS } from '@riffcue/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup, SectionLabel } from '@/components/ui';
import { INSTRUMENT_LABELS } from '@/lib/labels';

import { updatePlayerPreferences, usePlayerPreferences } from '../store/player-preferences';

const LABEL = 'Show chords for';
const OPTIONS = [
  { value: null, label: 'As posted' },
  ...DIAGRAM_INSTRUMENTS.map((value) => ({ value, label: INSTRUMENT_LABELS[value] })),
];

export function DiagramInstrumentPicker(): ReactElement {
  const instrument = usePlayerPreferences((preferences) => preferences.diagramInstrument);
  return (
    <View className="gap-2.5">
      <SectionLabel>{LABEL}</SectionLabel>
      <ChipGroup
        label={LABEL}
        options={OPTIONS}
        value={instrument}
        onChange={(diagramInstrument) => updatePlayerPreferences({ diagramInstrument })}
      />
    </View>
  );
}
