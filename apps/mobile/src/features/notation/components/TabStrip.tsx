import { findTabCursor, type Tab } from '@riffcue/music';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TranslatedView } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { useLayoutSize } from '@/lib/useLayoutSize';
import { useTransitionState } from '@/lib/useTransitionState';

import { StaffDrawing } from './StaffDrawing';
import { StaffLabels } from './StaffLabels';
import { StaffPressable } from './StaffPressable';
import { type TabPlaybackProps, useTabCursor } from '../hooks/useTabCursor';
import { createWindowPredicate, findFloorIndex } from '../model/item-window';
import { computeStaffMetrics, STAFF_SIZES } from '../model/staff-metrics';
import { findNearestEventIndex } from '../model/staff-segments';
import { createStripLayout } from '../model/strip-layout';

/** The cursor's position as a share of the viewport; the rest shows what comes next. */
const CURSOR_X_FRACTION = 0.3;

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
  const translateX = useDerivedValue(() => {
    const cursorX = findTabCursor(pixelCues, positionMs.get()).column;
    return -clamp(
      cursorX - CURSOR_X_FRACTION * viewportWidth,
      0,
      Math.max(0, width - viewportWidth),
    );
  });

  const [firstTileIndex, setFirstTileIndex] = useTransitionState(0);
  useAnimatedReaction(
    () => findFloorIndex(tileXs, -translateX.get()),
    (tileIndex, previousTileIndex) => {
      if (tileIndex !== previousTileIndex) scheduleOnRN(setFirstTileIndex, tileIndex);
    },
  );

  const firstTile = tiles[firstTileIndex] ?? tiles[0];
  if (!firstTile || tab.events.length === 0) return null;
  const isInWindow = createWindowPredicate(tileXs, firstTileIndex, viewportWidth);

  const seekToTouch = (touchX: number): void => {
    const x = touchX - translateX.get();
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
        <TranslatedView
          translateX={translateX}
          pointerEvents="none"
          style={{ width, height: metrics.height }}
        >
          {tiles.map(
            (tile, index) =>
              isInWindow(index) && (
                <View key={tile.startColumn} style={{ position: 'absolute', left: tileXs[index] }}>
                  <StaffDrawing
                    segment={tile}
                    metrics={metrics}
                    activeEventIndex={activeEventIndex}
                  />
                </View>
              ),
          )}
        </TranslatedView>
      </StaffPressable>
    </View>
  );
});
