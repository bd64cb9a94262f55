import type { RhythmCurves } from './rhythm-curves';
import type { Frames } from '../signal/frames';
import { copyVector } from '../signal/vector';

const ATTACK_FRAME_OFFSETS = [-1, 0, 1];
/** About a beat to either side. */
const CONTEXT_FRAME_OFFSETS = [-10, -6, -3, 0, 3, 6, 10];

/** Returns the change network's input for each of frameCount frames. It is the same in every key. */
export function listChangeInputs(
  { attacks, levels, novelties }: RhythmCurves,
  frameCount: number,
): Frames {
  const probes = [
    ...attacks.flatMap((curve) => ATTACK_FRAME_OFFSETS.map((offset) => ({ curve, offset }))),
    ...[...levels, ...novelties].flatMap((curve) =>
      CONTEXT_FRAME_OFFSETS.map((offset) => ({ curve, offset })),
    ),
  ];
  return Array.from({ length: frameCount }, (_, frame) =>
    copyVector(probes.map(({ curve, offset }) => curve[frame + offset] ?? 0)),
  );
}
