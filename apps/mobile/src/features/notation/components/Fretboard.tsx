import type { Voicing } from '@riffcue/music';
import type { ReactElement } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/lib/theme';

import { createCirclePath, createCrossPath, createLinePath } from '../model/svg-paths';

export const VISIBLE_FRET_COUNT = 4;
const NUT_Y = 12;
const FRET_HEIGHT = 16;
const OPEN_MARKER_Y = 5;

interface FretMarker {
  /** Counted from the bass side. */
  stringIndex: number;
  /** Null marks a muted string. */
  fret: number | null;
  isFilled: boolean;
}

interface FretboardProps {
  stringCount: number;
  firstFret: number;
  markers: readonly FretMarker[];
  barre?: Voicing['barre'];
  isLeftHanded: boolean;
}

/** Draws four frets into the 68 by 78 view box of ChordDiagram, with markers in its `color`. */
export function Fretboard({
  stringCount,
  firstFret,
  markers,
  barre,
  isLeftHanded,
}: FretboardProps): ReactElement {
  const [left, right] = firstFret === 1 ? [7, 61] : [firstFret < 10 ? 14 : 19, 63];
  const stringGap = (right - left) / (stringCount - 1);
  const dotRadius = Math.min(4.8, stringGap / 2);
  const bottom = NUT_Y + VISIBLE_FRET_COUNT * FRET_HEIGHT;
  const getX = (stringIndex: number): number =>
    isLeftHanded ? right - stringIndex * stringGap : left + stringIndex * stringGap;
  const getY = (fret: number): number => NUT_Y + (fret - firstFret + 0.5) * FRET_HEIGHT;

  let gridPath = '';
  for (let index = 0; index < stringCount; index += 1) {
    gridPath += createLinePath(getX(index), NUT_Y, getX(index), bottom);
  }
  for (let y = NUT_Y; y <= bottom; y += FRET_HEIGHT) gridPath += createLinePath(left, y, right, y);

  const paths = { muted: '', open: '', filled: '', hollow: '' };
  for (const { stringIndex, fret, isFilled } of markers) {
    const x = getX(stringIndex);
    if (fret === null) paths.muted += createCrossPath(x, OPEN_MARKER_Y, 2.2);
    else if (fret === 0 && isFilled) paths.filled += createCirclePath(x, OPEN_MARKER_Y, 3.8);
    else if (fret === 0) paths.open += createCirclePath(x, OPEN_MARKER_Y, 2.6);
    else if (isFilled) paths.filled += createCirclePath(x, getY(fret), dotRadius);
    else paths.hollow += createCirclePath(x, getY(fret), dotRadius - 0.8);
  }

  return (
    <>
      <Path d={gridPath} stroke={colors.foreground} strokeOpacity={0.45} strokeWidth={1} />
      {firstFret === 1 ? (
        <Path
          d={createLinePath(left - 0.5, NUT_Y, right + 0.5, NUT_Y)}
          stroke={colors.foreground}
          strokeWidth={2.6}
        />
      ) : (
        <SvgText
          x={0}
          y={getY(firstFret) + 4}
          fill={colors.foreground}
          fontFamily={fonts.semibold}
          fontSize={11}
        >
          {firstFret}
        </SvgText>
      )}
      {paths.muted !== '' && (
        <Path d={paths.muted} stroke={colors['muted-foreground']} strokeWidth={1.1} />
      )}
      {paths.open !== '' && (
        <Path d={paths.open} fill="none" stroke={colors.foreground} strokeWidth={1.1} />
      )}
      {barre && (
        <Path
          d={createLinePath(
            getX(barre.firstStringIndex),
            getY(barre.fret),
            getX(barre.lastStringIndex),
            getY(barre.fret),
          )}
          stroke="currentColor"
          strokeWidth={2 * dotRadius}
          strokeLinecap="round"
        />
      )}
      {paths.hollow !== '' && (
        <Path d={paths.hollow} fill={colors.card} stroke="currentColor" strokeWidth={1.4} />
      )}
      <Path d={paths.filled} fill="currentColor" />
    </>
  );
}
