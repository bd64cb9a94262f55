import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns positionMs rounded down to a multiple of stepMs, rendering only when that changes. */
export function useQuantizedPosition(positionMs: SharedValue<number>, stepMs: number): number {
  const [quantizedMs, setQuantizedMs] = useState(0);
  useAnimatedReaction(
    () => Math.floor(positionMs.get() / stepMs) * stepMs,
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) scheduleOnRN(setQuantizedMs, currentMs);
    },
  );
  return quantizedMs;
}
