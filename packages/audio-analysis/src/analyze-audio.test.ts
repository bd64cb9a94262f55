import { parseChordSymbol } from '@riffcue/music';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { alignTab, selectConfidentChords, suggestChords } from './analyze-audio';

const SAMPLE_RATE_HZ = 22_050;

function renderWaves(chords: number[][], chordSeconds: number, partialCount = 1) {
  const chordLength = Math.round(chordSeconds * SAMPLE_RATE_HZ);
  return Float32Array.from({ length: chords.length * chordLength }, (_, index) => {
    let sample = 0;
    for (const midiNote of chords[Math.floor(index / chordLength)]!) {
      const phase = (2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12) * index) / SAMPLE_RATE_HZ;
      for (let partial = 1; partial <= partialCount; partial++)
        sample += Math.sin(partial * phase) / partial;
    }
    return sample / 10;
  });
}

function expectAscendingWithin(items: { atMs: number }[], durationMs: number) {
  items.forEach(({ atMs }, index) => {
    expect(Number.isInteger(atMs)).toBe(true);
    expect(atMs).toBeGreaterThan(items[index - 1]?.atMs ?? -1);
    expect(atMs).toBeLessThanOrEqual(durationMs);
  });
}

describe('suggestChords', () => {
  it.each([1, 6])('names sustained triads with %i partials and no bass note', (partialCount) => {
    const samples = renderWaves(
      [
        [60, 64, 67],
        [57, 60, 64],
        [53, 57, 60],
        [55, 59, 62],
      ],
      1.5,
      partialCount,
    );
    const suggestions = selectConfidentChords(suggestChords(samples, SAMPLE_RATE_HZ));
    expect(suggestions.map(({ chord }) => chord)).toEqual(['C', 'Am', 'F', 'G']);
  });

  it.each([0, -1, NaN, Infinity])('rejects sampleRateHz %d', (sampleRateHz) => {
    expect(() => suggestChords(new Float32Array(10), sampleRateHz)).toThrow(
      `sampleRateHz (${sampleRateHz})`,
    );
  });

  it('rejects samples that are not finite', () => {
    expect(() => suggestChords(new Float32Array(100).fill(NaN), SAMPLE_RATE_HZ)).toThrow(
      'not finite',
    );
  });
});

describe('selectConfidentChords', () => {
  it('merges equal chords around a doubtful one', () => {
    const first = { atMs: 0, chord: 'C', confidence: 0.9 };
    expect(
      selectConfidentChords([
        first,
        { atMs: 1000, chord: 'F', confidence: 0.2 },
        { ...first, atMs: 2000 },
      ]),
    ).toEqual([first]);
  });
});

it('returns valid marks and points for any notes, down to empty audio', () => {
  const eventsArbitrary = fc.array(fc.array(fc.integer({ min: 10, max: 120 }), { maxLength: 4 }), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(eventsArbitrary, fc.integer({ min: 1, max: 600 }), (events, eventMs) => {
      const samples = renderWaves(events, eventMs / 1000);
      const suggestions = suggestChords(samples, SAMPLE_RATE_HZ);
      expectAscendingWithin(suggestions, events.length * eventMs);
      expectAscendingWithin(alignTab(samples, SAMPLE_RATE_HZ, events), events.length * eventMs);
      for (const { chord, confidence } of suggestions) {
        expect(parseChordSymbol(chord)?.symbol).toBe(chord);
        expect(confidence >= 0 && confidence <= 1).toBe(true);
      }
    }),
    { seed: 7, numRuns: 40, examples: [[[], 1]] },
  );
});
