import type { EndpointGroup } from './endpoint';
import { postPageSchema } from './posts';
import { idParamsSchema, pageQuerySchema } from './primitives';

const likeState = { path: '/posts/:id/like', access: 'profile', params: idParamsSchema } as const;
const saveState = { path: '/posts/:id/save', access: 'profile', params: idParamsSchema } as const;

export const reactionEndpoints = {
  likePost: { ...likeState, method: 'PUT' },
  unlikePost: { ...likeState, method: 'DELETE' },
  savePost: { ...saveState, method: 'PUT' },
  unsavePost: { ...saveState, method: 'DELETE' },
  listSavedPosts: {
    method: 'GET',
    path: '/me/saved-posts',
    access: 'account',
    query: pageQuerySchema,
    response: postPageSchema,
  },
} as const satisfies EndpointGroup;
