import { findTabCursor, type Tab } from '@riffcue/music';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/lib/clamp';
import { COMPOSITED_STYLE } from '@/lib/motion';
import { useLayoutSize } from '@/lib/useLayoutSize';
import { useTransitionState } from '@/lib/useTransitionState';

import { StaffDrawing } from './StaffDrawing';
import { StaffLabels } from './StaffLabels';
import { StaffPressable } from './StaffPressable';
import { type TabPlaybackProps, useTabCursor } from '../hooks/useTabCursor';
import { computeStaffMetrics, STAFF_SIZES } from '../model/staff-metrics';
import { findNearestEventIndex } from '../model/staff-segments';
import { createStripLayout, findFloorIndex } from '../model/strip-layout';

/** The cursor's position as a share of the viewport; the rest shows what comes next. */
const CURSOR_X_FRACTION = 0.3;
/** Tiles kept behind the viewport, so that a short loop returns to a drawn tile. */
const RETAINED_TILE_COUNT = 1;
const OVERSCAN_WIDTH_PX = 80;

interface TabStripProps extends TabPlaybackProps {
  tab: Tab;
  isCompact?: boolean;
}

/** The whole tab as one line that scrolls under the cursor. Only the tiles in view are mounted. */
export const TabStrip = memo(function TabStrip({
  tab,
  isCompact = false,
  ...playbackProps
}: TabStripProps): ReactElement | null {
  const { positionMs } = playbackProps;
  const { cues, activeEventIndex, seekToEvent } = useTabCursor(tab, playbackProps);
  const { tiles, tileXs, columnXs, width } = useMemo(() => createStripLayout(tab), [tab]);
  const metrics = useMemo(
    () => computeStaffMetrics(tiles, STAFF_SIZES[isCompact ? 'compactStrip' : 'strip']),
    [tiles, isCompact],
  );
  const [{ width: viewportWidth }, onLayout] = useLayoutSize();

  // With x in place of each column, the strip moves at a constant speed from note to note.
  const pixelCues = useMemo(
    () => cues.map((cue) => ({ ...cue, column: columnXs[cue.column] ?? 0 })),
    [cues, columnXs],
  );
  const scrollX = useDerivedValue(() => {
    const cursorX = findTabCursor(pixelCues, positionMs.get()).column;
    return clamp(
      cursorX - CURSOR_X_FRACTION * viewportWidth,
      0,
      Math.max(0, width - viewportWidth),
    );
  });
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const [firstTileIndex, setFirstTileIndex] = useTransitionState(0);
  useAnimatedReaction(
    () => findFloorIndex(tileXs, scrollX.get()),
    (tileIndex, previousTileIndex) => {
      if (tileIndex !== previousTileIndex) scheduleOnRN(setFirstTileIndex, tileIndex);
    },
  );

  const firstTile = tiles[firstTileIndex] ?? tiles[0];
  if (!firstTile || tab.events.length === 0) return null;
  const windowEndX = (tileXs[firstTileIndex + 1] ?? width) + viewportWidth + OVERSCAN_WIDTH_PX;

  const seekToTouch = (touchX: number): void => {
    const x = touchX + scrollX.get();
    const tileIndex = findFloorIndex(tileXs, x);
    const eventIndex = findNearestEventIndex(
      tiles[tileIndex] ?? firstTile,
      x - (tileXs[tileIndex] ?? 0),
    );
    if (eventIndex !== undefined) seekToEvent?.(eventIndex);
  };

  return (
    <View
      pointerEvents={seekToEvent ? 'auto' : 'none'}
      className="flex-row rounded-tile bg-background/85 px-3"
    >
      <StaffLabels staff={firstTile.staff} metrics={metrics} />
      <StaffPressable
        aria-label="Tab strip"
        className="flex-1 overflow-hidden"
        style={{ height: metrics.height }}
        onLayout={onLayout}
        onPressAt={seekToEvent && seekToTouch}
      >
        <Animated.View
          pointerEvents="none"
          style={[{ width, height: metrics.height }, COMPOSITED_STYLE, scrollStyle]}
        >
          {tiles.map((tile, index) => {
            const left = tileXs[index] ?? 0;
            return (
              index >= firstTileIndex - RETAINED_TILE_COUNT &&
              left < windowEndX && (
                <View key={tile.startColumn} style={{ position: 'absolute', left }}>
                  <StaffDrawing
                    segment={tile}
                    metrics={metrics}
                    activeEventIndex={activeEventIndex}
                  />
                </View>
              )
            );
          })}
        </Animated.View>
      </StaffPressable>
    </View>
  );
});
