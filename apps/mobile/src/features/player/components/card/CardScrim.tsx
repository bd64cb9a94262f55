import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeaderScrim } from '@/components/ui';
import { applyOpacity, colors } from '@/lib/theme';

const getShade = (opacity: number): string => applyOpacity(colors.black, opacity);

/** Darkens the edges of the video under the header, the action rail and the post's details. */
export function CardScrim({ bottomHeight }: { bottomHeight: number }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0 justify-end">
      <HeaderScrim fadeHeightPx={110} />
      <LinearGradient
        colors={[getShade(0), getShade(0.1), getShade(0.52), getShade(0.6)]}
        locations={[0, 0.28, 0.75, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ position: 'absolute', top: 0, right: 0, bottom: 0, width: 150 }}
      />
      <LinearGradient
        colors={[getShade(0), getShade(0.16), getShade(0.62), getShade(0.92)]}
        locations={[0, 0.15, 0.4, 1]}
        style={{ height: bottomHeight * 1.6 }}
      />
    </View>
  );
}
