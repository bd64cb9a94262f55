import type { Tab } from '@riffcue/music';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LayoutBoundary } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';
import { useFollowingScroll } from '@/lib/useFollowingScroll';
import { isCoveredLayout, useLayoutSize } from '@/lib/useLayoutSize';
import { useTransitionState } from '@/lib/useTransitionState';

import { ScoreText, StaffLine } from './ScoreRows';
import { createWindowPredicate, findFloorIndex } from '../model/item-window';
import { createScoreRows, listEventRowIndexes, measureStringOverflow } from '../model/score-layout';

const HORIZONTAL_PADDING_PX = 12;
const VERTICAL_PADDING_PX = 4;
/** A scroll offset is rounded to a physical pixel, and can stop just short of a row's top. */
const SCROLL_TOLERANCE_PX = 1;

interface TabScoreProps {
  tab: Tab;
  /** The highlighted event, which the score keeps in view; -1 for none. */
  activeEventIndex?: DerivedValue<number>;
  onEventPress?: (eventIndex: number) => void;
  /** On Android this also hands leftover scrolling to the parent, even a disabled pager. */
  isNestedScrollEnabled?: boolean;
  /** The card's height does not depend on its content, so a line is tightened to fit it. */
  hasFixedHeight?: boolean;
  className?: string;
}

/** The tab wrapped at bar lines, in a scrolling card. Only the lines near the viewport are drawn. */
export const TabScore = memo(function TabScore({
  tab,
  activeEventIndex,
  onEventPress,
  isNestedScrollEnabled = true,
  hasFixedHeight = false,
  className,
}: TabScoreProps): ReactElement {
  const [viewport, onLayout] = useLayoutSize();
  const [firstRowIndex, setFirstRowIndex] = useTransitionState(0);
  const [textHeights, setTextHeights] = useState<Record<number, number>>({});
  const contentWidth = Math.max(0, Math.floor(viewport.width) - 2 * HORIZONTAL_PADDING_PX);
  const visibleHeight = viewport.height - VERTICAL_PADDING_PX;
  const maxLineHeight = hasFixedHeight ? visibleHeight : Infinity;
  const rows = useMemo(
    () => createScoreRows(tab, contentWidth, maxLineHeight),
    [tab, contentWidth, maxLineHeight],
  );
  const eventRowIndexes = useMemo(() => listEventRowIndexes(rows), [rows]);

  const rowTops = [0];
  rows.forEach((row, index) => {
    const height = row.type === 'staff' ? row.metrics.height : (textHeights[index] ?? 0);
    rowTops.push((rowTops[index] ?? 0) + height);
  });

  const contentHeight = rowTops.at(-1) ?? 0;

  const { scrollProps, followItem } = useFollowingScroll({
    axis: 'y',
    getItemOffset: (index) =>
      (rowTops[index] ?? 0) + measureStringOverflow(rows[index], visibleHeight),
    onOffsetChange(offsetPx) {
      const viewportTop = clamp(offsetPx, 0, Math.max(0, contentHeight - viewport.height));
      setFirstRowIndex(findFloorIndex(rowTops, viewportTop + SCROLL_TOLERANCE_PX));
    },
  });
  const isMeasured = rows.every((row, index) => row.type === 'staff' || index in textHeights);
  useAnimatedReaction(
    () => (isMeasured ? (eventRowIndexes[activeEventIndex?.get() ?? -1] ?? null) : null),
    (rowIndex, previousRowIndex) => {
      if (rowIndex === null || rowIndex === previousRowIndex) return;
      scheduleOnRN(followItem, rowIndex, rowIndex - 1 === previousRowIndex);
    },
  );

  const isInWindow = createWindowPredicate(rowTops, firstRowIndex, viewport.height);
  return (
    <View className={cn('overflow-hidden rounded-card border border-border bg-card', className)}>
      <ScrollView
        {...scrollProps}
        role="group"
        aria-label="Tab staff"
        tabIndex={0}
        nestedScrollEnabled={isNestedScrollEnabled}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: HORIZONTAL_PADDING_PX,
          paddingVertical: VERTICAL_PADDING_PX,
        }}
        onLayout={onLayout}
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
                onLayout={({ nativeEvent: { layout } }) => {
                  if (isCoveredLayout(layout)) return;
                  setTextHeights((heights) => ({ ...heights, [index]: layout.height }));
                }}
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
