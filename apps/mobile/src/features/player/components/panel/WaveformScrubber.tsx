import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Text, TranslatedView } from '@/components/ui';
import {
  type LoopRange,
  type Playback,
  PlaybackTime,
  usePlaybackState,
  Waveform,
} from '@/features/playback';
import { formatClockTime } from '@/lib/format';
import { colors } from '@/lib/theme';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useLayoutSize } from '@/lib/useLayoutSize';

import type { LoopGrid } from '../../model/loop-grid';
import { ScrubArea } from '../ScrubArea';
import { LoopRegion } from './LoopRegion';

const PLAYHEAD_STYLE = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: -1,
  width: 2,
  borderRadius: 1,
  backgroundColor: colors.foreground,
} as const;

interface WaveformScrubberProps {
  peaks: readonly number[];
  playback: Playback;
  grid: LoopGrid;
}

export function WaveformScrubber({ peaks, playback, grid }: WaveformScrubberProps): ReactElement {
  const { positionMs, durationMs } = playback;
  const isCompact = useIsCompactLayout();
  const [{ width }, onLayout] = useLayoutSize();
  const loopRange = usePlaybackState(playback, (state) => state.loopRange);
  const [draggedRange, setDraggedRange] = useState<LoopRange | null>(null);
  const shownRange = loopRange && (draggedRange ?? loopRange);
  const playheadX = useDerivedValue(() => Math.round((positionMs.get() / durationMs) * width));

  function commitRange(range: LoopRange): void {
    setDraggedRange(null);
    playback.setLoopRange(range);
  }

  return (
    <View className="gap-1">
      <View onLayout={onLayout}>
        <ScrubArea playback={playback} className="py-1.5">
          <Waveform
            peaks={peaks}
            widthPx={width}
            heightPx={isCompact ? 20 : 32}
            positionMs={positionMs}
            durationMs={durationMs}
          />
          <TranslatedView translateX={playheadX} pointerEvents="none" style={PLAYHEAD_STYLE} />
        </ScrubArea>
        {shownRange && (
          <LoopRegion
            grid={grid}
            range={shownRange}
            pxPerMs={width / durationMs}
            onDrag={setDraggedRange}
            onDragEnd={commitRange}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        <PlaybackTime playback={playback} variant="micro" className="text-muted-foreground" />
        {shownRange && (
          <Text variant="micro" className="text-primary">
            Looping {formatClockTime(shownRange.startMs)} – {formatClockTime(shownRange.endMs)}
          </Text>
        )}
        <Text variant="micro" className="text-muted-foreground">
          {formatClockTime(durationMs)}
        </Text>
      </View>
    </View>
  );
}
