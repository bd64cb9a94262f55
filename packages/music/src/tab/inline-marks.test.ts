import { expect, it } from 'vitest';

import { parseTab } from './parse-tab';

function createStaff(...bodies) {
  return [...'GDAE']
    .map((label, index) => `${label}|${(bodies[index] ?? '').padEnd(16, '-')}|`)
    .join('\n');
}

const STAFF = createStaff('-5-7');
const { events: EVENTS } = parseTab(STAFF);

it.each([
  ['x2', 2],
  ['X4', 4],
  ['×3', 3],
  [' 2x', 2],
  ['(x5)', 5],
  ['[12x]', 12],
  [' x6 ', 6],
  ['x 2', 2],
  ['(3 times)', 3],
])('reads %j after the last note of a row as repeatCount %d', (mark, repeatCount) => {
  expect(parseTab(createStaff(`-5-7--${mark}`))).toEqual(parseTab(`${STAFF} x${repeatCount}`));
});

it('applies a mark on every row to its own bar', () => {
  const text = createStaff('-5-7--x2', '------x2', '------x2', '------x2').replace(/$/gm, '-3-|');
  expect(parseTab(text).bars).toMatchObject([
    { eventCount: 2, hasRepeatEnd: true, repeatCount: 2 },
    { eventCount: 1, hasRepeatEnd: false, repeatCount: null },
  ]);
});

it.each(['x 2', '[x2]', '(x 2)', '{2x}', '2 times', '(repeat 2x)', 'x2|', '-x2-|', '*2'])(
  'reads %j that touches the closing bar line as a repeat count',
  (mark) => {
    expect(parseTab(STAFF + mark)).toEqual(parseTab(`${STAFF} x2`));
  },
);

it.each(['(0:45)', '1:05', '[0:45-1:10]', '(riff 2)', 'x2 (slowly)'])(
  'keeps %j that touches the closing bar line as text',
  (comment) => {
    expect(parseTab(STAFF + comment)).toMatchObject({
      events: EVENTS,
      blocks: [{ type: 'staff' }, { lines: [comment] }],
    });
  },
);

it('moves a timestamp inside a row below the staff', () => {
  expect(parseTab(createStaff('-5-7--(0:45)'))).toEqual(parseTab(`${STAFF} (0:45)`));
});

it.each([
  ['before another note', ['-x2--5'], 'x 2 5'],
  ['before a note of another string', ['-x2', '-----5'], 'x 2 5'],
  ['in a riff of mutes and frets', ['-x5--x2'], 'x 5 x 2'],
  ['in a chord', ['-x2', '-x2'], 'xx 22'],
  ['after a muted run', ['-5-x-x3'], '5 x x 3'],
  ['in reverse order', ['-5--3x'], '5 3 x'],
  ['with an unusual count', ['-5--x7'], '5 x 7'],
])('reads a mute and a fret %s', (_, bodies, expected) => {
  const { events, bars } = parseTab(createStaff(...bodies));
  expect(events.map(({ notes }) => notes.map(({ text }) => text).join('')).join(' ')).toBe(
    expected,
  );
  expect(bars).toMatchObject([{ repeatCount: null }]);
});

it('reads x3 as a mute and a fret when another bar ends with x5', () => {
  const { events } = parseTab(createStaff('-3---x3|-5---x5', '-------|', '-------|', '-------|'));
  expect(events.map(({ notes }) => notes[0].text).join(' ')).toBe('3 x 3 5 x 5');
});
