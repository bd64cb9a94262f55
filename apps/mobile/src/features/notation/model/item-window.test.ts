import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createWindowPredicate, findFloorIndex } from './item-window';

it('mounts one item behind the viewport, and those that it reaches within its first item', () => {
  const offsetsPx = Array.from({ length: 20 }, (_, index) => index * 110);
  const isInWindow = createWindowPredicate(offsetsPx, 5, 140);
  expect([...offsetsPx.keys()].filter(isInWindow)).toEqual([4, 5, 6, 7]);
});

it('mounts every item that intersects the viewport, at any offset', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 1, maxLength: 40 }),
      fc.nat(3000),
      fc.integer({ min: 1, max: 900 }),
      (sizesPx, scrollOffsetPx, viewportSizePx) => {
        const offsetsPx = sizesPx.map((_, index) =>
          sizesPx.slice(0, index).reduce((sum, sizePx) => sum + sizePx, 0),
        );
        const firstIndex = findFloorIndex(offsetsPx, scrollOffsetPx);
        const visibleIndexes = [...sizesPx.keys()].filter(
          (index) =>
            offsetsPx[index] + sizesPx[index] > scrollOffsetPx &&
            offsetsPx[index] < scrollOffsetPx + viewportSizePx,
        );
        const isInWindow = createWindowPredicate(offsetsPx, firstIndex, viewportSizePx);
        expect(visibleIndexes.filter(isInWindow)).toEqual(visibleIndexes);
      },
    ),
    { seed: 1 },
  );
});
