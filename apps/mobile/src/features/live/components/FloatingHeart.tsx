import Heart from 'lucide-react-native/icons/heart';
import { memo, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';

import type { DrawnHeart } from '../hooks/useHearts';

const DURATION_MS = 2200;
const RISE_PX = 240;
const SWAY_PX = 16;
/** The golden angle gives consecutive hearts well-separated paths. */
const PHASE_STEP_RADIANS = 2.4;

/** Rises and fades once. Under Reduce Motion it only fades. */
export const FloatingHeart = memo(function FloatingHeart({ id, delayMs }: DrawnHeart) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const config = { duration: DURATION_MS, easing: Easing.out(Easing.quad), reduceMotion };
    progress.set(withDelay(delayMs, withTiming(1, config), reduceMotion));
  }, [progress, delayMs]);

  const style = useAnimatedStyle(() => {
    const position = isMotionReduced ? 0.15 : progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.08, 0.5, 1], [0, 1, 0.9, 0]),
      transform: [
        { translateX: Math.sin(id * PHASE_STEP_RADIANS + position * 5) * SWAY_PX },
        { translateY: -position * RISE_PX },
        { scale: interpolate(position, [0, 0.15, 1], [0.4, 1, 0.65]) },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: 'absolute', bottom: 0, right: 12 }, style]}>
      <Icon icon={Heart} size={28} color={id % 2 === 0 ? 'primary' : 'like'} isFilled />
    </Animated.View>
  );
});
