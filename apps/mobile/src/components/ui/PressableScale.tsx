import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { cn } from '@/lib/class-names';
import { type HapticEffect, playHaptic } from '@/lib/haptics';
import { TIMING_CONFIG } from '@/lib/motion';

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  pressedScale?: number;
  haptic?: HapticEffect;
  /** Announced as checked, selected or pressed, whichever `role` supports. */
  isSelected?: boolean;
}

/** NativeWind ignores `className` on animated components, so the inner Pressable resolves it. */
const AnimatedPressable = Animated.createAnimatedComponent(function StyledPressable({
  pressableClassName,
  ...props
}: PressableProps & { ref?: Ref<View>; pressableClassName: string }) {
  return <Pressable {...props} className={pressableClassName} />;
});

function getSelectionProps(role: Role, isSelected: boolean | undefined): object {
  if (isSelected === undefined) return {};
  if (role === 'tab') return { 'aria-selected': isSelected };
  if (role !== 'button') return { 'aria-checked': isSelected };
  // Browsers read aria-pressed, and phones accessibilityState.
  return { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } };
}

export function PressableScale({
  role = 'button',
  pressedScale = 0.97,
  haptic,
  isSelected,
  className,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      {...getSelectionProps(role, isSelected)}
      {...props}
      pressableClassName={cn('active:opacity-80', props.disabled && 'opacity-40', className)}
      style={[style, scaleStyle]}
      onPressIn={(event) => {
        if (!isMotionReduced) scale.set(withTiming(pressedScale, TIMING_CONFIG));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withTiming(1, TIMING_CONFIG));
        onPressOut?.(event);
      }}
      onPress={(event) => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
    />
  );
}
