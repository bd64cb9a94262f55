import { insertTestPost } from '../../support/insert-test-post';
import { publishTestPost } from '../../support/test-posts';
import type { TestServer } from '../../support/test-server';
import { createTestUser, createTestUsers } from '../../support/test-users';

export type Actors = Awaited<ReturnType<typeof createActors>>;

export const OWNER_SEARCH_TEXT = 'owner';

/** Returns an owner with content, a non-owner, a user whom the owner blocked, and a follower. */
async function createActors(server: TestServer) {
  const owner = await createTestUser(server, {
    displayName: OWNER_SEARCH_TEXT,
    gear: [{ type: 'amp', name: 'Owner amp' }],
  });
  const [nonOwner, blockedUser, follower] = await createTestUsers(server, 3);
  const post = await publishTestPost(owner, { gearIds: [owner.gear[0].id] }, Buffer.alloc(10));
  const unpublishedPost = await insertTestPost(server, owner, { status: 'uploading' });
  await follower.api.followUser({ params: { id: owner.id } });
  await blockedUser.api.followUser({ params: { id: owner.id } });
  await blockedUser.api.savePost({ params: post });
  await owner.api.followUser({ params: { id: blockedUser.id } });
  await owner.api.blockUser({ params: { id: blockedUser.id } });
  return { server, owner, nonOwner, blockedUser, follower, post, unpublishedPost };
}

/** Returns a getter that shares one set of actors among the rows that leave them unchanged. */
export function createActorCache(server: TestServer) {
  let sharedActors: Promise<Actors> | undefined;
  return ({ changesActors }: { changesActors?: boolean }) =>
    changesActors ? createActors(server) : (sharedActors ??= createActors(server));
}
