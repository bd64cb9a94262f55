import { expect, it } from 'vitest';

import { insertLineBreakOpportunities } from './chord-card-name';

it.each([
  ['F♯m7♭5', ['F♯m7♭5']],
  ['C♯maj7♯11/G♯', ['C♯maj7', '♯11', '/G♯']],
  ['B♭7sus4add13', ['B♭7', 'sus4', 'add13']],
])('lets %s wrap into %j', (name, expectedParts) => {
  expect(insertLineBreakOpportunities(name).split('\u200b')).toEqual(expectedParts);
});
