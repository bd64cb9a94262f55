import type { Instrument } from '@riffcue/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, instrumentGradients } from '@/lib/theme';

/** A glow in the instrument's colours, which shows wherever there is no video. */
export function LiveBackdrop({ instrument }: { instrument: Instrument }): ReactElement {
  const [darkColor, lightColor] = instrumentGradients[instrument];
  return (
    <LinearGradient
      colors={[applyOpacity(lightColor, 0.42), applyOpacity(darkColor, 0.16), colors.background]}
      locations={[0, 0.4, 0.85]}
      start={{ x: 0.9, y: 0 }}
      end={{ x: 0.3, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
