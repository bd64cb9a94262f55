import { selectVisiblePosts } from './post-loader.queries';
import type { PostState } from './post-state.queries';
import { replaceChordMarks, updatePostDetails } from './posts.queries';
import type { Queryable } from '../../infra/database/database';

/** Covers the rounding of a video's end to a whole frame, and a player's overstated duration. */
const MAX_END_ROUNDING_MS = 100;

/** Drops the items past durationMs, except that one which only rounding put there moves to the end. */
function fitToDuration<Item extends { atMs: number }>(items: Item[], durationMs: number): Item[] {
  const earlierItems = items.filter(({ atMs }) => atMs < durationMs);
  const nextItem = items[earlierItems.length];
  return nextItem && nextItem.atMs - durationMs <= MAX_END_ROUNDING_MS
    ? [...earlierItems, { ...nextItem, atMs: durationMs }]
    : earlierItems;
}

/** Fits a locked post's chord marks and sync points to durationMs, which every edit requires. */
export async function shortenTimeline(
  transaction: Queryable,
  { id, authorId }: PostState,
  durationMs: number,
): Promise<void> {
  const [post] = await selectVisiblePosts(transaction, authorId, [id]);
  if (!post || post.durationMs <= durationMs) return;
  await replaceChordMarks(transaction, id, fitToDuration(post.chordMarks, durationMs));
  await updatePostDetails(transaction, {
    ...post,
    tabSyncPoints: fitToDuration(post.tabSyncPoints, durationMs),
  });
}
