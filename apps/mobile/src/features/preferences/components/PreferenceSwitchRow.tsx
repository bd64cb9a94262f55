import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import ListMusic from 'lucide-react-native/icons/list-music';
import Metronome from 'lucide-react-native/icons/metronome';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';

import { SettingsRow, Switch } from '@/components/ui';

import { updatePlayerPreferences, usePlayerPreferences } from '../store/player-preferences';

const ROWS = {
  isChordOverlayVisible: {
    icon: Music,
    label: 'Chords on the video',
    description: 'The current chord and what comes next',
  },
  isTabOverlayVisible: {
    icon: ListMusic,
    label: 'Tab on the video',
    description: 'A strip that scrolls with the playing',
  },
  isLeftHanded: {
    icon: FlipHorizontal2,
    label: 'Left-handed view',
    description: 'Mirrors diagrams and videos',
  },
  hasCountIn: {
    icon: Metronome,
    label: 'Count-in',
    description: 'Four clicks before each pass of an A–B loop',
  },
};

export function PreferenceSwitchRow({ name }: { name: keyof typeof ROWS }): ReactElement {
  const isEnabled = usePlayerPreferences((preferences) => preferences[name]);
  return (
    <SettingsRow
      {...ROWS[name]}
      trailing={
        <Switch
          label={ROWS[name].label}
          value={isEnabled}
          onChange={(value) => updatePlayerPreferences({ [name]: value })}
        />
      }
    />
  );
}
