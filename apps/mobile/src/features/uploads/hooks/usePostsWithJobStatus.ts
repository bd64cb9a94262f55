import type { Post } from '@riffcue/contracts';
import { useMemo } from 'react';

import { useUploadStore } from '../store/upload-store';

/**
 * Marks each post whose job has failed as `failed`, and omits each post whose job is discarded.
 * The server reports both as `uploading` when the failure or the discard has not reached it.
 */
export function usePostsWithJobStatus(posts: readonly Post[]): Post[] {
  const jobById = useUploadStore((state) => state.jobById);
  return useMemo(() => {
    const jobs = Object.values(jobById);
    return posts.flatMap((post): Post[] => {
      const jobStatus = jobs.find((job) => job.post?.id === post.id)?.state.status;
      if (jobStatus === 'discarded') return [];
      const hasFailed = jobStatus === 'failed' && post.status === 'uploading';
      return [hasFailed ? { ...post, status: 'failed' } : post];
    });
  }, [jobById, posts]);
}
