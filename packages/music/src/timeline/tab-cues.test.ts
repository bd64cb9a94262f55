import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findActiveMarkIndex, findTabCursor } from './lookup';
import { remapSyncPoints } from './remap-sync-points';
import { findEventTime, listBarStartTimes, listTabCues } from './tab-cues';
import { parseTab } from '../tab/parse-tab';

function parseRow(row) {
  const emptyRow = row.replace(/\d/g, '-');
  return parseTab([row, emptyRow, emptyRow, emptyRow].join('\n'));
}

const TAB = parseRow('|1-2---3-|4---5---|');
const SYNC_POINTS = [
  { atMs: 1000, eventIndex: 0 },
  { atMs: 2200, eventIndex: 4 },
  { atMs: 3000, eventIndex: null },
  { atMs: 5000, eventIndex: 0 },
  { atMs: 5400, eventIndex: 3 },
];

it('findActiveMarkIndex agrees with a linear search', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(50)), fc.nat(50), (times, positionMs) => {
      const marks = times.toSorted((left, right) => left - right).map((atMs) => ({ atMs }));
      expect(findActiveMarkIndex(marks, positionMs)).toBe(
        marks.findLastIndex(({ atMs }) => atMs <= positionMs),
      );
    }),
    { seed: 1 },
  );
});

describe('findTabCursor', () => {
  it.each([
    ['before the first point', 999, -1, 0],
    ['on a point', 1000, 0, 0],
    ['between events, by column', 1400, 1, 4],
    ['in the next bar', 1800, 3, 8],
    ['before a pause', 2900, 4, 12],
    ['during a pause, at the next event', 4000, -1, 0],
    ['after a jump back', 5100, 1, 2],
    ['after the last point', 9000, 3, 8],
  ])('is right %s', (_, positionMs, eventIndex, column) => {
    expect(findTabCursor(listTabCues(TAB, SYNC_POINTS), positionMs)).toEqual({
      eventIndex,
      column,
    });
  });

  it('has no event without sync points', () => {
    expect(findTabCursor([], 1000)).toEqual({ eventIndex: -1, column: 0 });
  });
});

it('findEventTime returns the pass nearest to nearMs', () => {
  const cues = listTabCues(TAB, SYNC_POINTS);
  expect([findEventTime(cues, 1, 0), findEventTime(cues, 1, 4000)]).toEqual([1200, 5100]);
  expect(findEventTime([], 1, 0)).toBeNull();
});

it('listBarStartTimes includes interpolated and repeated bars', () => {
  expect(listBarStartTimes(TAB, SYNC_POINTS)).toEqual([1000, 1800, 5000, 5400]);
});

it.each([
  ['respacing', '|-1--2--3-|-4--5-|', [0, 4, null, 0, 3]],
  ['an inserted bar', '|7-7-|1-2---3-|4---5---|', [2, 6, null, 2, 5]],
  ['a note inserted at the start of a bar', '|9-1-2-3-|4---5---|', [1, 5, null, 1, 4]],
  ['a corrected fret', '|1-2---3-|9---5---|', [0, 4, null, 0, 3]],
  ['a deleted note', '|1-----3-|4---5---|', [0, 3, null, 0, 2]],
  ['a deleted bar', '|1-2---3-|', [0, null, 0]],
  ['deleting every note', '|--------|', []],
])('remapSyncPoints follows %s', (_, row, expected) => {
  expect(remapSyncPoints(TAB, parseRow(row), SYNC_POINTS).map((point) => point.eventIndex)).toEqual(
    expected,
  );
});
