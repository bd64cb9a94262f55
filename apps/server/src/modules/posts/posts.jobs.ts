import type { ServerContext } from '../../infra/context';
import { createJobHandler, type JobHandler } from '../../infra/jobs/job';
import { InvalidMediaError } from '../../infra/media-processor';
import { getPostPrefix } from '../../infra/storage';
import { withWorkDirectory } from '../media';
import { downloadUpload, loadCompleteUpload } from '../uploads';
import { failProcessing, publishPost, transcodePostJob } from './post-state';
import { type PostMedia, type PostState, selectPostState } from './post-state.queries';

const MAX_ATTEMPT_COUNT = 3;

/** The keys are fixed, so a repeated attempt overwrites the files of an interrupted one. */
async function transcodeAndStore(
  context: ServerContext,
  post: PostState,
  signal: AbortSignal,
): Promise<PostMedia> {
  const upload = await loadCompleteUpload(context, post.authorId, post.uploadId);
  const prefix = getPostPrefix(post.authorId, post.id);
  const keys = { videoKey: `${prefix}/video.mp4`, thumbnailKey: `${prefix}/thumbnail.jpg` };

  return withWorkDirectory(async (workDirectory) => {
    const { videoPath, thumbnailPath, ...properties } = await context.mediaProcessor.transcodeVideo(
      {
        filePath: await downloadUpload(context, upload, workDirectory),
        trimStartMs: post.trimStartMs,
        trimEndMs: post.trimEndMs,
        workDirectory,
        signal,
      },
    );
    await context.storage.writeObject(keys.thumbnailKey, { filePath: thumbnailPath });
    await context.storage.writeObject(keys.videoKey, { filePath: videoPath });
    return { ...properties, ...keys };
  });
}

export function createTranscodeHandler(context: ServerContext): JobHandler {
  const { database, storage } = context;
  return createJobHandler(transcodePostJob, {
    queue: 'heavy',
    async run({ postId, authorId }, { signal, logger }) {
      const post = await selectPostState(database.read, postId);
      try {
        if (post?.status !== 'processing') return;
        await publishPost(context, postId, await transcodeAndStore(context, post, signal));
      } catch (error) {
        if (!(error instanceof InvalidMediaError)) throw error;
        logger.info({ postId, error }, 'Uploaded file rejected');
        await failProcessing(context, postId, error.failureCode);
      } finally {
        // The deletion job of a post deleted meanwhile may have run before the files were stored.
        const isDeleted = !(await selectPostState(database.read, postId));
        if (isDeleted) await storage.deletePrefix(getPostPrefix(authorId, postId));
      }
    },
    retryLimit: {
      maxAttemptCount: MAX_ATTEMPT_COUNT,
      onExhausted: ({ postId }) => failProcessing(context, postId, 'processing_failed'),
    },
  });
}
