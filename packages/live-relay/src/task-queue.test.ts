import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { TaskQueue } from './task-queue';

it('runs one task per turn in order, and at once beyond a backlog of 64', async () => {
  const queue = new TaskQueue();
  const indices = Array.from({ length: 66 }, (_, index) => index);
  const completedIndices: number[] = [];
  for (const index of indices) queue.enqueue(() => completedIndices.push(index));

  expect(completedIndices).toEqual([0, 1]);
  await waitForNextTurn();
  expect(completedIndices).toEqual([0, 1, 2]);
  await expect.poll(() => completedIndices).toEqual(indices);
});
