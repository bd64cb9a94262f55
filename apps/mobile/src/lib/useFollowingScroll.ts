import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLatestCallback } from './useLatestCallback';

/** After the user scrolls, the view keeps its offset for this long. */
const SUSPENSION_MS = 3000;

interface FollowingScrollOptions {
  axis: 'x' | 'y';
  /** Returns the scroll offset that shows the item at index. */
  getItemOffset: (index: number) => number;
  /** offsetPx can exceed the scrollable range. followedIndex is null while the user is in control. */
  onOffsetChange: (offsetPx: number, followedIndex: number | null) => void;
}

interface FollowingScroll {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  followItem: (index: number, isAnimated: boolean) => void;
}

/** Keeps one item of a ScrollView in view, also when the content is resized, but yields to the user. */
export function useFollowingScroll({
  axis,
  getItemOffset,
  onOffsetChange,
}: FollowingScrollOptions): FollowingScroll {
  const scrollRef = useRef<ScrollView>(null);
  const lastOffsetPx = useRef(0);
  const dragTimestampMs = useRef(0);
  const followedIndex = useRef<number>(null);
  const isMotionReduced = useReducedMotion();

  const getFollowedIndex = (): number | null =>
    Date.now() - dragTimestampMs.current < SUSPENSION_MS ? null : followedIndex.current;

  function reportOffset(offsetPx: number): void {
    lastOffsetPx.current = offsetPx;
    onOffsetChange(offsetPx, getFollowedIndex());
  }

  const followItem = useLatestCallback((index: number, isAnimated: boolean) => {
    const animated = isAnimated && !isMotionReduced && followedIndex.current !== null;
    followedIndex.current = index;
    if (getFollowedIndex() === null) return;
    const offsetPx = getItemOffset(index);
    scrollRef.current?.scrollTo({ [axis]: offsetPx, animated });
    if (!animated) reportOffset(offsetPx);
  });

  function handleContentSizeChange(): void {
    const index = getFollowedIndex();
    if (index === null) reportOffset(lastOffsetPx.current);
    else followItem(index, false);
  }

  function suspendFollowing(): void {
    dragTimestampMs.current = Date.now();
    reportOffset(lastOffsetPx.current);
  }

  return {
    followItem,
    scrollProps: {
      ref: scrollRef,
      // With a longer interval, Android can drop the last event of a scroll.
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => reportOffset(nativeEvent.contentOffset[axis]),
      onContentSizeChange: handleContentSizeChange,
      onScrollBeginDrag: suspendFollowing,
      onScrollEndDrag: suspendFollowing,
      // A browser sends no drag events.
      ...(Platform.OS === 'web' && { onWheel: suspendFollowing, onTouchMove: suspendFollowing }),
    },
  };
}
