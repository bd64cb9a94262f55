import type { EndpointGroup } from './endpoint';
import { idParamsSchema, pageQuerySchema, searchTextSchema } from './primitives';
import { userPageSchema } from './users';

const followState = {
  path: '/users/:id/follow',
  access: 'profile',
  params: idParamsSchema,
} as const;
const followList = {
  method: 'GET',
  access: 'account',
  params: idParamsSchema,
  query: pageQuerySchema.extend({ q: searchTextSchema.optional() }),
  response: userPageSchema,
} as const;

export const followEndpoints = {
  followUser: { ...followState, method: 'PUT' },
  unfollowUser: { ...followState, method: 'DELETE' },
  removeFollower: {
    method: 'DELETE',
    path: '/me/followers/:id',
    access: 'profile',
    params: idParamsSchema,
  },
  listFollowers: { ...followList, path: '/users/:id/followers' },
  listFollowing: { ...followList, path: '/users/:id/following' },
  listSuggestedUsers: {
    method: 'GET',
    path: '/me/suggested-users',
    access: 'profile',
    response: userPageSchema,
  },
} as const satisfies EndpointGroup;
