import type { TrimRange } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { TranslatedView } from '@/components/ui';
import { colors } from '@/lib/theme';
import { useLayoutSize } from '@/lib/useLayoutSize';
import type { VideoFrame } from '@/services/local-media-store';

import { Filmstrip } from './Filmstrip';
import { TrimHandle } from './TrimHandle';

const PLAYHEAD_STYLE = {
  position: 'absolute',
  top: -4,
  bottom: -4,
  width: 2,
  backgroundColor: colors.white,
} as const;

interface TrimBarProps {
  frames: VideoFrame[];
  range: TrimRange;
  videoDurationMs: number;
  /** Counts from range.trimStartMs. */
  positionMs: Pick<SharedValue<number>, 'get'>;
  onDrag: (edge: keyof TrimRange, positionMs: number) => void;
  onDragEnd: () => void;
}

export function TrimBar({
  frames,
  range: { trimStartMs, trimEndMs },
  videoDurationMs,
  positionMs,
  onDrag,
  onDragEnd,
}: TrimBarProps): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const pixelsPerMs = width / videoDurationMs;
  const playheadX = useDerivedValue(
    () => Math.min(trimStartMs + positionMs.get(), trimEndMs) * pixelsPerMs,
  );

  return (
    // The margin keeps the handles out of the edge area of Android's back gesture.
    <View className="mx-8 h-16" onLayout={onLayout}>
      <Filmstrip frames={frames} />
      <View className="absolute inset-0 flex-row">
        <View className="bg-black/70" style={{ flex: trimStartMs }} />
        <View className="border-y-[3px] border-primary" style={{ flex: trimEndMs - trimStartMs }} />
        <View className="bg-black/70" style={{ flex: videoDurationMs - trimEndMs }} />
      </View>
      <TranslatedView translateX={playheadX} style={PLAYHEAD_STYLE} />
      <TrimHandle
        side="start"
        positionMs={trimStartMs}
        pixelsPerMs={pixelsPerMs}
        onDrag={(edgeMs) => onDrag('trimStartMs', edgeMs)}
        onDragEnd={onDragEnd}
      />
      <TrimHandle
        side="end"
        positionMs={trimEndMs}
        pixelsPerMs={pixelsPerMs}
        onDrag={(edgeMs) => onDrag('trimEndMs', edgeMs)}
        onDragEnd={onDragEnd}
      />
    </View>
  );
}
