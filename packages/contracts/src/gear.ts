import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { gearTypeSchema } from './enums';
import { MAX_GEAR_ITEM_COUNT, MAX_GEAR_NAME_LENGTH } from './limits';
import { createPageSchema, idSchema, searchTextSchema } from './primitives';
import { createSingleLineSchema } from './text';

export const gearItemSchema = z.object({
  id: idSchema,
  type: gearTypeSchema,
  name: createSingleLineSchema(MAX_GEAR_NAME_LENGTH).min(1, 'Name this piece of gear'),
});
export type GearItem = z.infer<typeof gearItemSchema>;

/** An item with an id updates that item; one without is added. */
export const gearItemInputSchema = gearItemSchema.partial({ id: true });
export type GearItemInput = z.infer<typeof gearItemInputSchema>;

/** The complete list in display order. Items left out are removed from the profile. */
export const gearListSchema = z
  .array(gearItemInputSchema)
  .max(MAX_GEAR_ITEM_COUNT, `Max ${MAX_GEAR_ITEM_COUNT} pieces of gear`)
  .refine((items) => {
    const ids = items.flatMap((item) => item.id ?? []);
    return new Set(ids).size === ids.length;
  }, 'A piece of gear is listed twice');

export const gearEndpoints = {
  suggestGearNames: {
    method: 'GET',
    path: '/gear/suggestions',
    access: 'account',
    query: z.object({ q: searchTextSchema, type: gearTypeSchema.optional() }),
    response: createPageSchema(gearItemSchema.omit({ id: true })),
  },
} as const satisfies EndpointGroup;
