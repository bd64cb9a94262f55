import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMING_CONFIG } from '@/lib/motion';

const ENTRY_OFFSET_PX = 120;
const CLOSE_DISTANCE_PX = 60;

interface PanelSurfaceProps {
  onClose: () => void;
  children: ReactNode;
}

/** A non-modal sheet that slides in, and closes when its handle is pressed or dragged down. */
export function PanelSurface({ onClose, children }: PanelSurfaceProps): ReactElement {
  const offsetPx = useSharedValue(ENTRY_OFFSET_PX);
  useEffect(() => offsetPx.set(withTiming(0, TIMING_CONFIG)), [offsetPx]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetPx.get() }] }));

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => offsetPx.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          if (translationY > CLOSE_DISTANCE_PX) scheduleOnRN(onClose);
          else offsetPx.set(withTiming(0, TIMING_CONFIG));
        }),
    [offsetPx, onClose],
  );

  return (
    <Animated.View style={offsetStyle}>
      <View
        role="region"
        aria-label="Chords and tab"
        className="-mt-4 rounded-t-sheet border-t border-border bg-background"
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Pressable
              role="button"
              aria-label="Close chords and tab"
              className="h-6 items-center justify-center"
              onPress={onClose}
            >
              <View className="h-1 w-9 rounded-full bg-white/25" />
            </Pressable>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
