import { expect, it } from 'vitest';

import { derivePracticeChords, describeChordChanges } from './practice-chords';

function deriveChords(progression: string, { post = {}, instrument = null, ...settings } = {}) {
  const chordMarks = progression.split(' ').map((chord, index) => ({ atMs: index * 1000, chord }));
  const chords = derivePracticeChords(
    { chordMarks, instrument: 'guitar', tuning: 'Standard', capoFret: 0, ...post },
    instrument,
    { capoFret: null, transposeSemitones: 0, ...settings },
  );
  return [chords.marks.map((mark) => mark.chord).join(' '), describeChordChanges(chords)];
}

it('keeps the spelling and the capo of the post by default', () => {
  expect(deriveChords('F A# C', { post: { capoFret: 2 } })).toEqual(['F A# C', null]);
});

it('changes the shapes but not the sound for another capo', () => {
  expect(deriveChords('Bb Eb F Gm', { capoFret: 3 })).toEqual(['G C D Em', 'Shapes for capo 3']);
  expect(deriveChords('G C D/F#', { post: { capoFret: 2 }, capoFret: 0 })).toEqual([
    'A D E/G#',
    'Shapes for no capo',
  ]);
});

it('spells transposed chords for their key and reports the mismatch with the sound', () => {
  expect(deriveChords('G C D G', { transposeSemitones: -2 })).toEqual([
    'F Bb C F',
    'Key −2 · won’t match the sound',
  ]);
});

it.each(['piano', 'bass'])('gives %s the sounding chords of a guitar with a capo', (instrument) => {
  expect(deriveChords('G C D', { post: { capoFret: 2 }, instrument, capoFret: 5 })).toEqual([
    'A D E',
    null,
  ]);
});

it('gives piano the sounding chords of a guitar tuned a half-step down', () => {
  const options = { post: { tuning: 'Half-step down' }, instrument: 'piano' };
  expect(deriveChords('E A B E', options)).toEqual(['Eb Ab Bb Eb', null]);
});
