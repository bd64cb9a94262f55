import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeGainDb, isSingleChannel, parseAudioLevels } from './loudness';

const levelArbitrary = fc.oneof(
  fc.integer({ min: -700, max: 60 }).map((tenths) => tenths / 10),
  fc.constant(-Infinity),
);
const levelsArbitrary = fc.record({
  loudnessLufs: levelArbitrary,
  truePeakDbtp: levelArbitrary,
});

function formatReports(levels) {
  return [
    `    I:         ${levels.loudnessLufs} LUFS`,
    `    Peak:       ${levels.truePeakDbtp} dBFS\n`,
  ]
    .join('\n')
    .replaceAll('Infinity', 'inf');
}

it("parseAudioLevels ignores reports inside the file's metadata", () => {
  const property = fc.property(
    fc.string(),
    levelsArbitrary,
    levelsArbitrary,
    (title, decoy, levels) => {
      expect(parseAudioLevels(`${title}${formatReports(decoy)}${formatReports(levels)}`)).toEqual(
        levels,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  [-30, -20, 14],
  [-8, 0.5, -8],
  [-30, -5, 3.4],
  [-65, -55, 36],
  [-70, -Infinity, 0],
])(
  'computeGainDb of %d LUFS with a peak of %d dBTP is %d dB',
  (loudnessLufs, truePeakDbtp, expected) => {
    expect(computeGainDb({ loudnessLufs, truePeakDbtp })).toBeCloseTo(expected);
  },
);

it.each([
  [-20, -Infinity, true],
  [-41, -20, true],
  [-32, -20, false],
  [-Infinity, -Infinity, false],
])('isSingleChannel of %d dB and %d dB is %s', (leftLevelDb, rightLevelDb, expected) => {
  const samples = Float32Array.of(10 ** (leftLevelDb / 20), 10 ** (rightLevelDb / 20));
  expect(isSingleChannel(samples)).toBe(expected);
});
