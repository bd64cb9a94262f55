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

const GUITAR_BODIES = [
  '-0------|-3--|',
  '--1-----|----|',
  '---2----|----|',
  '----2---|--0-|',
  '-----0--|----|',
  '------3-|---5|',
];
const GUITAR_STAFF = createStaff('e|,B|,G|,D|,A|,E|', GUITAR_BODIES);
const DRUM_STAFF = createStaff('HH|,SD|,BD|', DRUM_BODIES);

function insertBlankLine(text, lineIndex) {
  return text.split('\n').toSpliced(lineIndex, 0, '').join('\n');
}

it.each([
  ['no first label', GUITAR_STAFF.slice(1)],
  ['no first label or bar line', GUITAR_STAFF.slice(2)],
  ['no first label, bar line or dash', GUITAR_STAFF.slice(3)],
  ['no third label', GUITAR_STAFF.replace('G', ' ')],
  ['straight quotes', `"${GUITAR_STAFF}"`],
  ['curly quotes', `“${GUITAR_STAFF}”`],
  ['bold marks', `**${GUITAR_STAFF}**`],
  ['an unknown symbol for a label', GUITAR_STAFF.replace('G', 'ソ')],
  ['an apostrophe', `'${GUITAR_STAFF}`],
  ['one solfège label', GUITAR_STAFF.replace('D', 'Ré')],
  ['one accented label', GUITAR_STAFF.replace('e', 'é')],
  ['Cyrillic lookalikes', GUITAR_STAFF.replace('e', '\u0435').replace('A', '\u0410')],
  ['one Cyrillic solfège label', GUITAR_STAFF.replace('G', 'Соль')],
  ...[1, 2, 3, 4, 5].map((index) => [
    `a blank line ${index}`,
    insertBlankLine(GUITAR_STAFF, index),
  ]),
  ['two stray blank lines', insertBlankLine(insertBlankLine(GUITAR_STAFF, 4), 2)],
  ['a blank line and no first label', insertBlankLine(GUITAR_STAFF.slice(1), 3)],
])('reads a staff with %s like the clean one', (_, text) => {
  expect(parseTab(text)).toEqual(parseTab(GUITAR_STAFF));
  for (const separator of ['\n', '\n\n']) {
    expect(parseTab(text + separator + GUITAR_STAFF)).toEqual(
      parseTab(GUITAR_STAFF + separator + GUITAR_STAFF),
    );
  }
});

it.each([
  ['an open tuning', createStaff('D|,B|,G|,D|,G|,D|', GUITAR_BODIES)],
  ['no labels', createStaff('|,|,|,|,|,|', GUITAR_BODIES)],
  ['no bar lines', GUITAR_STAFF.replaceAll('|', '-')],
  ['four strings', STRING_STAFF],
])('keeps every row of a staff with %s', (_, text) => {
  expect(listNotes(text.replace(/^\w+/, ''))).toEqual(listNotes(text));
  expect(parseTab(insertBlankLine(text, 2))).toEqual(parseTab(text));
});

it('keeps a drum row without its label', () => {
  expect(listNotes(DRUM_STAFF.replace(/^\w+/, ''))).toEqual(listNotes(DRUM_STAFF));
});

it.each([1, 2])('joins a drum staff with a blank line at index %i', (lineIndex) => {
  expect(parseTab(insertBlankLine(DRUM_STAFF, lineIndex))).toEqual(parseTab(DRUM_STAFF));
});

it.each([
  createStaff('eb|,Bb|,Gb|,Db|,Ab|,Eb|', GUITAR_BODIES),
  createStaff('Gb|,Db|,Ab|,Eb|', STRING_BODIES),
])('restores a first label that is truncated to its flat: %#', (text) => {
  expect(parseTab(text.slice(1))).toEqual(parseTab(text));
});

it('does not guess the missing label of an uncommon tuning', () => {
  expect(parseTab(createStaff('|,B|,G|,D|,G|,D|', GUITAR_BODIES)).blocks).toMatchObject([
    { rowLabels: [...'?BGDGD'] },
  ]);
});

it.each([
  ' |--3-----|----|',
  ' |1-2-3-4-|1234|',
  '--------------',
  'Strum: x-x-x-x-',
  'Foot stomp|o---o---|o---|',
])('does not add %j to a complete staff', (line) => {
  expect(listNotes(`${line}\n${GUITAR_STAFF}`)).toEqual(listNotes(GUITAR_STAFF));
  expect(listNotes(`${GUITAR_STAFF}\n${line}`)).toEqual(listNotes(GUITAR_STAFF));
});

