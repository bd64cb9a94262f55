import type { CreateAnalysisInput, TrimRange } from '@riffcue/contracts';

import { ApiError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { downloadPostVideo, loadPost } from '../posts';
import { downloadUpload, loadCompleteUpload } from '../uploads';

interface SourceFile extends TrimRange {
  /** Copies the file into directory and resolves to its path. */
  downloadFile(directory: string): Promise<string>;
}

/** Throws an ApiError unless source is a complete upload or a published post of ownerId. */
export async function resolveSourceFile(
  context: ServerContext,
  ownerId: string,
  source: CreateAnalysisInput['source'],
): Promise<SourceFile> {
  if ('uploadId' in source) {
    const { uploadId, ...trimRange } = source;
    const upload = await loadCompleteUpload(context, ownerId, uploadId);
    return {
      ...trimRange,
      downloadFile: (directory) => downloadUpload(context, upload, directory),
    };
  }

  const post = await loadPost(context, ownerId, source.postId);
  if (post.authorId !== ownerId) {
    throw new ApiError('forbidden', `User ${ownerId} is not the author of post ${post.id}`);
  }
  if (post.status !== 'published') {
    throw new ApiError('invalid_state', `Post ${post.id} has status ${post.status}, not published`);
  }
  return {
    trimStartMs: 0,
    trimEndMs: post.durationMs,
    downloadFile: (directory) => downloadPostVideo(context, ownerId, post.id, directory),
  };
}
