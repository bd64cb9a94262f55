import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  computeCountInBeatMs,
  createDefaultLoopRange,
  createLoopGrid,
  moveLoopEdge,
  stepLoopEdge,
} from './loop-grid';

const GRID = createLoopGrid([1000, 2000, 3020, 7000], [1000, 3000, 5000, 7000], 9000);
const BARE_GRID = createLoopGrid([], [], 20_300);

describe('createLoopGrid', () => {
  it('merges bar lines with chord changes and prefers the chord of a close pair', () => {
    expect(GRID.snapPointsMs).toEqual([0, 1000, 2000, 3020, 5000, 7000, 9000]);
  });

  it('uses whole seconds for a post without chords or bars', () => {
    expect(createLoopGrid([], [], 3400).snapPointsMs).toEqual([0, 1000, 2000, 3400]);
  });
});

describe('createDefaultLoopRange', () => {
  it.each([
    [0, 1000, 5000],
    [3500, 3020, 7000],
    [8900, 5000, 9000],
  ])('at %d ms spans the two bars from %d to %d ms', (positionMs, startMs, endMs) => {
    expect(createDefaultLoopRange(GRID, positionMs)).toEqual({ startMs, endMs });
  });

  it('spans about five seconds of a post without chords or bars', () => {
    expect(createDefaultLoopRange(BARE_GRID, 6200)).toEqual({ startMs: 6000, endMs: 11_000 });
  });

  it('returns a playable range for any marks and position', () => {
    const timesMs = fc
      .uniqueArray(fc.nat(9000), { maxLength: 12 })
      .map((values) => values.sort((left, right) => left - right));
    fc.assert(
      fc.property(timesMs, timesMs, fc.nat(9000), (chordTimesMs, barTimesMs, positionMs) => {
        const grid = createLoopGrid(chordTimesMs, barTimesMs, 9000);
        const { startMs, endMs } = createDefaultLoopRange(grid, positionMs);
        expect(startMs).toBeGreaterThanOrEqual(0);
        expect(endMs).toBeLessThanOrEqual(9000);
        expect(endMs - startMs).toBeGreaterThanOrEqual(500);
      }),
      { seed: 3 },
    );
  });
});

describe('loop edges', () => {
  const range = { startMs: 2000, endMs: 5000 };

  it('snaps a dragged edge to the nearest chord or bar', () => {
    expect(moveLoopEdge(GRID, range, 'endMs', 6300)).toEqual({ startMs: 2000, endMs: 7000 });
    expect(moveLoopEdge(GRID, range, 'startMs', -4000)).toEqual({ startMs: 0, endMs: 5000 });
  });

  it('leaves a dragged edge unsnapped far from every chord and bar', () => {
    const sparseGrid = createLoopGrid([2000, 5000], [], 60_000);
    expect(moveLoopEdge(sparseGrid, range, 'endMs', 30_000.4)?.endMs).toBe(30_000);
  });

  it('steps to the adjacent chord or bar', () => {
    expect(stepLoopEdge(GRID, range, 'startMs', 1)?.startMs).toBe(3020);
    expect(stepLoopEdge(GRID, range, 'startMs', -1)?.startMs).toBe(1000);
  });

  it('refuses to cross the other edge or to leave the video', () => {
    expect(moveLoopEdge(GRID, range, 'startMs', 7000)).toBeNull();
    expect(stepLoopEdge(GRID, { startMs: 3020, endMs: 5000 }, 'endMs', -1)).toBeNull();
    expect(stepLoopEdge(GRID, { startMs: 0, endMs: 9000 }, 'endMs', 1)).toBeNull();
  });
});

describe('computeCountInBeatMs', () => {
  it.each([
    [1, 500],
    [1.25, 400],
    [0.5, 1000],
    [0.25, 1000],
  ])('at rate %d counts a 2000 ms bar in steps of %d ms', (playbackRate, beatMs) => {
    expect(computeCountInBeatMs(GRID, playbackRate)).toBe(beatMs);
  });

  it('counts at 100 beats per minute without chords or bars', () => {
    expect(computeCountInBeatMs(BARE_GRID, 1)).toBe(600);
  });
});
