import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { cn } from '@/lib/class-names';
import { useLatestCallback } from '@/lib/useLatestCallback';

const TOUCH_WIDTH_PX = 44;
/** The part of the touch target inside the selection. It is small so that close handles stay apart. */
const INNER_WIDTH_PX = 12;

interface TrimHandleProps {
  side: 'start' | 'end';
  positionMs: number;
  pixelsPerMs: number;
  onDrag: (positionMs: number) => void;
  onDragEnd: () => void;
}

/** Pointer only: TrimStepper is the accessible way to move an edge. */
export function TrimHandle({
  side,
  positionMs,
  pixelsPerMs,
  onDrag,
  onDragEnd,
}: TrimHandleProps): ReactElement {
  const originRef = useRef({ positionMs, pointerX: 0 });
  const beginDrag = useLatestCallback((pointerX: number) => {
    originRef.current = { positionMs, pointerX };
  });
  const updateDrag = useLatestCallback((pointerX: number) =>
    onDrag(originRef.current.positionMs + (pointerX - originRef.current.pointerX) / pixelsPerMs),
  );
  const endDrag = useLatestCallback(onDragEnd);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ absoluteX }) => beginDrag(absoluteX))
        .onUpdate(({ absoluteX }) => updateDrag(absoluteX))
        .onFinalize(() => endDrag()),
    [beginDrag, updateDrag, endDrag],
  );

  const isStart = side === 'start';
  const left =
    positionMs * pixelsPerMs - (isStart ? TOUCH_WIDTH_PX - INNER_WIDTH_PX : INNER_WIDTH_PX);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`trim-${side}-handle`}
        className={cn('absolute inset-y-0', isStart && 'items-end')}
        style={{ left, width: TOUCH_WIDTH_PX, paddingHorizontal: INNER_WIDTH_PX }}
      >
        <View
          className={cn(
            'h-full w-4 items-center justify-center bg-primary',
            isStart ? 'rounded-l-control' : 'rounded-r-control',
          )}
        >
          <View className="h-5 w-[3px] rounded-full bg-primary-foreground" />
        </View>
      </View>
    </GestureDetector>
  );
}
