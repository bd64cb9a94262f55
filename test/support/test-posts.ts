import type { CreatePostInput, PostStatus } from '@riffcue/contracts';

import { generateTestVideo } from './test-video';
import { waitUntil } from './wait-until';
import type { ApiClient } from '../../dev/api-client';
import { uploadFile } from '../../dev/upload-client';

interface Author {
  api: ApiClient;
  token: string;
}

type PostOverrides = Partial<CreatePostInput>;
type VideoFile = Buffer<ArrayBuffer>;

const PROCESSING_TIMEOUT_MS = 15 * 60 * 1000;
const videoByDurationMs: Record<number, Promise<VideoFile>> = {};

/** Returns a valid body for createPost. */
export function buildPostInput(overrides: PostOverrides = {}): CreatePostInput {
  return {
    caption: 'Test riff',
    category: 'riff',
    instrument: 'guitar',
    tuning: 'Standard',
    fileSizeBytes: 1000,
    trimStartMs: 0,
    trimEndMs: 4000,
    ...overrides,
  };
}

/** Returns the post once it has status. Throws at once when it ends in another status. */
export function waitForPostStatus(author: Author, postId: string, status: PostStatus) {
  return waitUntil(
    `post ${postId} is ${status}`,
    async () => {
      const { post } = await author.api.getPost({ params: { id: postId } });
      if (post.status === status) return post;
      if (post.status === 'uploading' || post.status === 'processing') return undefined;
      throw new Error(`Post ${postId} is ${post.status} (${post.failureCode}), expected ${status}`);
    },
    PROCESSING_TIMEOUT_MS,
  );
}

/** Creates a post and uploads video, by default a generated one that lasts until trimEndMs. */
export async function uploadTestPost(
  author: Author,
  overrides: PostOverrides = {},
  video?: VideoFile,
) {
  const input = buildPostInput(overrides);
  const durationMs = input.trimEndMs;
  const content =
    video ?? (await (videoByDurationMs[durationMs] ??= generateTestVideo({ durationMs })));
  const created = await author.api.createPost({
    body: { ...input, fileSizeBytes: content.length },
  });
  await uploadFile(created.uploadUrl, author.token, content);
  return created;
}

/** Runs uploadTestPost and returns the published post. */
export async function publishTestPost(
  author: Author,
  overrides?: PostOverrides,
  video?: VideoFile,
) {
  const { post } = await uploadTestPost(author, overrides, video);
  return waitForPostStatus(author, post.id, 'published');
}

/** Completes an upload that belongs to no post. */
export async function uploadTestFile(author: Author, content: VideoFile) {
  const upload = await author.api.createUpload({ body: { fileSizeBytes: content.length } });
  await uploadFile(upload.uploadUrl, author.token, content);
  return upload;
}
