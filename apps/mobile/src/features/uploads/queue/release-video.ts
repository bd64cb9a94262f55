import { getDraft, type LocalVideo } from '@/features/drafts';
import { getServices } from '@/services';

import { isJobVisible, type UploadJob } from '../model/upload-job';
import { listJobs } from '../store/upload-store';

export function findVisibleJob(video: LocalVideo): UploadJob | undefined {
  return listJobs().find((job) => isJobVisible(job) && job.draft.video.id === video.id);
}

/** Deletes the file of video unless the draft or a job still needs it. */
export async function releaseVideo(video: LocalVideo): Promise<void> {
  if (getDraft()?.video.id === video.id || findVisibleJob(video)) return;
  await getServices().localMediaStore.deleteVideo(video.id);
}
