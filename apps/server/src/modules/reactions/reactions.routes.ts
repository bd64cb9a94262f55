import { likePost, listSavedPosts, savePost, unlikePost, unsavePost } from './reactions.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createReactionRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('likePost', ({ userId, params }) => likePost(context, userId, params.id)),
    defineRoute('unlikePost', ({ userId, params }) => unlikePost(context, userId, params.id)),
    defineRoute('savePost', ({ userId, params }) => savePost(context, userId, params.id)),
    defineRoute('unsavePost', ({ userId, params }) => unsavePost(context, userId, params.id)),
    defineRoute('listSavedPosts', ({ userId, query }) =>
      listSavedPosts(context, userId, query.cursor),
    ),
  ];
}
