import type { GearItem, Post, User, UserSummary } from '@riffcue/contracts';
import type { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api';

import { findObjectById, type JsonObject, mapObjects } from './json-tree';

/** A list holds summaries, and a profile the complete user. */
type CachedUser = UserSummary & Partial<User>;

function transformCache(
  queryClient: QueryClient,
  transform: (object: JsonObject) => JsonObject | undefined,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = mapObjects(query.state.data, transform);
    if (data === query.state.data) continue;
    // Unlike setQueryData, setState leaves a stale query stale.
    query.setState(
      data === undefined
        ? {
            data,
            status: 'error',
            error: new ApiError('not_found', `${query.queryHash} was removed`),
          }
        : { data },
    );
  }
}

function updateEntity<Entity>(
  queryClient: QueryClient,
  id: string,
  getChanges: (entity: Entity) => Partial<Entity>,
): void {
  transformCache(queryClient, (object) => {
    if (object.id !== id) return object;
    // Ids are UUIDs, so an object with this id is a copy of the entity.
    const changes = getChanges(object as Entity);
    const isChanged = Object.entries(changes).some(([key, value]) => object[key] !== value);
    return isChanged ? { ...object, ...changes } : object;
  });
}

/** Removes each object that is or refers to id. A query left empty fails with `not_found`. */
function removeEntity(queryClient: QueryClient, id: string): void {
  transformCache(queryClient, (object) =>
    Object.values(object).includes(id) ? undefined : object,
  );
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  const newestFirst = queryClient
    .getQueryCache()
    .getAll()
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map((query) => query.state.data);
  // Ids are UUIDs, so an object with this id is a copy of the post.
  return findObjectById(newestFirst, postId) as Post | undefined;
}

/** Merges the result of getChanges into every cached copy of the post. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  getChanges: (post: Post) => Partial<Post>,
): void {
  updateEntity(queryClient, postId, getChanges);
}

/** Merges the result of getChanges into every cached profile, row and author with userId. */
export function updateCachedUser(
  queryClient: QueryClient,
  userId: string,
  getChanges: (user: CachedUser) => Partial<User>,
): void {
  updateEntity<CachedUser>(queryClient, userId, getChanges);
}

/** Replaces the item in every cached post that lists it. */
export function updateCachedGear(queryClient: QueryClient, item: GearItem): void {
  updateEntity<GearItem>(queryClient, item.id, () => item);
}

/** Removes the post, its comments and its notifications from every cached query. */
export function removeCachedPost(queryClient: QueryClient, postId: string): void {
  const post = findCachedPost(queryClient, postId);
  removeEntity(queryClient, postId);
  if (post?.status === 'published') {
    updateCachedUser(queryClient, post.authorId, ({ postCount }) =>
      postCount ? { postCount: postCount - 1 } : {},
    );
  }
}

/** Removes the user and their posts, comments and notifications from every cached query. */
export function removeCachedUser(queryClient: QueryClient, userId: string): void {
  removeEntity(queryClient, userId);
}
