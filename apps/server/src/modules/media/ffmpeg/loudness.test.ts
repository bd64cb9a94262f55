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
  leftRmsDb: levelArbitrary,
  rightRmsDb: levelArbitrary,
});

function formatReports(levels) {
  return [
    `[Parsed_astats_3] RMS level dB: ${levels.leftRmsDb}`,
    `[Parsed_astats_3] RMS level dB: ${levels.rightRmsDb}`,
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
  [-32, -20, false],
  [-Infinity, -Infinity, false],
])('isSingleChannel of %d dB and %d dB is %s', (leftRmsDb, rightRmsDb, expected) => {
  expect(isSingleChannel({ leftRmsDb, rightRmsDb })).toBe(expected);
});
