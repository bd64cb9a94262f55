import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { categorySchema, instrumentSchema, skillLevelSchema } from './enums';
import { gearItemSchema } from './gear';
import { MAX_CAPO_FRET, MAX_CAPTION_LENGTH, MAX_GEAR_ITEM_COUNT } from './limits';
import { createPageSchema, idParamsSchema, idSchema, timestampSchema } from './primitives';
import { createMultilineSchema } from './text';
import {
  chordMarkListSchema,
  chordMarkSchema,
  findTimelineErrors,
  tabSyncPointListSchema,
  tabSyncPointSchema,
  tabTextSchema,
} from './timeline';
import { getDurationError, trimRangeSchema } from './trim';
import { getTuningError, tuningSchema } from './tuning';
import { fileSizeSchema } from './uploads';
import { userSummarySchema } from './users';

const postStatusSchema = z.enum(['uploading', 'processing', 'published', 'failed']);
export type PostStatus = z.infer<typeof postStatusSchema>;

/**
 * `processing_failed` is retried through `retryPost` and `upload_expired` by uploading the file
 * again. Every other code needs a different file or trim range.
 */
const postFailureCodeSchema = z.enum([
  'not_a_video',
  'no_video_track',
  'unsupported_codec',
  'truncated',
  'too_short',
  'too_many_pixels',
  'too_many_streams',
  'upload_expired',
  'processing_failed',
]);
export type PostFailureCode = z.infer<typeof postFailureCodeSchema>;

const capoFretSchema = z.int().min(0).max(MAX_CAPO_FRET);

/** The media fields are null, and waveformPeaks is empty, until status is `published`. */
export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  status: postStatusSchema,
  failureCode: postFailureCodeSchema.nullable(),
  caption: z.string(),
  category: categorySchema,
  instrument: instrumentSchema,
  tuning: z.string(),
  capoFret: capoFretSchema,
  difficulty: skillLevelSchema,
  chordMarks: z.array(chordMarkSchema),
  tabText: z.string().nullable(),
  tabSyncPoints: z.array(tabSyncPointSchema),
  gearIds: z.array(idSchema),
  gearItems: z.array(gearItemSchema),
  durationMs: z.int(),
  videoUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** A base64 ThumbHash of the thumbnail. */
  thumbhash: z.string().nullable(),
  widthPx: z.int().nullable(),
  heightPx: z.int().nullable(),
  /** Amplitudes from 0 to 255, evenly spaced over durationMs. */
  waveformPeaks: z.array(z.int()),
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;
export const postPageSchema = createPageSchema(postSchema);

/** The fields of the Details form, which stay editable after publishing. */
export const postDetailsSchema = z.object({
  caption: createMultilineSchema(MAX_CAPTION_LENGTH),
  category: categorySchema,
  instrument: instrumentSchema,
  tuning: tuningSchema,
  capoFret: capoFretSchema,
  difficulty: skillLevelSchema,
  tabText: tabTextSchema.nullable(),
  gearIds: z
    .array(idSchema)
    .max(MAX_GEAR_ITEM_COUNT)
    .overwrite((ids) => [...new Set(ids)]),
});
export type PostDetails = z.infer<typeof postDetailsSchema>;

const postContentSchema = postDetailsSchema.extend({
  chordMarks: chordMarkListSchema,
  tabSyncPoints: tabSyncPointListSchema,
});

export const createPostSchema = postContentSchema
  .partial({
    capoFret: true,
    difficulty: true,
    tabText: true,
    gearIds: true,
    chordMarks: true,
    tabSyncPoints: true,
  })
  .extend({
    ...trimRangeSchema.shape,
    fileSizeBytes: fileSizeSchema,
    uploadId: idSchema.optional(),
  })
  .superRefine((post, context) => {
    if (context.issues.length > 0) return;
    const { chordMarks = [], tabText = null, tabSyncPoints = [] } = post;
    const durationMs = post.trimEndMs - post.trimStartMs;
    const messageByField = {
      trimEndMs: getDurationError(durationMs),
      tuning: getTuningError(post.instrument, post.tuning),
      ...findTimelineErrors({ chordMarks, tabText, tabSyncPoints }, durationMs),
    };
    for (const [field, message] of Object.entries(messageByField)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
export type CreatePostInput = z.infer<typeof createPostSchema>;

/** The server merges these fields into the post and validates the result as it does on creation. */
const updatePostSchema = postContentSchema.partial();
export type UpdatePostInput = z.infer<typeof updatePostSchema>;

const postResponseSchema = z.object({ post: postSchema });
const postResource = { path: '/posts/:id', access: 'account', params: idParamsSchema } as const;

export const postEndpoints = {
  /** Accepts IDEMPOTENCY_KEY_HEADER. */
  createPost: {
    method: 'POST',
    path: '/posts',
    access: 'profile',
    body: createPostSchema,
    response: postResponseSchema.extend({ uploadUrl: z.string() }),
    status: 201,
  },
  getPost: { ...postResource, method: 'GET', response: postResponseSchema },
  updatePost: {
    ...postResource,
    method: 'PATCH',
    body: updatePostSchema,
    response: postResponseSchema,
  },
  /** Responds with the post as it was before deletion. */
  deletePost: { ...postResource, method: 'DELETE', response: postResponseSchema },
  retryPost: {
    ...postResource,
    method: 'POST',
    path: '/posts/:id/retry',
    response: postResponseSchema,
  },
} as const satisfies EndpointGroup;
