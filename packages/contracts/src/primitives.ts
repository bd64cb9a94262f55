import { z } from 'zod';

import { MAX_SEARCH_QUERY_LENGTH } from './limits';
import { createSingleLineSchema } from './text';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const searchTextSchema = createSingleLineSchema(MAX_SEARCH_QUERY_LENGTH);

export const pageQuerySchema = z.object({ cursor: z.base64url().max(512).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
