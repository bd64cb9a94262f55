import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/lib/theme';

import { createRectanglePath } from '../layout/svg-paths';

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
  color: string;
}

/** Draws about an octave of keys into the 68 by 78 view box of ChordDiagram. */
export function PianoKeys({ pressedKeys, color }: PianoKeysProps): ReactElement {
  const firstKey = (pressedKeys[0] ?? 0) < PITCH_CLASS_F ? 0 : PITCH_CLASS_F;
  const lastKey = LAST_KEYS.find((key) => key >= Math.max(firstKey + 11, ...pressedKeys)) ?? 23;
  const keys = Array.from({ length: lastKey - firstKey + 1 }, (_, index) => firstKey + index);
  const isBlack = (key: number): boolean => BLACK_PITCH_CLASSES.includes(key % 12);
  const keyWidth = WIDTH / keys.filter((key) => !isBlack(key)).length;

  const paths = { white: '', pressedWhite: '', black: '', pressedBlack: '' };
  let x = 0;
  for (const key of keys) {
    const isPressed = pressedKeys.includes(key);
    if (isBlack(key)) {
      const path = createRectanglePath(x - 0.38 * keyWidth, TOP, 0.76 * keyWidth, BLACK_KEY_HEIGHT);
      paths[isPressed ? 'pressedBlack' : 'black'] += path;
    } else {
      const path = createRectanglePath(x, TOP, keyWidth, WHITE_KEY_HEIGHT);
      paths[isPressed ? 'pressedWhite' : 'white'] += path;
      x += keyWidth;
    }
  }

  return (
    <>
      <Path
        d={paths.white}
        fill={colors.foreground}
        fillOpacity={0.32}
        stroke={colors.background}
      />
      <Path d={paths.pressedWhite} fill={color} stroke={colors.background} />
      <Path d={paths.black} fill={colors.background} />
      <Path d={paths.pressedBlack} fill={color} stroke={colors.background} strokeWidth={1.2} />
    </>
  );
}
