import { type ReactElement, useRef } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { playHaptic } from '@/lib/haptics';

interface StaffPressableProps extends ViewProps {
  /** Receives the x of the touch, or 0 for a keyboard or a screen reader. */
  onPressAt: ((x: number) => void) | undefined;
}

/** One touch target for all the notes of a drawing. Its children must ignore pointer events. */
export function StaffPressable({ onPressAt, ...props }: StaffPressableProps): ReactElement {
  const touchX = useRef(0);
  if (!onPressAt) return <View accessible role="img" {...props} />;
  return (
    <Pressable
      role="button"
      onPressIn={({ nativeEvent }) => {
        touchX.current = nativeEvent.locationX || 0;
      }}
      onPress={() => {
        playHaptic('selection');
        onPressAt(touchX.current);
      }}
      {...props}
    />
  );
}
