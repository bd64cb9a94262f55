import type { Tab } from '@riffcue/music';
import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { type DerivedValue, useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LayoutBoundary } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';
import { useLatestCallback } from '@/lib/useLatestCallback';
import { useLayoutSize } from '@/lib/useLayoutSize';
import { useTransitionState } from '@/lib/useTransitionState';

import { ScoreText, StaffLine } from './ScoreRows';
import { createWindowPredicate, findFloorIndex } from '../model/item-window';
import { createScoreRows, listEventRowIndexes } from '../model/score-layout';

const HORIZONTAL_PADDING_PX = 12;
/** A scroll offset is rounded to a physical pixel, and can stop just short of a row's top. */
const SCROLL_TOLERANCE_PX = 1;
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
  const scrollOffsetY = useRef(0);
  const lastDragTimeMs = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [viewport, onLayout] = useLayoutSize();
  const [firstRowIndex, setFirstRowIndex] = useTransitionState(0);
  const [textHeights, setTextHeights] = useState<Record<number, number>>({});
  const contentWidth = Math.max(0, Math.floor(viewport.width) - 2 * HORIZONTAL_PADDING_PX);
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

  const contentHeight = rowTops.at(-1) ?? 0;
  function moveWindow(offsetY: number): void {
    scrollOffsetY.current = offsetY;
    const viewportTop = clamp(offsetY, 0, Math.max(0, contentHeight - viewport.height));
    setFirstRowIndex(findFloorIndex(rowTops, viewportTop + SCROLL_TOLERANCE_PX));
  }

  const isInWindow = createWindowPredicate(rowTops, firstRowIndex, viewport.height);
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
        onScroll={({ nativeEvent }) => moveWindow(nativeEvent.contentOffset.y)}
        onContentSizeChange={() => moveWindow(scrollOffsetY.current)}
        onScrollBeginDrag={() => {
          lastDragTimeMs.current = Date.now();
        }}
      >
        <LayoutBoundary width={contentWidth} height={contentHeight}>
          {rows.map((row, index) =>
            row.type === 'staff' ? (
              isInWindow(index) && (
                <StaffLine
                  key={index}
                  row={row}
                  top={rowTops[index] ?? 0}
                  activeEventIndex={activeEventIndex}
                  onEventPress={onEventPress}
                />
              )
            ) : (
              <View
                key={index}
                className="absolute inset-x-0"
                // Until its height is known, the text would overlap the next row.
                style={{ top: rowTops[index], opacity: index in textHeights ? 1 : 0 }}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTextHeights((heights) => ({ ...heights, [index]: layout.height }))
                }
              >
                <ScoreText lines={row.lines} width={contentWidth} />
              </View>
            ),
          )}
        </LayoutBoundary>
      </ScrollView>
    </View>
  );
});