it.each(['#:', '#: ', '#)', '#) ', '#)|', '(#)', '#.', '# ', '#th|', '#th string |', '#ª|'])(
  'reads string numbers in the form %j',
  (form) => {
    const labels = [...'123456'].map((digit) => form.replace('#', digit)).join();
    expect(parseTab(createStaff(labels, GUITAR_BODIES))).toEqual(
      parseTab(createStaff('1|,2|,3|,4|,5|,6|', GUITAR_BODIES)),
    );
  },
);

it.each([
  '1st|,2nd|,3rd|,4th|,5th|,6th|',
  '1--,2--,3--,4--,5--,6--',
  '1: e|,2: B|,3: G|,4: D|,5: A|,6: E|',
])('reads no chord from the labels %s', (labels) => {
  expect(listNotes(createStaff(labels, GUITAR_BODIES))).toEqual(listNotes(GUITAR_STAFF));
});

it('reads the frets 4, 3, 2, 1 that open an unlabelled staff as a chord', () => {
  const [{ notes }] = listNotes(createStaff('4--,3--,2--,1--', STRING_BODIES));
  expect(notes.map(({ fret }) => fret)).toEqual([4, 3, 2, 1]);
});

it.each([
  'HH|,SD|,Bass drum|',
  'HH|,Floor tom 2|,B|',
  'Hi-hat (open)|,Snare        |,Kick         |',
])('reads the drum labels %s', (labels) => {
  const text = createStaff(labels, DRUM_BODIES);
  expect(listNotes(text)).toEqual(listNotes(DRUM_STAFF));
  expect(parseTab(text).blocks).toMatchObject([
    { rowLabels: labels.replace(/ *\|/g, '').split(',') },
  ]);
});

it.each([
  ['0 on drums', DRUM_STAFF.replaceAll('o', '0')],
  ['* on drums', DRUM_STAFF.replaceAll('o', '*')],
  ['* on every row', DRUM_STAFF.replace(/[xo]/g, '*')],
])('reads the hit %s', (_, text) => {
  expect(parseTab(text)).toEqual(parseTab(DRUM_STAFF));
});

it('reads asterisks beside the bar lines of drums as repeat dots', () => {
  expect(parseTab('HH|*x-x-*|\nBD|*o---*|').bars).toMatchObject([
    { eventCount: 2, hasRepeatStart: true, hasRepeatEnd: true },
  ]);
});

it.each([
  ['numbered chord shapes', '1) x-3-2-0-1-0\n2) 3-2-0-0-0-3\n3) x-x-0-2-3-2\n4) 0-2-2-1-0-0'],
  ['numbered prose', '1. Tune up -- slowly\n2. Play -- twice\n3. Rest -- 2 bars\n4. Stop -- now'],
  ['numbered licks', '1) 5--7--8\n2) 5--7\n3) 5--8\n4) 7--8'],
  ['scores', 'Half time: 0--0\nFull time: 0--0'],
  ['two licks on three strings', 'e|--5--|\nB|--5--|\nG|--5--|\n\ne|--7--|\nB|--7--|\nG|--7--|'],
  ['repaired rows that form no staff', '"Ré|--5--|[x2]\nСоль|--7--|"'],
])('keeps %s as typed', (_, text) => {
  expect(parseTab(text).blocks).toEqual([{ type: 'text', lines: text.split('\n') }]);
});

it.each(['-|', ' -', ':'])('reads a long drum label followed by %j', (opening) => {
  const labels = ['HH       ', 'SD       ', 'Bass drum'].map((label) => label + opening).join();
  expect(listNotes(createStaff(labels, DRUM_BODIES))).toEqual(listNotes(DRUM_STAFF));
});

it.each(['Intro:', '(0:45)'])('moves %j before the first label below the staff', (comment) => {
  expect(parseTab(`${comment} ${GUITAR_STAFF}`)).toEqual(parseTab(`${GUITAR_STAFF} ${comment}`));
});

it('aligns a paste that starts in the second bar of the first row', () => {
  expect(parseTab(STRING_STAFF.slice('G  |----|'.length))).toEqual(parseTab(STRING_STAFF));
});
