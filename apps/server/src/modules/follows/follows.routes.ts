import { deleteFollow } from './follows.queries';
import { followUser, listFollows, listSuggestedUsers } from './follows.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createFollowRoutes(context: ServerContext): Route[] {
  const { write } = context.database;
  return [
    defineRoute('followUser', ({ userId, params }) => followUser(context, userId, params.id)),
    defineRoute('unfollowUser', ({ userId, params }) => deleteFollow(write, userId, params.id)),
    defineRoute('removeFollower', ({ userId, params }) => deleteFollow(write, params.id, userId)),
    defineRoute('listFollowers', ({ userId, params, query: { q = '', cursor } }) =>
      listFollows(
        context,
        userId,
        { listType: 'followers', ownerId: params.id, searchText: q },
        cursor,
      ),
    ),
    defineRoute('listFollowing', ({ userId, params, query: { q = '', cursor } }) =>
      listFollows(
        context,
        userId,
        { listType: 'following', ownerId: params.id, searchText: q },
        cursor,
      ),
    ),
    defineRoute('listSuggestedUsers', ({ userId }) => listSuggestedUsers(context, userId)),
  ];
}
