import { expect, it } from 'vitest';

import { parseTab } from '../parse-tab';

const STRING_BODIES = ['----|-9--|', '--7-|----|', '-5--|---7|', '-3--|--0-|'];
const DRUM_BODIES = ['x-x-x-x-|', '--o---o-|', 'o---o---|'];

function createStaff(labels, bodies) {
  return labels
    .split(',')
    .map((label, index) => label + bodies[index])
    .join('\n');
}

function listNotes(text) {
  return parseTab(text).events.map(({ notes, barIndex }) => ({ notes, barIndex }));
}

const STRING_STAFF = createStaff('G  |,D  |,A  |,E  |', STRING_BODIES);
const SOLFEGE_STAFF = createStaff('Sol|,Ré |,La |,Mi |', STRING_BODIES);

it('reads solfège labels as letters, with the chord names in their columns', () => {
  const tab = parseTab(`     G    E\n${SOLFEGE_STAFF}`);
  expect(tab.events).toHaveLength(5);
  expect(tab).toEqual(parseTab(`     G    E\n${STRING_STAFF}`));
});

it.each([
  ['lowercase solfège and colons', createStaff('sol:,ré:,la:,mi:', STRING_BODIES)],
  ['solfège with flats', createStaff('Solb|,Ré♭|,Lab|,Mib|', STRING_BODIES)],
  ['a combining accent', SOLFEGE_STAFF.normalize('NFD')],
  ['solfège from the bass side', SOLFEGE_STAFF.split('\n').toReversed().join('\n')],
  ['numbers with a full stop', createStaff('1.|,2.|,3.|,4.|', STRING_BODIES)],
  ['a space after each dash', STRING_STAFF.replace(/[|\d-]/g, '$& ')],
])('reads strings with %s', (_, text) => {
  expect(listNotes(text)).toEqual(listNotes(STRING_STAFF));
});

it.each([
  ['names and colons', createStaff('Hi-hat: ,Tom 1: ,Bass drum: ', DRUM_BODIES)],
  ['spaces for rests', createStaff('HH|,SD|,BD|', DRUM_BODIES).replaceAll('-', ' ')],
])('reads drums with %s', (_, text) => {
  expect(listNotes(text)).toEqual(listNotes(createStaff('HH|,SD|,BD|', DRUM_BODIES)));
  expect(parseTab(text).blocks).toMatchObject([{ kind: 'drums' }]);
});

it.each([
  'Do: x-3-2-0-1-0\nSol: 3-2-0-0-0-3\nRé: x-x-0-2-3-2\nMi: 0-2-2-1-0-0',
  'Intro | G - - - | D - - - |\nVerse | G - - - | F - - - |',
  '| G7 - - - |\n| C7 - - - |\n| G7 - - - |\n| D7 - - - |',
  '| 1 - - - | 4 - - - |\n| 1 - - - | 5 - - - |\n| 1 - - - | 4 - - - |\n| 5 - - - | 1 - - - |',
  'Backing: oooo-oo-oo\nLove: xoxo',
  'La - la - la\nDo - do - do\nLa - la - la\nMi - mi - mi',
])('keeps %j as typed', (text) => {
  expect(parseTab(text).blocks).toEqual([{ type: 'text', lines: text.split('\n') }]);
});

it('repairs a staff beside a clean one', () => {
  expect(parseTab(`${SOLFEGE_STAFF}\n\n${STRING_STAFF}`)).toEqual(
    parseTab(`${STRING_STAFF}\n\n${STRING_STAFF}`),
  );
});
