import { expect, it } from 'vitest';

import { parseTab } from '../parse-tab';

function createStaff(labels: string) {
  return labels
    .split(' ')
    .map((label, index) => `${label}|${`${'-'.repeat(index + 1)}${index + 1}`.padEnd(11, '-')}|`)
    .join('\n');
}

const STAVES = {
  guitar: createStaff('e B G D A E'),
  solfege: createStaff('Mi Si Sol Ré La Mi'),
  bass: createStaff('G D A E'),
  flatGuitar: createStaff('eb Bb Gb Db Ab Eb'),
  dropGuitar: createStaff('D# A# F# C# G# C#'),
  sevenStringGuitar: createStaff('e B G D A E B'),
  dropBass: createStaff('G D A D'),
  mutedFiveStringBass: `${createStaff('G D A E')}\nB|--x--x-----|`,
  ukulele: createStaff('A E C G'),
  drums: 'HH|x-x-x-x-x-x|\nSD|----o-----o|\nBD|o-----o----|',
};
const DRUMS_WITH_INITIALS = 'C|x----------|\nH|--x-x-x-x-x|\nS|----o-----o|\nB|o-----o----|';
const STAFF_NAMES = Object.keys(STAVES);

it.each(STAFF_NAMES.flatMap((upperName) => STAFF_NAMES.map((lowerName) => [upperName, lowerName])))(
  'reads %s directly above %s as two staves',
  (upperName, lowerName) => {
    const staves = [STAVES[upperName], STAVES[lowerName]];
    expect(parseTab(staves.join('\n'))).toEqual(parseTab(staves.join('\n\n')));
  },
);

it.each([
  ['a band', [STAVES.flatGuitar, STAVES.dropBass, STAVES.drums, STAVES.guitar]],
  ['labelled and unlabelled rows', [STAVES.guitar, STAVES.bass.replace(/^\w/gm, '')]],
  ['numbered and labelled rows', [createStaff('1 2 3 4 5 6'), STAVES.bass]],
  ['an open tuning and drums', [createStaff('d A G D A D'), DRUMS_WITH_INITIALS]],
  ['drums whose initials are notes', [STAVES.bass, DRUMS_WITH_INITIALS, STAVES.guitar]],
])('splits the adjacent staves of %s', (_, staves) => {
  expect(parseTab(staves.join('\n')).blocks).toHaveLength(staves.length);
  expect(parseTab(staves.join('\n'))).toEqual(parseTab(staves.join('\n\n')));
});

it.each([
  'G D A E B',
  'e B G D A E B F#',
  'b Gb Db Ab Eb',
  'C G D A E B',
  'e B G D A E B',
  'e B G D A E B E',
])('keeps the strings %s in one staff', (labels) => {
  expect(parseTab(createStaff(labels)).blocks).toMatchObject([{ rowLabels: labels.split(' ') }]);
});

it.each(['HH SD F1 F2 B1 B2', 'HH SD T1 F1 F2 B H', 'C c H h S BD'])(
  'keeps the drums %s in one staff',
  (labels) => {
    const text = labels.replace(
      /(\w+) ?/g,
      (_, label) => `${label}|${/^[ch]/i.test(label) ? 'x-x-x-x-' : 'o---o---'}|\n`,
    );
    expect(parseTab(text).blocks).toMatchObject([{ kind: 'drums', rowLabels: labels.split(' ') }]);
  },
);

it('restores the last label of two adjacent equal staves', () => {
  const staff = createStaff('G D A E B');
  expect(parseTab(`${staff}\n${staff.replace('B', ' ')}`)).toEqual(parseTab(`${staff}\n${staff}`));
});

it('splits adjacent staves directly below a rule', () => {
  const { blocks } = parseTab(`--------------\n${STAVES.guitar}\n${STAVES.bass}`);
  expect(blocks.map(({ type }) => type)).toEqual(['text', 'staff', 'staff']);
});

it('keeps a plain staff that cannot be told apart from the solfège staff above it', () => {
  const { blocks } = parseTab(`${STAVES.solfege}\n${createStaff('D B G D')}`);
  expect(blocks.at(-1)).toMatchObject({ rowLabels: ['D', 'B', 'G', 'D'] });
});

it.each(['T1|oooooo-----|\nFT|------ooooo|', 'FT|ooooooooooo|'])(
  'keeps the fill %j apart from the groove below it',
  (fill) => {
    expect(parseTab(`${fill}\n\n${STAVES.drums}`).bars).toMatchObject([
      { eventCount: 11 },
      { eventCount: 6 },
    ]);
  },
);
