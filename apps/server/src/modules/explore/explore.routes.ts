import { explorePosts, searchUsers } from './explore.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createExploreRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('explorePosts', ({ userId, query: { cursor, ...filters } }) =>
      explorePosts(context, userId, filters, cursor),
    ),
    defineRoute('searchUsers', ({ userId, query }) =>
      searchUsers(context, userId, query.q, query.cursor),
    ),
  ];
}
