import path from 'node:path';

import type { Page, Post, UserSummary } from '@riffcue/contracts';

import { createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { downloadObject } from '../../infra/storage';
import { joinUserSummaries } from '../users';
import { type PostRow, selectVisiblePosts } from './post-loader.queries';

function buildPost({ mediaUrlSigner }: ServerContext, row: PostRow, author: UserSummary): Post {
  const { videoKey, thumbnailKey, waveformPeaks, ...fields } = row;
  return {
    ...fields,
    author,
    gearIds: row.gearItems.map((item) => item.id),
    videoUrl: videoKey && mediaUrlSigner.signUrl(videoKey),
    thumbnailUrl: thumbnailKey && mediaUrlSigner.signUrl(thumbnailKey),
    waveformPeaks: Array.from(waveformPeaks ?? []),
  };
}

/** Loads posts in the order of postIds with two queries, without those the viewer may not see. */
async function loadPosts(
  context: ServerContext,
  viewerId: string,
  postIds: readonly string[],
): Promise<Post[]> {
  if (postIds.length === 0) return [];
  const rows = await selectVisiblePosts(context.database.read, viewerId, postIds);
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const sortedRows = postIds.flatMap((postId) => rowById.get(postId) ?? []);
  return joinUserSummaries(
    context,
    viewerId,
    sortedRows,
    (row) => row.authorId,
    (row, author) => buildPost(context, row, author),
  );
}

export async function loadPostPage(
  context: ServerContext,
  viewerId: string,
  idPage: Page<string>,
): Promise<Page<Post>> {
  return { ...idPage, items: await loadPosts(context, viewerId, idPage.items) };
}

export async function loadPost(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const [post] = await loadPosts(context, viewerId, [postId]);
  if (!post) throw createNotFoundError('Post', postId);
  return post;
}

/** Copies a published post's video into directory. Resolves to the file's path. */
export async function downloadPostVideo(
  { database, storage }: ServerContext,
  viewerId: string,
  postId: string,
  directory: string,
): Promise<string> {
  const [row] = await selectVisiblePosts(database.read, viewerId, [postId]);
  if (!row?.videoKey) throw createNotFoundError('Post', postId);
  const filePath = path.join(directory, path.basename(row.videoKey));
  await downloadObject(storage, row.videoKey, filePath);
  return filePath;
}
