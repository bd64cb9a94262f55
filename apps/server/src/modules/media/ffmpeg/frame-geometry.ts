import type { StreamReport } from './ffprobe-report';

export interface FrameSize {
  widthPx: number;
  heightPx: number;
}

interface FrameSizeLimit {
  shortSidePx: number;
  longSidePx: number;
}

/** The value 1 in a display matrix, which holds 16.16 fixed-point numbers. */
const MATRIX_UNIT = 65536;

/** Returns the size at which a player shows stream, after its pixel aspect ratio and rotation. */
export function getDisplaySize(stream: StreamReport): FrameSize {
  const [numerator = 1, denominator = 1] = stream.sample_aspect_ratio.split(':').map(Number);
  const widthPx = Math.round(stream.width * (numerator / denominator || 1));
  const isSideways = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways
    ? { widthPx: stream.height, heightPx: widthPx }
    : { widthPx, heightPx: stream.height };
}

/** False when the display matrix mirrors, scales or tilts frames, which some players ignore. */
export function hasOnlyRightAngleRotation(stream: StreamReport): boolean {
  return stream.side_data_list.every(({ displaymatrix }) => {
    if (!displaymatrix) return true;
    const [xx = 0, xy = 0, , yx = 0, yy = 0] = displaymatrix.match(/ -?\d+/g)?.map(Number) ?? [];
    return xx === yy && xy === -yx && xx * xy === 0 && Math.abs(xx + xy) === MATRIX_UNIT;
  });
}

/** Scales size down to limit, never up. Both results are even, as 4:2:0 video requires. */
export function fitFrameSize({ widthPx, heightPx }: FrameSize, limit: FrameSizeLimit): FrameSize {
  const scale = Math.min(
    1,
    limit.shortSidePx / Math.min(widthPx, heightPx),
    limit.longSidePx / Math.max(widthPx, heightPx),
  );
  const scaleSide = (sidePx: number): number =>
    Math.max(2, 2 * Math.floor(Math.round(sidePx * scale) / 2));
  return { widthPx: scaleSide(widthPx), heightPx: scaleSide(heightPx) };
}
