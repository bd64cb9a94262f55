import { randomUUID } from 'node:crypto';

import type { GearItem, GearItemInput } from '@riffcue/contracts';

import { selectMatchingGear, upsertProfileGear } from './gear.queries';
import { createValidationError } from '../../infra/api-error';
import type { Queryable } from '../../infra/database/database';

/**
 * Gives each input an id. An input without one reuses a stored item of the same type and name, so
 * a retried request adds no duplicate and an item that is added again keeps its posts.
 */
function assignGearIds(
  inputs: readonly GearItemInput[],
  storedItems: readonly GearItem[],
): GearItem[] {
  const assignedIds = new Set(inputs.map((input) => input.id));
  return inputs.map(({ id, type, name }) => {
    if (id) return { id, type, name };
    const reusedItem = storedItems.find(
      (item) => item.type === type && item.name === name && !assignedIds.has(item.id),
    );
    const item = reusedItem ?? { id: randomUUID(), type, name };
    assignedIds.add(item.id);
    return item;
  });
}

export async function replaceProfileGear(
  transaction: Queryable,
  userId: string,
  inputs: readonly GearItemInput[],
): Promise<void> {
  const storedItems = await selectMatchingGear(transaction, userId, inputs);
  const storedIds = new Set(storedItems.map((item) => item.id));
  if (inputs.some((input) => input.id && !storedIds.has(input.id))) {
    throw createValidationError({ gear: 'Some of this gear isn’t yours' });
  }
  await upsertProfileGear(transaction, userId, assignGearIds(inputs, storedItems));
}
