import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerAccountData } from '@/features/session';
import { getServices } from '@/services';

import type { RememberedDetails } from '../model/create-draft';
import type { PostDraft } from '../model/post-draft';
import { upgradeDraft } from '../model/upgrade-draft';

interface DraftState {
  draft: PostDraft | null;
  /** From the last post that was published on this device. */
  rememberedDetails: RememberedDetails | null;
}

const EMPTY_STATE: DraftState = { draft: null, rememberedDetails: null };

export const useDraftStore = create<DraftState>()(
  persist(() => EMPTY_STATE, {
    name: 'riffcue.draft',
    version: 2,
    migrate(storedState) {
      // Version 1 has the same shape.
      const state = storedState as DraftState;
      return { ...state, draft: state.draft && upgradeDraft(state.draft) };
    },
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useDraft(): PostDraft | null {
  return useDraftStore((state) => state.draft);
}

export function getDraft(): PostDraft | null {
  return useDraftStore.getState().draft;
}

export function updateDraft(getChanges: (draft: PostDraft) => Partial<PostDraft>): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...getChanges(draft) } }));
}

registerAccountData({
  describeUnsaved: () => (getDraft() ? 'your draft' : null),
  async clear() {
    useDraftStore.setState(EMPTY_STATE);
    await getServices().localMediaStore.deleteAllVideos();
  },
});
