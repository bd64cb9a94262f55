import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Screen, ScreenHeader, SettingsGroup } from '@/components/ui';

import { DiagramInstrumentPicker } from '../components/DiagramInstrumentPicker';
import { PreferenceSwitchRow } from '../components/PreferenceSwitchRow';

export function PlayerPreferencesScreen(): ReactElement {
  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title="Player preferences" />
      <ScrollView contentContainerClassName="gap-6 p-4">
        <SettingsGroup title="Overlays">
          <PreferenceSwitchRow name="isChordOverlayVisible" />
          <PreferenceSwitchRow name="isTabOverlayVisible" />
        </SettingsGroup>
        <SettingsGroup title="Practice">
          <PreferenceSwitchRow name="isLeftHanded" />
          <PreferenceSwitchRow name="hasCountIn" />
        </SettingsGroup>
        <DiagramInstrumentPicker />
      </ScrollView>
    </Screen>
  );
}
