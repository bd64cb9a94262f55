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

export function createDraft(
  video: LocalVideo,
  author: Pick<OwnProfile, 'instruments' | 'skillLevel' | 'gear'>,
  rememberedDetails: RememberedDetails | null,
): PostDraft {
  const instrument = rememberedDetails?.instrument ?? author.instruments[0] ?? 'guitar';
  return {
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
      gearIds: (rememberedDetails?.gearIds ?? []).filter((id) =>
        author.gear.some((item) => item.id === id),
      ),
    },
  };
}

/** Keeps the details, and each mark at its distance from the start of the trimmed video. */
export function replaceDraftVideo(draft: PostDraft, video: LocalVideo): PostDraft {
  return {
    ...getVideoFields(video),
    details: draft.details,
    sourceTimeline: { ...getTrimmedTimeline(draft), syncedTabText: draft.details.tabText },
  };
}
