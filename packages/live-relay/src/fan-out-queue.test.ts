import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { expect, it, onTestFinished, vi } from 'vitest';

import { FanOutQueue } from './fan-out-queue';

it('runs one task per turn, reports overload, and drops tasks older than 1 s', async () => {
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const queue = new FanOutQueue();
  const completedIndices: number[] = [];
  for (const index of [0, 1, 2]) {
    clock.mockReturnValue(index * 50);
    queue.enqueue(() => completedIndices.push(index));
  }
  expect(queue.getOverloadMs()).toBe(0);
  await waitForNextTurn();
  expect(completedIndices).toEqual([0]);

  clock.mockReturnValue(1051);
  expect(queue.getOverloadMs()).toBe(901);
  await waitForNextTurn();
  expect(completedIndices).toEqual([0, 2]);
});
