import { expect, it } from 'vitest';

import { parseTab } from './parse-tab';

function listNotes(row) {
  const text = [row, '', '', ''].map((body) => `|-${body.padEnd(20, '-')}|`).join('\n');
  return parseTab(text).events.flatMap(({ notes }) => notes);
}

it.each([
  ...['7-b9', '7--b9', '7b-9', '7-b-9', '7(b9)', '7b[9]', '7b--(9)'].map((row) => [row, 2]),
  ['7b1', 2],
  ['7b(1)', 2],
  ['7b2', 4],
  ['7b3/4', 1.5],
  ['7b-1/2', 1],
  ['7b1.5', 3],
  ['7b.5', 1],
  ['7b11/2', 3],
  ['7b1 1/2', 3],
  ['7b1½', 3],
  ['7b¼', 0.5],
  ['7b8b9', 2],
  ['7b10', 3],
])('reads %s as one note with bendSemitones %d', (row, bendSemitones) => {
  expect(listNotes(row)).toMatchObject([{ fret: 7, bendSemitones, techniques: ['bend'] }]);
});

it.each(['7b9r7b9', '7b9r7b9r7', '7brb9', '7b-9-r-7', '7b--9r7', '7b9------r7', '7b1r7'])(
  'reads %s as one bend and release',
  (row) => {
    expect(listNotes(row)).toEqual(listNotes('7b9r7'));
  },
);

it.each([
  ['(7)b9', ['bend', 'ghost']],
  ['(7b9)', ['bend', 'ghost']],
  ['<7>b9~', ['harmonic', 'bend', 'vibrato']],
])('keeps the other techniques of %s', (row, techniques) => {
  expect(listNotes(row)).toMatchObject([{ fret: 7, bendSemitones: 2, techniques }]);
});

it.each([
  ['7b-5', [7, 5]],
  ['7b-7', [7, 7]],
  ['3b-1', [3, 1]],
  ['7b--9', [7, 9]],
  ['7b-12', [7, 12]],
  ['7b-9b', [7, 9]],
  ['7b-9p7', [7, 9, 7]],
  ['12b10', [12, 10]],
  ['3b2', [3, 2]],
  ['3b0', [3, 0]],
  ['5-b12', [5, 12]],
  ['7br-7', [7, 7]],
  ['7b9r-5', [7, 5]],
  ['7b9r-7b9', [7, 7]],
  ['7b9r7p5', [7, 5]],
])('keeps the note after the bend in %s', (row, expected) => {
  expect(listNotes(row).map(({ fret }) => fret)).toEqual(expected);
});

it.each(['7~b9', '7b9~', '7~b9~'])('reads %s as a bend with vibrato', (row) => {
  expect(listNotes(row)).toMatchObject([{ bendSemitones: 2, techniques: ['bend', 'vibrato'] }]);
});
