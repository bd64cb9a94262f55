import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors } from '@/lib/theme';

const SCRIM_COLORS = [applyOpacity(colors.black, 0.6), applyOpacity(colors.black, 0)] as const;

/** Keeps the status bar readable over a bright video, and fades out fadeHeightPx below it. */
export function HeaderScrim({ fadeHeightPx = 32 }: { fadeHeightPx?: number }): ReactElement {
  const height = useSafeAreaInsets().top + fadeHeightPx;
  return (
    <LinearGradient
      pointerEvents="none"
      colors={SCRIM_COLORS}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height }}
    />
  );
}
