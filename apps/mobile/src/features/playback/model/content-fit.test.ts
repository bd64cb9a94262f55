import { expect, it } from 'vitest';

import { chooseContentFit } from './content-fit';

it.each([
  [720, 1280, 390, 844, 'cover'],
  [720, 1280, 320, 568, 'cover'],
  [720, 1280, 390, 320, 'contain'],
  [720, 960, 390, 844, 'contain'],
  [720, 720, 390, 400, 'contain'],
  [1280, 720, 390, 844, 'contain'],
  [0, 0, 390, 844, 'contain'],
])('fits %d×%d into %d×%d with %s', (width, height, containerWidth, containerHeight, expected) => {
  const container = { width: containerWidth, height: containerHeight };
  expect(chooseContentFit({ width, height }, container)).toBe(expected);
});
