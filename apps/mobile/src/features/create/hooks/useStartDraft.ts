import { createDraft, type LocalVideo, useDraftStore } from '@/features/drafts';
import { useOwnProfile } from '@/features/session';
import { replaceDraft } from '@/features/uploads';

/** Returns a function that replaces the current draft with a new one for a video. */
export function useStartDraft(): (video: LocalVideo) => Promise<void> {
  const author = useOwnProfile();
  const rememberedDetails = useDraftStore((state) => state.rememberedDetails);
  return (video) => replaceDraft(createDraft(video, author, rememberedDetails));
}
