import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { MAX_REPORT_DETAILS_LENGTH } from './limits';
import { idParamsSchema, idSchema, pageQuerySchema } from './primitives';
import { createMultilineSchema } from './text';
import { userPageSchema } from './users';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'sexual',
  'violence',
  'copyright',
  'other',
] as const;

export const reportInputSchema = z.object({
  targetType: z.enum(['post', 'comment', 'user', 'live_session']),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  details: createMultilineSchema(MAX_REPORT_DETAILS_LENGTH).optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

const blockState = { path: '/users/:id/block', access: 'profile', params: idParamsSchema } as const;

export const safetyEndpoints = {
  blockUser: { ...blockState, method: 'PUT' },
  unblockUser: { ...blockState, method: 'DELETE' },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocked-users',
    access: 'account',
    query: pageQuerySchema,
    response: userPageSchema,
  },
  createReport: { method: 'POST', path: '/reports', access: 'profile', body: reportInputSchema },
} as const satisfies EndpointGroup;
