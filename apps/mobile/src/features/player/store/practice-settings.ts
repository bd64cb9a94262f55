import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerAccountData } from '@/features/session';

import type { ChordSettings } from '../model/practice-chords';

const MAX_REMEMBERED_POST_COUNT = 100;

interface PracticeSettings extends ChordSettings {
  playbackRate: number;
}

const DEFAULT_SETTINGS: PracticeSettings = {
  capoFret: null,
  transposeSemitones: 0,
  playbackRate: 1,
};

/** Keyed by post id, in order of last change. */
const useSettingsByPostId = create<Record<string, PracticeSettings>>()(
  persist(() => ({}), {
    name: 'riffcue.practice-settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

registerAccountData({ clear: () => useSettingsByPostId.setState({}, true) });

export function usePracticeSettings(postId: string): PracticeSettings {
  return useSettingsByPostId((settingsByPostId) => settingsByPostId[postId] ?? DEFAULT_SETTINGS);
}

export function updatePracticeSettings(postId: string, changes: Partial<PracticeSettings>): void {
  const { [postId]: settings = DEFAULT_SETTINGS, ...otherSettings } =
    useSettingsByPostId.getState();
  const recentEntries = Object.entries(otherSettings).slice(1 - MAX_REMEMBERED_POST_COUNT);
  useSettingsByPostId.setState(
    { ...Object.fromEntries(recentEntries), [postId]: { ...settings, ...changes } },
    true,
  );
}
