import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type Playback, useQuantizedPosition } from '@/features/playback';
import { formatClockTime } from '@/lib/format';
import { useLayoutSize } from '@/lib/useLayoutSize';

const ACCESSIBILITY_STEP_MS = 2000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubAreaProps {
  playback: Playback;
  className?: string;
  children: ReactNode;
}

/** A slider whose width spans the video: a tap seeks and a horizontal drag scrubs. */
export function ScrubArea({ playback, className, children }: ScrubAreaProps): ReactElement {
  const { durationMs, getPositionMs, seekTo, scrubTo, endScrub } = playback;
  const [{ width }, onLayout] = useLayoutSize();
  const positionMs = useQuantizedPosition(playback.positionMs, 1000);

  const gesture = useMemo(() => {
    const msPerPx = durationMs / Math.max(1, width);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onUpdate(({ x }) => scrubTo(x * msPerPx))
        .onEnd(() => endScrub()),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(12)
        .onStart(({ x }) => seekTo(x * msPerPx)),
    );
  }, [durationMs, width, seekTo, scrubTo, endScrub]);

  const track = useMemo(
    () => (
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className={className} onLayout={onLayout}>
          {children}
        </View>
      </GestureDetector>
    ),
    [gesture, className, onLayout, children],
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Video position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={positionMs / 1000}
      aria-valuetext={`${formatClockTime(positionMs)} of ${formatClockTime(durationMs)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        seekTo(getPositionMs() + direction * ACCESSIBILITY_STEP_MS);
      }}
    >
      {track}
    </View>
  );
}
