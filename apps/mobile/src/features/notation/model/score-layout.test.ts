import { parseTab } from '@riffcue/music';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NOTE_WIDTH_PX } from './column-widths';
import { createScoreRows, measureStringOverflow } from './score-layout';
import { createStaffShapes } from './staff-shapes';
import { createStripLayout } from './strip-layout';
import { wrapTextLines } from './text-wrap';

function parseBars(bars, lyrics = '') {
  const row = `|${bars.join('|')}|`;
  const emptyRow = row.replace(/[^|]/g, '-');
  return parseTab([`G${row}`, `D${emptyRow}`, `A${emptyRow}`, `E${emptyRow}`, lyrics].join('\n'));
}

describe('createScoreRows', () => {
  it('wraps at bar lines', () => {
    const rows = createScoreRows(parseBars(Array(5).fill('-1--2--3--4--')), 330);
    expect(rows.map((row) => row.label)).toEqual(['Bars 1 to 2', 'Bars 3 to 4', 'Bar 5']);
  });

  it.each([
    [Infinity, 17, 0],
    [130, 14, 0],
    [90, 11, 9],
  ])(
    'fits 8 strings into %d px with a gap of %d px, and %d px to scroll',
    (maxHeight, expectedGap, expectedOverflow) => {
      const tab = parseTab([...'eBGDAEBF'].map((label) => `${label}|--0--2--|`).join('\n'));
      const [row] = createScoreRows(tab, 330, maxHeight);
      expect(row.metrics.rowGap).toBe(expectedGap);
      expect(measureStringOverflow(row, maxHeight)).toBe(expectedOverflow);
    },
  );

  it('keeps each lyric on the line of its bar', () => {
    const rows = createScoreRows(
      parseBars(['-1--2--3--4--', '-1--2--3--4--'], '   one two       three four and more'),
      200,
    );
    const lyrics = rows.map(({ segment }) =>
      segment.annotations[0].words.map(({ text }) => text).join(' '),
    );
    expect(lyrics).toEqual(['one two', 'three four and more']);
  });

  it('draws every event once, inside the width and clear of its neighbours', () => {
    const bars = fc.array(
      fc.string({
        unit: fc.constantFrom('-', '---', '5-', '12-', '7b9-', '5/7-'),
        minLength: 2,
        maxLength: 40,
      }),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(bars, fc.integer({ min: 240, max: 420 }), (barTexts, width) => {
        const tab = parseBars(barTexts);
        const rows = createScoreRows(tab, width);
        const eventIndexes = rows.flatMap(({ segment }) =>
          segment.events.map((event) => event.eventIndex),
        );
        expect(eventIndexes).toEqual([...tab.events.keys()]);
        for (const { segment, metrics } of rows) {
          expect(metrics.labelWidth + segment.width).toBeLessThanOrEqual(width);
          const gaps = segment.events.slice(1).map(({ x }, index) => x - segment.events[index].x);
          expect(Math.min(...gaps)).toBeGreaterThanOrEqual(NOTE_WIDTH_PX);
        }
      }),
      { seed: 1 },
    );
  });
});

it('createStaffShapes labels legato, taps and bends, and brackets harmonics', () => {
  const [{ segment, metrics }] = createScoreRows(parseBars(['-5h7p5-t12-7b9-7b8r7-<12>-x-']), 400);
  const { techniques, glyphs } = createStaffShapes(segment, metrics);
  expect(techniques.labels.map(({ text }) => text)).toEqual(['H', 'P', 'T', 'full', '½']);
  expect(glyphs.text).toBe('5751277‹12›×');
  expect(glyphs.xs).toHaveLength(glyphs.text.length);
});

it('createStripLayout positions each column where its tile draws it', () => {
  const tab = parseBars(Array(20).fill('-1--2--3--4--'));
  const { tiles, tileXs, columnXs } = createStripLayout(tab);
  expect(tiles.length).toBeGreaterThan(1);
  expect(tab.events.map(({ column }) => columnXs[column])).toEqual(
    tiles.flatMap(({ events }, index) => events.map(({ x }) => tileXs[index] + x)),
  );
});

it('wrapTextLines keeps each chord over its word', () => {
  const lines = wrapTextLines(['G             Em    C', 'one two three four five'], 16);
  expect(lines.map(({ text }) => text)).toEqual(['G', 'one two three', 'Em    C', 'four five']);
});
