import { expect, it } from 'vitest';

import { parseTab } from './parse-tab';
import { suggestTabSetup } from './tab-setup';

function createStaff(labels) {
  return labels
    .split(' ')
    .map((label) => `${label.padEnd(2)}|--2--|`)
    .join('\n');
}

function suggestSetup(text, setup = {}) {
  const defaults = { instrument: 'guitar', tuning: 'Standard', capoFret: 0 };
  return suggestTabSetup(parseTab(text), { ...defaults, ...setup });
}

const STANDARD_STAFF = createStaff('e B G D A E');
const DROP_D_STAFF = createStaff('e B G D A D');

it('suggests only the values that differ from setup', () => {
  const text = `Capo 2\n${DROP_D_STAFF}`;
  expect(suggestSetup(text)).toStrictEqual({ tuning: 'Drop D', capoFret: 2 });
  expect(suggestSetup(text, { tuning: 'DADGBE' })).toStrictEqual({ capoFret: 2 });
  expect(suggestSetup(text, { tuning: 'Drop D', capoFret: 2 })).toStrictEqual({});
});

it.each(['drums', 'piano', 'vocals'])('suggests nothing for %s', (instrument) => {
  expect(suggestSetup(`Capo 2\n${DROP_D_STAFF}`, { instrument, tuning: '' })).toEqual({});
});

it.each([
  ['D# A# F# C# G# D#', 'guitar', 'Standard', 'Half-step down'],
  ['d A G D A D', 'guitar', 'Drop D', 'DADGAD'],
  ['D A F C G C', 'guitar', 'Standard', 'C G C F A D'],
  ['e B G D A E B', 'guitar', 'Standard', 'B E A D G B E'],
  ['e H G D A E', 'guitar', 'Open G', 'Standard'],
  ['G D A D', 'bass', 'Bass standard', 'Drop D'],
  ['G2 D2 A1 E1', 'bass', 'Drop D', 'Bass standard'],
  ['A E C G', 'other', '', 'G C E A'],
  ['e B G D A E', 'guitar', 'Half-step down', undefined],
  ['e B G D A E', 'guitar', 'C standard', undefined],
  ['e B G D A D', 'guitar', 'Drop C', undefined],
  ['D# A# F# C# G# D#', 'guitar', 'Half-step down', undefined],
  ['e B G D A D', 'guitar', 'My own tuning', undefined],
  ['e B G D', 'other', 'Standard', undefined],
  ['G D A E', 'guitar', 'Standard', undefined],
  ['e B G D A E', 'bass', 'Bass standard', undefined],
  ['E A D G', 'other', 'Mandolin', undefined],
  ['1 2 3 4 5 6', 'guitar', 'Open G', undefined],
])('maps the labels %s on %s in %j to %s', (labels, instrument, tuning, expected) => {
  expect(suggestSetup(createStaff(labels), { instrument, tuning })).toEqual({ tuning: expected });
});

it.each([
  ['Tuning: Drop D', { tuning: 'Drop D' }],
  ['**Tuning:** D A D G A D', { tuning: 'DADGAD' }],
  ['Open G tuning', { tuning: 'Open G' }],
  ['Tune down 1/2 step', { tuning: 'Half-step down' }],
  ['Tuning: E♭ A♭ D♭ G♭ B♭ E♭   -   Tempo: 90', { tuning: 'Half-step down' }],
  ['Tuning: Drop D, capo 3', { tuning: 'Drop D', capoFret: 3 }],
  ['Drop D, half step down, capo 3', { tuning: 'Db Ab Db Gb Bb Eb', capoFret: 3 }],
  ['Key: G | Tuning: Open G | Capo: 4th fret', { tuning: 'Open G', capoFret: 4 }],
  ['Tuning: Capo 3', { capoFret: 3 }],
  ['{capo: 5}', { capoFret: 5 }],
  ['    (Capo VII)', { capoFret: 7 }],
  ['Capo on the second fret', { capoFret: 2 }],
  ['3rd fret capo', { capoFret: 3 }],
  ['Capo 13', {}],
  ['Capo 2 or 3', {}],
  ['Capo 2\nCapo 4', {}],
  ['Da capo 2 times', {}],
  ['With a capo I play it higher', {}],
  ['The original has capo 2', {}],
  ['D A D G A D', {}],
  ['Open G', {}],
  ['Tuning: Drop D\nTuning: Open G', {}],
])('reads the heading %j as %j', (heading, expected) => {
  expect(suggestSetup(`${heading}\n${STANDARD_STAFF}`)).toEqual(expected);
});

it.each(['No capo', 'Capo: none'])('suggests capoFret 0 for %j', (heading) => {
  expect(suggestSetup(`${heading}\n${STANDARD_STAFF}`, { capoFret: 2 })).toEqual({ capoFret: 0 });
});

it.each([
  ['a tuning line that the labels contradict', `Tuning: Open G\n${DROP_D_STAFF}`],
  ['staves in two tunings', `${DROP_D_STAFF}\n\n${STANDARD_STAFF}`],
  ['labels that include the capo', `Capo 2\n${createStaff('F# C# A E B F#')}`],
])('suggests no tuning for %s', (_, text) => {
  expect(suggestSetup(text).tuning).toBeUndefined();
});
