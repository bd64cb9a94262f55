import { listDiscoverFeed } from './discover.service';
import { listFollowingFeed, listGearPosts, listUserPosts } from './feed.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createFeedRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('listFollowingFeed', ({ userId, query }) =>
      listFollowingFeed(context, userId, query.cursor),
    ),
    defineRoute('listDiscoverFeed', ({ userId, query }) =>
      listDiscoverFeed(context, userId, query.cursor),
    ),
    defineRoute('listUserPosts', ({ userId, params, query }) =>
      listUserPosts(context, userId, params.id, query.cursor),
    ),
    defineRoute('listGearPosts', ({ userId, params, query }) =>
      listGearPosts(context, userId, params.id, query.cursor),
    ),
  ];
}
