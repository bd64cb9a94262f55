import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { instrumentSchema, skillLevelSchema } from './enums';
import { gearItemSchema, gearListSchema } from './gear';
import {
  MAX_AVATAR_SIZE_BYTES,
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
} from './limits';
import { createPageSchema, idParamsSchema, idSchema, timestampSchema } from './primitives';
import { createMultilineSchema, createSingleLineSchema } from './text';

export const HANDLE_TAKEN_MESSAGE = 'Handle taken';
const HANDLE_LENGTH_MESSAGE = `Use ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} characters`;

/** Accepts the leading `@`, capital letter and trailing space that phone keyboards add. */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_.]*$/, 'Use lowercase letters, digits, _ and .')
  .min(MIN_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE)
  .max(MAX_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE);

export const userSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  instruments: z.array(instrumentSchema),
  skillLevel: skillLevelSchema,
  /** The requesting user follows this user. */
  isFollowing: z.boolean(),
  /** This user follows the requesting user. */
  isFollower: z.boolean(),
  /** The id of this user's session in the `live` state. */
  liveSessionId: idSchema.nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;
export const userPageSchema = createPageSchema(userSummarySchema);

const userSchema = userSummarySchema.extend({
  bio: z.string(),
  gear: z.array(gearItemSchema),
  followerCount: z.int(),
  followingCount: z.int(),
  postCount: z.int(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const accountShape = { id: idSchema, email: z.string(), hasPassword: z.boolean() };
const ownProfileSchema = userSchema.extend({ ...accountShape, hasProfile: z.literal(true) });
export type OwnProfile = z.infer<typeof ownProfileSchema>;

/** The signed-in user. Profile fields exist once profile setup is saved. */
export const currentUserSchema = z.discriminatedUnion('hasProfile', [
  z.object({ ...accountShape, hasProfile: z.literal(false) }),
  ownProfileSchema,
]);
export type CurrentUser = z.infer<typeof currentUserSchema>;

/** An omitted `bio` or `gear` keeps its stored value. */
export const profileInputSchema = z.object({
  handle: handleSchema,
  displayName: createSingleLineSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name'),
  instruments: z
    .array(instrumentSchema)
    .overwrite((instruments) => [...new Set(instruments)])
    .min(1, 'Pick at least one instrument'),
  skillLevel: skillLevelSchema,
  bio: createMultilineSchema(MAX_BIO_LENGTH).optional(),
  gear: gearListSchema.optional(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

const ownProfileResponseSchema = z.object({ user: ownProfileSchema });

export const userEndpoints = {
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    access: 'account',
    response: z.object({ user: currentUserSchema }),
  },
  updateProfile: {
    method: 'PUT',
    path: '/me/profile',
    access: 'account',
    body: profileInputSchema,
    response: ownProfileResponseSchema,
  },
  updateAvatar: {
    method: 'PUT',
    path: '/me/avatar',
    access: 'profile',
    body: z.object({
      imageBase64: z.base64().max(Math.ceil(MAX_AVATAR_SIZE_BYTES / 3) * 4, 'Pick a smaller photo'),
    }),
    response: ownProfileResponseSchema,
  },
  deleteAvatar: {
    method: 'DELETE',
    path: '/me/avatar',
    access: 'profile',
    response: ownProfileResponseSchema,
  },
  checkHandle: {
    method: 'GET',
    path: '/handle-availability',
    access: 'account',
    query: z.object({ handle: handleSchema }),
    response: z.object({ isAvailable: z.boolean() }),
  },
  getUser: {
    method: 'GET',
    path: '/users/:id',
    access: 'account',
    params: idParamsSchema,
    response: z.object({ user: userSchema }),
  },
} as const satisfies EndpointGroup;
