import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { MAX_COMMENT_LENGTH } from './limits';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';
import { createMultilineSchema } from './text';
import { userSummarySchema } from './users';

const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  /** Empty when `deleted` is true. */
  text: z.string(),
  /** True when the post's owner has hidden the text. A comment deleted by its author is removed. */
  deleted: z.boolean(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentInputSchema = z.object({
  text: createMultilineSchema(MAX_COMMENT_LENGTH).min(1, 'Write a comment first'),
});

const commentCollection = { path: '/posts/:id/comments', params: idParamsSchema } as const;

export const commentEndpoints = {
  listComments: {
    ...commentCollection,
    method: 'GET',
    access: 'account',
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  /** Accepts IDEMPOTENCY_KEY_HEADER. */
  createComment: {
    ...commentCollection,
    method: 'POST',
    access: 'profile',
    body: commentInputSchema,
    response: z.object({ comment: commentSchema }),
    status: 201,
  },
  /** Removes the comment for its author, and hides its text for the post's owner. */
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    access: 'profile',
    params: idParamsSchema,
  },
} as const satisfies EndpointGroup;
