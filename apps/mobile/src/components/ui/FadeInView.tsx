import { type ReactElement, type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/lib/motion';

const SLIDE_DISTANCE_PX = 12;

/** Fades and slides its children in from above on mount. */
export function FadeInView({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING_CONFIG)), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE_PX }],
  }));
  return <Animated.View style={[{ maxWidth: '100%' }, style]}>{children}</Animated.View>;
}
