import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/lib/theme';

import { createCirclePath, createRectanglePath } from '../model/svg-paths';

const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10];
/** The keyboard starts on a C or an F and ends on an E or a B, so that no black key is cut. */
const LAST_KEYS = [11, 16, 23];
const PITCH_CLASS_F = 5;
const WIDTH = 68;
const TOP = 15;
const WHITE_KEY_HEIGHT = 50;
const BLACK_KEY_HEIGHT = 30;

interface PianoKeysProps {
  /** Ascending semitones above a C, within one octave. */
  pressedKeys: readonly number[];
  isActive: boolean;
}

/** Draws about an octave of keys into the 68 by 78 view box of ChordDiagram. */
export function PianoKeys({ pressedKeys, isActive }: PianoKeysProps): ReactElement {
  const firstKey = (pressedKeys[0] ?? 0) < PITCH_CLASS_F ? 0 : PITCH_CLASS_F;
  const lastKey = LAST_KEYS.find((key) => key >= Math.max(firstKey + 11, ...pressedKeys)) ?? 23;
  const keys = Array.from({ length: lastKey - firstKey + 1 }, (_, index) => firstKey + index);
  const isBlack = (key: number): boolean => BLACK_PITCH_CLASSES.includes(key % 12);
  const keyWidth = WIDTH / keys.filter((key) => !isBlack(key)).length;

  const white = { released: '', pressed: '', dots: '' };
  const black = { released: '', pressed: '', dots: '' };
  let x = 0;
  for (const key of keys) {
    const [paths, centerX, width, height] = isBlack(key)
      ? [black, x, 0.76 * keyWidth, BLACK_KEY_HEIGHT]
      : [white, x + keyWidth / 2, keyWidth, WHITE_KEY_HEIGHT];
    const isPressed = pressedKeys.includes(key);
    paths[isPressed ? 'pressed' : 'released'] += createRectanglePath(
      centerX - width / 2,
      TOP,
      width,
      height,
    );
    if (isPressed) paths.dots += createCirclePath(centerX, TOP + height - 7, 0.36 * width);
    if (!isBlack(key)) x += keyWidth;
  }

  return (
    <>
      <Path
        d={white.released}
        fill={colors.foreground}
        fillOpacity={0.6}
        stroke={colors.background}
      />
      <Path
        d={white.pressed}
        fill={isActive ? colors.primary : colors.foreground}
        stroke={colors.background}
      />
      <Path d={white.dots} fill={colors.background} />
      <Path d={black.released} fill={colors.background} />
      <Path
        d={black.pressed}
        fill={isActive ? colors.primary : colors.muted}
        stroke={colors.background}
      />
      <Path d={black.dots} fill={isActive ? colors.background : colors.foreground} />
    </>
  );
}
