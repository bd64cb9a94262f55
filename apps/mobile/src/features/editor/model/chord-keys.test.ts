import { parseChordSymbol } from '@riffcue/music';
import { expect, it } from 'vitest';

import { listActiveKeys, toggleModifierKey } from './chord-keys';

it.each([
  ['F', '# m 7', 'F#m7'],
  ['B', 'b maj7', 'Bbmaj7'],
  ['C', '# b b', 'C'],
  ['B', 'm 7 b5', 'Bm7b5'],
  ['C', 'b5', 'C(b5)'],
  ['C', '7 maj7', 'Cmaj7'],
  ['C', 'maj7 9', 'Cmaj9'],
  ['C', 'maj7 9 maj7', 'C9'],
  ['D', '6 9', 'D69'],
  ['A', 'm sus4 7', 'A7sus4'],
  ['E', 'm 7 5', 'E5'],
  ['E', '5 m', 'Em'],
  ['E', '7 #9', 'E7#9'],
  ['G', 'dim 7', 'Gdim7'],
  ['G', 'aug 7', 'G7#5'],
  ['G', 'aug 7 aug', 'G7'],
  ['G', '13 b9', 'G13b9'],
  ['D/F', '#', 'D/F#'],
  ['C#mmaj7/G#', 'b9 b5', null],
])('toggleModifierKey turns %s with the keys %s into %s', (symbol, keys, expected) => {
  const result = keys
    .split(' ')
    .reduce((text, key) => toggleModifierKey(parseChordSymbol(text)!, key), symbol);
  expect(result).toBe(expected);
});

it('listActiveKeys lists the keys that spell a chord', () => {
  expect(listActiveKeys(parseChordSymbol('Amaj9/C#')!)).toEqual(['A', '#', 'maj7', '9', '/']);
});
