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
  ukulele: createStaff('A E C G'),
  drums: 'HH|x-x-x-x-x-x|\nSD|----o-----o|\nBD|o-----o----|',
};
const NAMES = Object.keys(STAVES);

it.each(NAMES.flatMap((upper) => NAMES.map((lower) => [upper, lower])))(
  'reads %s directly above %s as two staves',
  (upper, lower) => {
    const staves = [STAVES[upper], STAVES[lower]];
    expect(parseTab(staves.join('\n'))).toEqual(parseTab(staves.join('\n\n')));
  },
);

it.each(['G D A E B', 'C G D A E B', 'e B G D A E B', 'e B G D A E B E'])(
  'keeps the strings %s in one staff',
  (labels) => {
    expect(parseTab(createStaff(labels)).blocks).toMatchObject([{ rowLabels: labels.split(' ') }]);
  },
);

it('keeps a plain staff that cannot be told apart from the solfège staff above it', () => {
  const { blocks } = parseTab(`${STAVES.solfege}\n${createStaff('Gb Db Ab Eb')}`);
  expect(blocks.at(-1)).toMatchObject({ rowLabels: ['Gb', 'Db', 'Ab', 'Eb'] });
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
