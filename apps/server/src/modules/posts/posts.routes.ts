import { loadPost } from './post-loader';
import { createPost, deletePost, retryPost, updatePost } from './posts.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createPostRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('createPost', ({ userId, body, idempotencyKey }) =>
      createPost(context, userId, body, idempotencyKey),
    ),
    defineRoute('getPost', async ({ userId, params }) => ({
      post: await loadPost(context, userId, params.id),
    })),
    defineRoute('updatePost', async ({ userId, params, body }) => ({
      post: await updatePost(context, userId, params.id, body),
    })),
    defineRoute('deletePost', async ({ userId, params }) => ({
      post: await deletePost(context, userId, params.id),
    })),
    defineRoute('retryPost', async ({ userId, params }) => ({
      post: await retryPost(context, userId, params.id),
    })),
  ];
}
