import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { decodeTransportFeedback, encodeTransportFeedback } from './transport-feedback';

describe('transport feedback', () => {
  it('round-trips lost, reordered and late packets across the sequence number wrap', () => {
    const timeArbitrary = fc.nat(20_000).map((ticks) => 1_000_000 + ticks / 4);
    const timesArbitrary = fc.array(fc.option(timeArbitrary, { nil: undefined }), {
      size: 'medium',
    });
    const property = fc.property(
      fc.integer({ min: 65_500, max: 65_535 }),
      timesArbitrary,
      (base, timesMs) => {
        const expected = timesMs.flatMap((arrivalTimeMs, index) =>
          arrivalTimeMs === undefined
            ? []
            : [{ sequenceNumber: (base + index) % 65_536, arrivalTimeMs }],
        );
        expect(decodeTransportFeedback(encodeTransportFeedback(base, timesMs, 300))).toEqual(
          expected,
        );
      },
    );
    fc.assert(property, { seed: 8 });
  });

  it('decodes run-length and one-bit vector chunks', () => {
    const body = Buffer.from('000a' + '0004' + '00000100' + '2002' + '9000' + '040810', 'hex');
    expect(decodeTransportFeedback(body)).toEqual([
      { sequenceNumber: 10, arrivalTimeMs: 65 },
      { sequenceNumber: 11, arrivalTimeMs: 67 },
      { sequenceNumber: 13, arrivalTimeMs: 71 },
    ]);
  });

  it('rejects a body that is shorter than its status count requires', () => {
    const body = Buffer.from('000a00040000010020040408', 'hex');
    expect(() => decodeTransportFeedback(body)).toThrow(RangeError);
  });
});
