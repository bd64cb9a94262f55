import type { Tab } from '@riffcue/music';
import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { type DerivedValue, useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { cn } from '@/lib/class-names';
import { useLatestCallback } from '@/lib/useLatestCallback';
import { useLayoutSize } from '@/lib/useLayoutSize';
import { useTransitionState } from '@/lib/useTransitionState';

import { ScoreText, StaffLine } from './ScoreRows';
import { createScoreRows, listEventRowIndexes } from '../model/score-layout';

const HORIZONTAL_PADDING_PX = 12;
/** The window of mounted lines moves by less than a line's height, so a step mounts one line. */
const WINDOW_STEP_PX = 80;
const OVERSCAN_HEIGHT_PX = 160;
/** After the user scrolls, the score does not follow the cursor for this long. */
const FOLLOW_SUSPENSION_MS = 3000;

interface TabScoreProps {
  tab: Tab;
  /** The highlighted event, which the score keeps in view; -1 for none. */
  activeEventIndex?: DerivedValue<number>;
  onEventPress?: (eventIndex: number) => void;
  /** On Android this also hands leftover scrolling to the parent, even a disabled pager. */
  isNestedScrollEnabled?: boolean;
  className?: string;
}

/** The tab wrapped at bar lines, in a scrolling card. Only the lines near the viewport are drawn. */
export const TabScore = memo(function TabScore({
  tab,
  activeEventIndex,
  onEventPress,
  isNestedScrollEnabled = true,
  className,
}: TabScoreProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const lastDragTimeMs = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [viewport, onLayout] = useLayoutSize();
  const [windowIndex, setWindowIndex] = useTransitionState(0);
  const [textHeights, setTextHeights] = useState<Record<number, number>>({});
  const contentWidth = Math.floor(viewport.width) - 2 * HORIZONTAL_PADDING_PX;
  const rows = useMemo(() => createScoreRows(tab, contentWidth), [tab, contentWidth]);
  const eventRowIndexes = useMemo(() => listEventRowIndexes(rows), [rows]);

  const rowTops = [0];
  rows.forEach((row, index) => {
    const height = row.type === 'staff' ? row.metrics.height : (textHeights[index] ?? 0);
    rowTops.push((rowTops[index] ?? 0) + height);
  });

  const scrollToRow = useLatestCallback((rowIndex: number, isAdjacent: boolean) => {
    if (Date.now() - lastDragTimeMs.current < FOLLOW_SUSPENSION_MS) return;
    scrollRef.current?.scrollTo({ y: rowTops[rowIndex], animated: isAdjacent && !isMotionReduced });
  });
  const isMeasured = rows.every((row, index) => row.type === 'staff' || index in textHeights);
  useAnimatedReaction(
    () => (isMeasured ? (eventRowIndexes[activeEventIndex?.get() ?? -1] ?? null) : null),
    (rowIndex, previousRowIndex) => {
      if (rowIndex === null || rowIndex === previousRowIndex) return;
      scheduleOnRN(scrollToRow, rowIndex, rowIndex - 1 === previousRowIndex);
    },
  );

  const windowTop = windowIndex * WINDOW_STEP_PX - OVERSCAN_HEIGHT_PX;
  const windowBottom = (windowIndex + 1) * WINDOW_STEP_PX + viewport.height + OVERSCAN_HEIGHT_PX;
  return (
    <View className={cn('overflow-hidden rounded-card border border-border bg-card', className)}>
      <ScrollView
        ref={scrollRef}
        role="group"
        aria-label="Tab staff"
        tabIndex={0}
        nestedScrollEnabled={isNestedScrollEnabled}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        contentContainerStyle={{ paddingHorizontal: HORIZONTAL_PADDING_PX, paddingVertical: 4 }}
        onLayout={onLayout}
        onScroll={({ nativeEvent }) =>
          setWindowIndex(Math.floor(nativeEvent.contentOffset.y / WINDOW_STEP_PX))
        }
        onScrollBeginDrag={() => {
          lastDragTimeMs.current = Date.now();
        }}
      >
        {rows.map((row, index) =>
          row.type === 'staff' ? (
            <StaffLine
              key={index}
              row={row}
              isInWindow={
                (rowTops[index + 1] ?? 0) > windowTop && (rowTops[index] ?? 0) < windowBottom
              }
              activeEventIndex={activeEventIndex}
              onEventPress={onEventPress}
            />
          ) : (
            <View
              key={index}
              onLayout={({ nativeEvent: { layout } }) =>
                setTextHeights((heights) => ({ ...heights, [index]: layout.height }))
              }
            >
              <ScoreText lines={row.lines} width={contentWidth} />
            </View>
          ),
        )}
      </ScrollView>
    </View>
  );
});
