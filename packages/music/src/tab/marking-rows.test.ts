import { expect, it } from 'vitest';

import { parseTab } from './parse-tab';

const STAFF = 'G|-2--|\nD|----|\nA|--3-|\nE|----|';

it('keeps the words of a marking line', () => {
  expect(parseTab(`${STAFF}\nlet ring---|`).blocks).toMatchObject([
    { rowLabels: [...'GDAE'], annotations: [{ words: [{ text: 'let' }, { text: 'ring' }] }] },
  ]);
});

it.each(['B', 'H', 'Low B'])('keeps an empty fifth string labelled %s', (label) => {
  expect(parseTab(`${STAFF}\n${label}|----|`).blocks).toMatchObject([
    { rowLabels: [...'GDAE', label] },
  ]);
});
