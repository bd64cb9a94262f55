import {
  MAX_DURATION_MS,
  type OwnProfile,
  type PostDetails,
  getDefaultTuning,
} from '@riffcue/contracts';

import { getTrimmedTimeline } from './draft-timeline';
import type { LocalVideo, PostDraft } from './post-draft';

export type RememberedDetails = Pick<PostDetails, 'instrument' | 'tuning' | 'gearIds'>;

function getVideoFields(video: LocalVideo): Omit<PostDraft, 'details' | 'sourceTimeline'> {
  return {
    video,
    trimStartMs: 0,
    trimEndMs: Math.min(video.durationMs, MAX_DURATION_MS),
    upload: null,
  };
}

/** Deselects the items that are no longer in gear, which the Details step does not show. */
export function omitRemovedGear(draft: PostDraft, gear: OwnProfile['gear']): PostDraft {
  const gearIds = draft.details.gearIds.filter((id) => gear.some((item) => item.id === id));
  return { ...draft, details: { ...draft.details, gearIds } };
}

export function createDraft(
  video: LocalVideo,
  author: Pick<OwnProfile, 'instruments' | 'skillLevel' | 'gear'>,
  rememberedDetails: RememberedDetails | null,
): PostDraft {
  const instrument = rememberedDetails?.instrument ?? author.instruments[0] ?? 'guitar';
  const draft: PostDraft = {
    ...getVideoFields(video),
    sourceTimeline: { chordMarks: [], tabSyncPoints: [], syncedTabText: null },
    details: {
      caption: '',
      category: 'riff',
      instrument,
      tuning: rememberedDetails?.tuning ?? getDefaultTuning(instrument),
      capoFret: 0,
      difficulty: author.skillLevel,
      tabText: null,
      gearIds: rememberedDetails?.gearIds ?? [],
    },
  };
  return omitRemovedGear(draft, author.gear);
}

/** Keeps the details, and each mark at its distance from the start of the trimmed video. */
export function replaceDraftVideo(draft: PostDraft, video: LocalVideo): PostDraft {
  return {
    ...getVideoFields(video),
    details: draft.details,
    sourceTimeline: { ...getTrimmedTimeline(draft), syncedTabText: draft.details.tabText },
  };
}
