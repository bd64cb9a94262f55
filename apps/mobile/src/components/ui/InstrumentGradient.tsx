import type { Instrument } from '@riffcue/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { instrumentGradients } from '@/lib/theme';

/** Fills its parent with the instrument's diagonal gradient. */
export function InstrumentGradient({ instrument }: { instrument: Instrument }): ReactElement {
  return (
    <LinearGradient
      colors={instrumentGradients[instrument]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
