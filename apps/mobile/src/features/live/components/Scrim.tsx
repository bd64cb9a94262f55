import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '@/lib/theme';

const FADE_HEIGHT_PX = 80;
const [DENSE, MEDIUM, CLEAR] = [
  applyOpacity(colors.background, 0.88),
  applyOpacity(colors.background, 0.6),
  applyOpacity(colors.background, 0),
];

/** Darkens the video behind its parent, and fades out beyond it towards the screen's centre. */
export function Scrim({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const isTop = edge === 'top';
  return (
    <LinearGradient
      pointerEvents="none"
      colors={isTop ? [DENSE, MEDIUM, CLEAR] : [CLEAR, MEDIUM, DENSE]}
      locations={[0, isTop ? 0.5 : 0.28, 1]}
      style={[
        StyleSheet.absoluteFill,
        isTop ? { bottom: -FADE_HEIGHT_PX } : { top: -FADE_HEIGHT_PX },
      ]}
    />
  );
}
