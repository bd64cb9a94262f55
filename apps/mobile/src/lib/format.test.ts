import { expect, it } from 'vitest';

import { formatClockTime, formatCompactCount, getInitials } from './format';

it.each([
  [0, '0'],
  [999, '999'],
  [1000, '1K'],
  [1299, '1.2K'],
  [12_900, '12K'],
  [999_999, '999K'],
  [2_300_000, '2.3M'],
])('formatCompactCount(%i) is %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  [-5, 0, '0:00'],
  [59_999, 0, '0:59'],
  [59_999, 1, '0:59.9'],
  [90_050.7, 2, '1:30.05'],
  [3_725_000, 0, '1:02:05'],
] as const)('formatClockTime(%d, %i) is %s', (timeMs, fractionDigitCount, expected) => {
  expect(formatClockTime(timeMs, fractionDigitCount)).toBe(expected);
});

it.each([
  ['Riff Cat Trio', 'RC'],
  ['keys.mode', 'KM'],
  ['🎸 élodie', 'É'],
  ['نور علي', 'ن\u200cع'],
  ['🎸', ''],
])('getInitials(%s) is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
