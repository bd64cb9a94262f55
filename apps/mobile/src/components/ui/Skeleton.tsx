import { type ReactElement, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { cn } from '@/lib/class-names';
import { colors } from '@/lib/theme';

const PULSE_DURATION_MS = 900;

/** A pulsing block that `className` or `style` gives the shape of the awaited content. */
export function Skeleton({ className, ...props }: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View className={cn('overflow-hidden rounded-control', className)} {...props}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.muted }, pulseStyle]} />
    </View>
  );
}

/** Groups skeletons into one element that screen readers announce as loading. */
export function SkeletonGroup(props: ViewProps): ReactElement {
  return <View accessible role="progressbar" aria-label="Loading" {...props} />;
}

/** The skeleton of a list whose rows have an avatar and two lines. */
export function RowListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-2.5">
          <Skeleton className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3 w-2/5" />
            <Skeleton className={cn('h-3', index % 2 ? 'w-3/5' : 'w-4/5')} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
