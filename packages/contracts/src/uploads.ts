import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from './limits';
import { idParamsSchema, idSchema } from './primitives';

export const fileSizeSchema = z
  .int()
  .min(1, 'This file is empty')
  .max(MAX_FILE_SIZE_BYTES, `Max ${MAX_FILE_SIZE_MB} MB`);

export const uploadEndpoints = {
  createUpload: {
    method: 'POST',
    path: '/uploads',
    access: 'profile',
    body: z.object({ fileSizeBytes: fileSizeSchema }),
    response: z.object({ uploadId: idSchema, uploadUrl: z.string() }),
    status: 201,
  },
  deleteUpload: {
    method: 'DELETE',
    path: '/uploads/:id',
    access: 'profile',
    params: idParamsSchema,
  },
} as const satisfies EndpointGroup;
