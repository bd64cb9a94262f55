import { describe, expect, it } from 'vitest';

import { hasDiagrams, resolveDiagramSetup } from './diagram-setup';
import { getSoundingOffset, listTuningPresets, parseTuning } from './tuning';

describe('parseTuning', () => {
  it.each([
    ['Standard', 'guitar', [40, 45, 50, 55, 59, 64], 0],
    ['eadgbe', 'guitar', [40, 45, 50, 55, 59, 64], 0],
    ['e B G D A E', 'guitar', [40, 45, 50, 55, 59, 64], 0],
    ['Drop D', 'guitar', [38, 45, 50, 55, 59, 64], 0],
    ['Half-step down', 'guitar', [39, 44, 49, 54, 58, 63], -1],
    ['E♭A♭D♭G♭B♭E♭', 'guitar', [39, 44, 49, 54, 58, 63], -1],
    ['E flat', 'guitar', [39, 44, 49, 54, 58, 63], -1],
    ['Down a half step.', 'guitar', [39, 44, 49, 54, 58, 63], -1],
    ['Standard (capo 2)', 'guitar', [40, 45, 50, 55, 59, 64], 0],
    ['DADGAD', 'guitar', [38, 45, 50, 55, 57, 62], 0],
    ['Open G', 'guitar', [38, 43, 50, 55, 59, 62], 0],
    ['D standard tuning', 'guitar', [38, 43, 48, 53, 57, 62], -2],
    ['drop c', 'guitar', [36, 43, 48, 53, 57, 62], 0],
    ['Drop A (AEADGBE)', 'guitar', [33, 40, 45, 50, 55, 59, 64], 0],
    ['F#-B-E-A-D-G-B-E', 'guitar', [30, 35, 40, 45, 50, 55, 59, 64], 0],
    ['Bass standard', 'bass', [28, 33, 38, 43], 0],
    ['Drop D', 'bass', [26, 33, 38, 43], 0],
    ['Half-step down', 'bass', [27, 32, 37, 42], -1],
    ['BEADG', 'bass', [23, 28, 33, 38, 43], 0],
    ['GCEA', 'other', [67, 60, 64, 69], 0],
    ['G3 C4 E4 A4', 'other', [55, 60, 64, 69], 0],
    ['GDAE', 'other', [55, 62, 69, 76], 0],
  ])('reads %s on %s', (text, instrument, openStringMidiNotes, offsetSemitones) => {
    expect(parseTuning(text, instrument)).toMatchObject({ openStringMidiNotes, offsetSemitones });
  });

  it.each([
    ['E1 B2 G3 D4 A5 E6', 'guitar', 'EADGBE'],
    ['D6 A5 D4 G3 A2 D1', 'guitar', 'DADGAD'],
    ['AECG', 'other', 'GCEA'],
    ['e B G D A E', 'other', 'EADGBE'],
    ['Mi La Ré Sol Si Mi', 'guitar', 'EADGBE'],
    ['re-la-re-fa♯-la-re', 'guitar', 'D A D F# A D'],
    ['Mib Lab Reb Solb', 'bass', 'Eb Ab Db Gb'],
    ['Drop D - DADGBE', 'guitar', 'DADGBE'],
    ['Standard EADGBE', 'guitar', 'EADGBE'],
    ['Standard, capo on 3rd fret', 'guitar', 'EADGBE'],
    ['Standard D', 'guitar', 'DGCFAD'],
    ['Open D minor', 'guitar', 'DADFAD'],
    ['Half-step down', 'guitar', 'Eb Ab Db Gb Bb Eb'],
    ['Half a step down tuning', 'guitar', 'Eb Ab Db Gb Bb Eb'],
    ['1 semitone down', 'guitar', 'Eb Ab Db Gb Bb Eb'],
    ['Down 1 step', 'guitar', 'DGCFAD'],
    ['EADGBE (half step down)', 'guitar', 'Eb Ab Db Gb Bb Eb'],
    ['Drop D, 1/2 step down', 'guitar', 'Db Ab Db Gb Bb Eb'],
    ['BEADG half step down', 'bass', 'Bb Eb Ab Db Gb'],
    ['Eb standard (half step down)', 'guitar', 'Eb Ab Db Gb Bb Eb'],
    ['Whole step down (DGCFAD)', 'guitar', 'DGCFAD'],
    ['Drop C (whole step down)', 'guitar', 'CGCFAD'],
  ])('reads %s on %s like the notes %s', (text, instrument, notes) => {
    expect(parseTuning(text, instrument)).not.toBeNull();
    expect(parseTuning(text, instrument)).toEqual(parseTuning(notes, instrument));
  });

  it.each([
    '',
    '1 1/2 step down',
    'Down 1.5 steps',
    'my own',
    'EAD',
    'EADGBEADG',
    'E A D G H E',
    'Standard-ish',
  ])('rejects %j', (text) => {
    expect(parseTuning(text, 'guitar')).toBeNull();
  });

  it.each(['guitar', 'bass', 'other'])('reads every preset of %s', (instrument) => {
    const tunings = listTuningPresets(instrument).map((name) => parseTuning(name, instrument));
    expect(tunings.length).toBeGreaterThan(0);
    expect(tunings).not.toContain(null);
  });
});

it('getSoundingOffset adds the capo to the uniform lowering', () => {
  expect(getSoundingOffset(parseTuning('Half-step down', 'guitar'), 3)).toBe(2);
  expect(getSoundingOffset(null, 3)).toBe(3);
});

describe('resolveDiagramSetup', () => {
  it("uses the post's tuning for its own instrument only", () => {
    const post = { instrument: 'guitar', tuning: 'Drop D' };
    expect(resolveDiagramSetup(post, null).tuning!.stringNames.join('')).toBe('DADGBE');
    expect(resolveDiagramSetup(post, 'bass').tuning!.stringNames.join('')).toBe('EADG');
  });

  it('has no diagrams for an unreadable tuning until the instrument is switched', () => {
    const post = { instrument: 'guitar', tuning: 'my own' };
    expect(hasDiagrams(resolveDiagramSetup(post, null))).toBe(false);
    expect(hasDiagrams(resolveDiagramSetup(post, 'piano'))).toBe(true);
  });
});
