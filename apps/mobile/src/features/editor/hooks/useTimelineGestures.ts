import { findActiveMarkIndex } from '@riffcue/music';
import { useMemo, useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { playHaptic } from '@/lib/haptics';
import { sizes } from '@/lib/theme';
import { useLatestCallback } from '@/lib/useLatestCallback';

import type { Editor } from './useEditor';
import { selectTrackItems } from '../store/editor-store';

const PAN_THRESHOLD_PX = 4;
/** A browser sends a click after a mouse drag; it arrives within this time. */
const CLICK_SUPPRESSION_MS = 100;

export interface ItemDrag {
  fromMs: number;
  toMs: number;
}

interface TimelineGeometry {
  playheadX: number;
  /** Touches above this y are on the lane of marks or points. */
  laneBottom: number;
  pixelsPerMs: number;
}

interface TimelineGestures {
  gesture: ComposedGesture;
  drag: ItemDrag | null;
  /** Selects the item at atMs and moves the playhead to it. */
  pressItem: (atMs: number) => void;
}

/** A pan that starts on an item's label, or on the selected item, drags it. Any other pan scrubs. */
export function useTimelineGestures(
  { store, actions, playback }: Editor,
  { playheadX, laneBottom, pixelsPerMs }: TimelineGeometry,
  onZoom: (factor: number) => void,
): TimelineGestures {
  const [drag, setDrag] = useState<ItemDrag | null>(null);
  const pan = useRef({ startX: 0, startMs: 0, isItemDrag: false, endTimestampMs: 0 });

  const beginPan = useLatestCallback((x: number, y: number) => {
    const state = store.getState();
    const items = selectTrackItems(state);
    const touchMs = playback.getPositionMs() + (x - playheadX) / pixelsPerMs;
    const item = y < laneBottom ? items[findActiveMarkIndex(items, touchMs)] : undefined;
    const isItemDrag =
      item !== undefined &&
      (item.atMs === state.selectedAtMs ||
        (touchMs - item.atMs) * pixelsPerMs <= sizes.touchTarget);
    const startMs = isItemDrag ? item.atMs : playback.getPositionMs();
    pan.current = { startX: x, startMs, isItemDrag, endTimestampMs: 0 };
  });

  const updatePan = useLatestCallback((x: number, hasEnded: boolean) => {
    const { startX, startMs, isItemDrag } = pan.current;
    const offsetMs = (x - startX) / pixelsPerMs;
    if (hasEnded) pan.current.endTimestampMs = Date.now();
    if (isItemDrag) {
      const toMs = actions.resolveDrag(startMs, startMs + offsetMs);
      setDrag(hasEnded ? null : { fromMs: startMs, toMs });
      if (hasEnded) actions.moveItem(startMs, toMs);
      return;
    }
    playback.scrubTo(startMs - offsetMs);
    if (!hasEnded) return;
    playback.endScrub();
    actions.resetToPlayhead();
  });

  const startPan = useLatestCallback(() => {
    if (!pan.current.isItemDrag) return;
    playHaptic('selection');
    playback.pause();
    actions.selectItem(pan.current.startMs);
  });

  const pressItem = useLatestCallback((atMs: number) => {
    if (Date.now() - pan.current.endTimestampMs < CLICK_SUPPRESSION_MS) return;
    playback.pause();
    playback.seekTo(atMs);
    actions.resetToPlayhead();
    actions.selectItem(atMs);
  });

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => onZoom(scaleChange))
          .withTestId('timeline-pinch'),
        Gesture.Pan()
          .runOnJS(true)
          .maxPointers(1)
          .activeOffsetX([-PAN_THRESHOLD_PX, PAN_THRESHOLD_PX])
          .onBegin(({ x, y }) => beginPan(x, y))
          .onStart(startPan)
          .onUpdate(({ x }) => updatePan(x, false))
          .onEnd(({ x }) => updatePan(x, true))
          .withTestId('timeline-pan'),
      ),
    [onZoom, beginPan, startPan, updatePan],
  );
  return { gesture, drag, pressItem };
}
