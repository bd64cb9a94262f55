import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { categorySchema, instrumentSchema, skillLevelSchema } from './enums';
import { postPageSchema } from './posts';
import { idParamsSchema, pageQuerySchema, searchTextSchema } from './primitives';
import { tuningSchema } from './tuning';
import { userPageSchema } from './users';

const exploreFiltersSchema = z
  .object({
    q: searchTextSchema,
    instrument: instrumentSchema,
    category: categorySchema,
    difficulty: skillLevelSchema,
    tuning: tuningSchema,
    hasTab: z.union([z.boolean(), z.stringbool()]),
  })
  .partial();
export type ExploreFilters = z.infer<typeof exploreFiltersSchema>;

const postList = {
  method: 'GET',
  access: 'account',
  query: pageQuerySchema,
  response: postPageSchema,
} as const;

export const feedEndpoints = {
  listFollowingFeed: { ...postList, path: '/feed/following' },
  listDiscoverFeed: { ...postList, path: '/feed/discover' },
  listUserPosts: { ...postList, path: '/users/:id/posts', params: idParamsSchema },
  listGearPosts: { ...postList, path: '/gear/:id/posts', params: idParamsSchema },
  explorePosts: {
    ...postList,
    path: '/explore',
    query: exploreFiltersSchema.extend(pageQuerySchema.shape),
  },
  searchUsers: {
    method: 'GET',
    path: '/explore/users',
    access: 'account',
    query: pageQuerySchema.extend({ q: searchTextSchema }),
    response: userPageSchema,
  },
} as const satisfies EndpointGroup;
