import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { TranslatedView } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';
import { colors } from '@/lib/theme';
import { useLayoutSize } from '@/lib/useLayoutSize';

interface RangeProgressProps {
  positionMs: SharedValue<number>;
  startMs: number;
  endMs: number;
  className?: string;
}

/** A decorative bar that fills as positionMs moves from startMs to endMs. */
export function RangeProgress({
  positionMs,
  startMs,
  endMs,
  className,
}: RangeProgressProps): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const pixelRatio = PixelRatio.get();
  // Rounded to physical pixels, so that a slow bar is not redrawn at every frame.
  const filledWidth = useDerivedValue(() => {
    const fraction = clamp((positionMs.get() - startMs) / Math.max(1, endMs - startMs), 0, 1);
    return Math.round(fraction * width * pixelRatio) / pixelRatio;
  });
  return (
    <View
      testID="range-progress"
      className={cn('h-[3px] overflow-hidden rounded-full bg-white/20', className)}
      onLayout={onLayout}
    >
      <TranslatedView translateX={filledWidth} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, left: '-100%', borderRadius: 4, backgroundColor: colors.primary },
});
