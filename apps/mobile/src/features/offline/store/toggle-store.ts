import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ToggleKind = 'like' | 'save' | 'follow';

/** The state that the user last chose for a post or user. */
export interface Toggle {
  kind: ToggleKind;
  targetId: string;
  isActive: boolean;
}

/** The toggles that the server has not confirmed, oldest first, one per kind and target. */
export const useToggleStore = create<{ toggles: Toggle[] }>()(
  persist(() => ({ toggles: new Array<Toggle>() }), {
    name: 'riffcue.toggle-queue',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Returns toggles with toggle at the end, in place of any earlier one for its kind and target. */
export function mergeToggle(toggles: Toggle[], toggle: Toggle): Toggle[] {
  const others = toggles.filter(
    ({ kind, targetId }) => kind !== toggle.kind || targetId !== toggle.targetId,
  );
  return [...others, toggle];
}

export function getPendingToggles(): Toggle[] {
  return useToggleStore.getState().toggles;
}

export function setPendingToggles(toggles: Toggle[]): void {
  useToggleStore.setState({ toggles });
}
