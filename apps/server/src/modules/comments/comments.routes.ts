import { createComment, listComments, removeComment } from './comments.service';
import type { ServerContext } from '../../infra/context';
import { defineRoute, type Route } from '../../infra/http/route';

export function createCommentRoutes(context: ServerContext): Route[] {
  return [
    defineRoute('listComments', ({ userId, params, query }) =>
      listComments(context, userId, params.id, query.cursor),
    ),
    defineRoute('createComment', async ({ userId, params, body, idempotencyKey }) => {
      const input = { postId: params.id, authorId: userId, text: body.text, idempotencyKey };
      return { comment: await createComment(context, input) };
    }),
    defineRoute('deleteComment', ({ userId, params }) => removeComment(context, userId, params.id)),
  ];
}
