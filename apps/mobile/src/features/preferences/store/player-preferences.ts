import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DiagramInstrument } from '@riffcue/music';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerAccountData } from '@/features/session';

export type PanelView = 'both' | 'chords' | 'tab';

interface PlayerPreferences {
  isChordOverlayVisible: boolean;
  isTabOverlayVisible: boolean;
  isLeftHanded: boolean;
  hasCountIn: boolean;
  /** null selects the instrument of each post. */
  diagramInstrument: DiagramInstrument | null;
  panelView: PanelView;
  isFirstPostPromptDismissed: boolean;
}

const DEFAULT_PREFERENCES: PlayerPreferences = {
  isChordOverlayVisible: true,
  isTabOverlayVisible: true,
  isLeftHanded: false,
  hasCountIn: true,
  diagramInstrument: null,
  panelView: 'both',
  isFirstPostPromptDismissed: false,
};

export const usePlayerPreferences = create<PlayerPreferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'riffcue.player-preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updatePlayerPreferences(changes: Partial<PlayerPreferences>): void {
  usePlayerPreferences.setState(changes);
}

registerAccountData({ clear: () => usePlayerPreferences.setState(DEFAULT_PREFERENCES) });
