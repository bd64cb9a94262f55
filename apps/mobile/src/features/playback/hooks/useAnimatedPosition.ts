import { useCallback, useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

import { type ClockAnchor, computePositionMs } from '../engine/clock-anchor';

/** A frame is displayed one refresh after it is computed, and then stays for another. */
const DISPLAY_LATENCY_MS = 28;

/** Evaluates the clock on the UI thread at each frame while it runs. */
export function useAnimatedPosition(anchorStore: StoreApi<ClockAnchor>): SharedValue<number> {
  const anchor = useSharedValue(anchorStore.getState());
  const positionMs = useSharedValue(anchorStore.getState().positionMs);

  const updatePosition = useCallback(() => {
    'worklet';
    positionMs.set(computePositionMs(anchor.get(), Date.now() + DISPLAY_LATENCY_MS));
  }, [anchor, positionMs]);
  const frameCallback = useFrameCallback(updatePosition, false);

  useEffect(() => {
    function applyAnchor(nextAnchor: ClockAnchor): void {
      const isRunning = nextAnchor.rate > 0;
      anchor.set(nextAnchor);
      if (!isRunning) positionMs.set(nextAnchor.positionMs);
      if (frameCallback.isActive !== isRunning) frameCallback.setActive(isRunning);
    }
    applyAnchor(anchorStore.getState());
    return anchorStore.subscribe(applyAnchor);
  }, [anchor, anchorStore, frameCallback, positionMs]);

  return positionMs;
}
