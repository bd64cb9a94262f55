import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LoopRange } from '@/features/playback';
import { playHaptic } from '@/lib/haptics';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { type LoopEdge, type LoopGrid, moveLoopEdge } from '../../model/loop-grid';

const HANDLE_WIDTH_PX = 36;
/** The rest of a handle lies outside the range, so that the handles of a short range stay apart. */
const HANDLE_OVERLAP_PX = 10;

interface LoopRegionProps {
  grid: LoopGrid;
  range: LoopRange;
  pxPerMs: number;
  onDrag: (range: LoopRange) => void;
  onDragEnd: (range: LoopRange) => void;
}

function EdgeHandle({
  edge,
  grid,
  range,
  pxPerMs,
  onDrag,
  onDragEnd,
}: LoopRegionProps & { edge: LoopEdge }): ReactElement {
  const drag = useRef({ originMs: 0, range });
  const startDrag = useLatestCallback(() => {
    drag.current = { originMs: range[edge], range };
    playHaptic('selection');
  });
  const updateDrag = useLatestCallback((translationX: number) => {
    const positionMs = drag.current.originMs + translationX / pxPerMs;
    const movedRange = moveLoopEdge(grid, range, edge, positionMs);
    if (!movedRange || movedRange[edge] === drag.current.range[edge]) return;
    drag.current.range = movedRange;
    onDrag(movedRange);
  });
  const endDrag = useLatestCallback(() => onDragEnd(drag.current.range));
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onStart(() => startDrag())
        .onUpdate(({ translationX }) => updateDrag(translationX))
        .onEnd(() => endDrag()),
    [startDrag, updateDrag, endDrag],
  );

  const edgeOffsetPx = edge === 'startMs' ? HANDLE_WIDTH_PX - HANDLE_OVERLAP_PX : HANDLE_OVERLAP_PX;
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="absolute inset-y-0"
        style={{ left: range[edge] * pxPerMs - edgeOffsetPx, width: HANDLE_WIDTH_PX }}
      />
    </GestureDetector>
  );
}

/** The frame of a loop range over the waveform, with edges that snap as they are dragged. */
export function LoopRegion(props: LoopRegionProps): ReactElement {
  const { range, pxPerMs } = props;
  return (
    <>
      <View
        pointerEvents="none"
        className="absolute inset-y-0"
        style={{ left: range.startMs * pxPerMs, width: (range.endMs - range.startMs) * pxPerMs }}
      >
        <View className="-mx-1.5 flex-1 rounded-lg border-x-[6px] border-y border-primary bg-primary/10" />
      </View>
      <EdgeHandle edge="startMs" {...props} />
      <EdgeHandle edge="endMs" {...props} />
    </>
  );
}
