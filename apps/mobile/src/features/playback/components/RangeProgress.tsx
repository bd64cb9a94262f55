import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';
import { COMPOSITED_STYLE } from '@/lib/motion';
import { colors } from '@/lib/theme';

const FILL_STYLE = {
  flex: 1,
  borderRadius: 2,
  backgroundColor: colors.primary,
  transformOrigin: 'left',
};
/** About a pixel of a full-width bar, so that a slow bar is not redrawn at every frame. */
const STEP_COUNT = 1000;

interface RangeProgressProps {
  positionMs: SharedValue<number>;
  startMs: number;
  endMs: number;
  className?: string;
}

const ProgressTrack = memo(function ProgressTrack({
  progress,
  className,
}: {
  progress: DerivedValue<number>;
  className?: string;
}): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View className={cn('h-[3px] rounded-full bg-white/20', className)}>
      <Animated.View style={[FILL_STYLE, COMPOSITED_STYLE, fillStyle]} />
    </View>
  );
});

/** A decorative bar that fills as positionMs moves from startMs to endMs. */
export function RangeProgress({
  positionMs,
  startMs,
  endMs,
  className,
}: RangeProgressProps): ReactElement {
  const progress = useDerivedValue(() => {
    const fraction = clamp((positionMs.get() - startMs) / Math.max(1, endMs - startMs), 0, 1);
    return Math.round(fraction * STEP_COUNT) / STEP_COUNT;
  });
  return <ProgressTrack progress={progress} className={className} />;
}
