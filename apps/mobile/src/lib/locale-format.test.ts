import { expect, it, vi } from 'vitest';

import { formatQuantity, formatRelativeTime } from './locale-format';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

it('formatQuantity groups digits as the locale does', () => {
  expect([1, 2418].map((count) => formatQuantity(count, 'post'))).toEqual([
    '1 post',
    '2.418 posts',
  ]);
});

it.each([
  ['2027-03-01T12:00:30Z', /^now$/],
  ['2027-03-01T11:56:00.123456Z', /^3m$/],
  ['2027-03-01T11:00:00+02:00', /^3h$/],
  ['2027-02-27T12:00:00Z', /^2d$/],
  ['2027-02-01T12:00:00Z', /^4w$/],
  ['2026-05-15T12:00:00Z', /Mai 2026$/],
])('formatRelativeTime(%s) matches %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, Date.parse('2027-03-01T12:00:00Z'))).toMatch(expected);
});
