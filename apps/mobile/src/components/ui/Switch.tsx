import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { cn } from '@/lib/class-names';
import { playHaptic } from '@/lib/haptics';
import { TIMING_CONFIG } from '@/lib/motion';

const THUMB_TRAVEL_PX = 20;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL_PX : 0, TIMING_CONFIG) }],
  }));
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      checked={value}
      hitSlop={8}
      onCheckedChange={(isChecked) => {
        playHaptic('selection');
        onChange(isChecked);
      }}
      className={cn(
        'h-7 w-12 flex-row items-center rounded-full px-[3px]',
        value ? 'bg-primary' : 'bg-white/20',
      )}
    >
      <Animated.View style={thumbStyle}>
        <SwitchPrimitive.Thumb
          className={cn(
            'h-[22px] w-[22px] rounded-full',
            value ? 'bg-background' : 'bg-foreground',
          )}
        />
      </Animated.View>
    </SwitchPrimitive.Root>
  );
}
