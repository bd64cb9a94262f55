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

  it.each(['', 'my own', 'EAD', 'EADGBEADG', 'E A D G H E', 'Standard-ish'])(
    'rejects %j',
    (text) => {
      expect(parseTuning(text, 'guitar')).toBeNull();
    },
  );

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
