import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { upgradeSyncPoints } from './upgrade-sync-points';
import { splitSourceLines } from '../source-lines';
import { listEventSources } from '../tab/event-sources';
import { parseTab } from '../tab/parse-tab';

function createStaff(...bodies) {
  return [...'GDAE']
    .map((label, index) => `${label}|${(bodies[index] ?? '').padEnd(12, '-')}|`)
    .join('\n');
}

function createPoints(eventIndexes) {
  return eventIndexes.map((eventIndex, index) => ({ atMs: index * 100, eventIndex }));
}

/** Returns the new eventIndex of each of eventIndexes, or undefined for a dropped point. */
function upgradeIndexes(text, eventIndexes) {
  const points = createPoints(eventIndexes);
  const upgradedPoints = upgradeSyncPoints(text, points);
  return points.map(({ atMs }) => upgradedPoints.find((point) => point.atMs === atMs)?.eventIndex);
}

const GUITAR_STAFF = 'e|-5---5--|\nB|---5---5|\nG|--------|\nD|--------|\nA|--------|\nE|--------|';
const NUMBERED_STAFF = '1:--5----\n2:----7--\n3:-------\n4:-------';

describe('version 1', () => {
  it.each([
    ['a missing label', GUITAR_STAFF.slice(1), '1:5 1:9'],
    ['a quote mark', `"${GUITAR_STAFF}`, '1:5 1:9'],
    ['a blank line', GUITAR_STAFF.replace('\n', '\n\n'), '2:5 2:9'],
    ['an accented label', GUITAR_STAFF.replace('G', 'Ré'), ''],
    ['string numbers', NUMBERED_STAFF, '0:0+1:0+2:0+3:0 0:4 1:6'],
    ['detached bends', createStaff('7-b9-7b-9'), '0:2 0:5 0:7 0:10'],
    ['a second bend and an amount', createStaff('7b9r7b9-7b1'), '0:2 0:8 0:10 0:12'],
    ['a repeat mark', createStaff('-5--x2'), '0:3 0:6 0:7'],
    ['a timestamp', `${createStaff('-5')}(0:45)`, '0:3 3:16 3:18 3:19'],
    ['drum forms', 'HH|x-0-*-x-|\nSD|--------|\nBass drum|-o------|', '0:3 0:9'],
  ])('finds the same lines and columns for %s', (_, text, expected) => {
    const events = listEventSources(splitSourceLines(text), 1).map(({ notes }) =>
      notes.map(({ lineIndex, column }) => `${lineIndex}:${column}`).join('+'),
    );
    expect(events.join(' ')).toBe(expected);
  });
});

it.each([
  ['a restored row of equal frets', GUITAR_STAFF.slice(2), [0, null, 1, 0], [1, null, 3, 1]],
  ['a restored staff', `${GUITAR_STAFF.replace('G', 'Ré')}\n\n${GUITAR_STAFF}`, [0, 3], [4, 7]],
  ['a bend target without a point on its note', createStaff('3-7-b-9-5'), [0, 2, 3], [0, 1, 2]],
  ['a bend target after its note', createStaff('7-b9-5'), [0, 1, 2], [0, undefined, 1]],
  ['collapsed dashes', createStaff('--7b1--5').replaceAll('--', '—'), [1, 2], [0, 1]],
  ['a bend target above a note', createStaff('7b1', '--5'), [0, 1], [0, 1]],
  ['string numbers before a point', NUMBERED_STAFF, [0, 1, 2], [undefined, 0, 1]],
  ['a solfège staff with a bend', createStaff('7-b9-5-3').replace('D', 'Ré'), [0, 2, 3], [0, 1, 2]],
  ['drums with full names', 'Hi-hat:    x-x-|\nBass drum: o---|', [0, 1], [0, 1]],
  ['string numbers alone', NUMBERED_STAFF, [0, 2], [0, 1]],
  ['a repeat mark', createStaff('-5-7--x2'), [0, 2, 3], [0, 1, undefined]],
  ['repeated points and pauses', GUITAR_STAFF, [null, null, 1, 1], [null, null, 1, 1]],
  ['an eventIndex past the last event', GUITAR_STAFF, [3, 4], [3, undefined]],
  [
    'a text with no events left',
    NUMBERED_STAFF.replace(/[57]/g, '-'),
    [0, null],
    [undefined, undefined],
  ],
])('upgrades the points of %s', (_, text, eventIndexes, expected) => {
  expect(upgradeIndexes(text, eventIndexes)).toEqual(expected);
});

it('keeps each point on its fret in any damaged staff', () => {
  // Frets are unique, and no misread number starts with 3 to 9, so a fret identifies its event.
  const notes = fc.uniqueArray(
    fc.record({
      stringIndex: fc.nat(5),
      fret: fc.integer({ min: 3, max: 9 }),
      suffix: fc.constantFrom('', '~', 'b1', 'b10r7b10'),
    }),
    { selector: ({ fret }) => fret, minLength: 1 },
  );
  const edits = fc.constantFrom(
    (text) => text,
    (text) => text.slice(1),
    (text) => `“${text}”`,
    (text) => `${text}[x2]`,
    (text) => text.replace('e', 'é'),
    (text) => text.replace('\nG', '\n\nG'),
    (text) => text.replaceAll('--', '—'),
  );
  fc.assert(
    fc.property(notes, edits, (writtenNotes, editText) => {
      const rows = [...'eBGDAE'].map((label, rowIndex) => {
        const cells = writtenNotes.map(({ stringIndex, fret, suffix }) =>
          (stringIndex === rowIndex ? fret + suffix : '').padEnd(11, '-'),
        );
        return `${label}|--${cells.join('')}|`;
      });
      const text = editText(rows.join('\n'));
      const frets = writtenNotes.map(({ fret }) => fret);
      expect(parseTab(text).events.map((event) => event.notes[0].fret)).toEqual(frets);

      const lines = splitSourceLines(text);
      listEventSources(lines, 1).forEach(({ notes: [{ lineIndex, column }] }, eventIndex) => {
        const [upgradedIndex] = upgradeIndexes(text, [eventIndex]);
        const digit = Number(lines[lineIndex][column]);
        expect(frets.includes(digit) ? [digit] : frets).toContain(frets[upgradedIndex]);
      });
    }),
    { seed: 1, numRuns: 100 },
  );
});
