import { parseTab } from '@riffcue/music';
import { expect, it } from 'vitest';

import { applyTabTap } from './tab-taps';

const TAB = parseTab(
  'G|-0-1-2-|-3-4-5-|\nD|-------|-------|\nA|-------|-------|\nE|-------|-------|',
);

it.each([
  { eventIndex: null, expected: [0, 2, null] },
  { eventIndex: 3, expected: [0, 3, 5] },
  { eventIndex: 0, expected: [0, 2, 0, 2] },
])(
  'drops the estimated bar end when a tap of $eventIndex comes before it',
  ({ eventIndex, expected }) => {
    const { syncPoints } = [
      { atMs: 0, eventIndex: 0 },
      { atMs: 700, eventIndex },
    ].reduce((state, point) => applyTabTap(TAB, state, { ...point, unit: 'bar' }, 10_000), {
      syncPoints: [],
      nextEventIndex: 0,
      previousTap: null,
    });
    expect(syncPoints.map((point) => point.eventIndex)).toEqual(expected);
  },
);
