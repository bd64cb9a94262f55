import { Image, type ImageProps } from 'expo-image';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { type Playback, Waveform } from '@/features/playback';
import { formatClockTime } from '@/lib/format';

const TILE_WIDTH_PX = 240;
const FRAME_WIDTH_PX = 48;
const RULER_STEPS_MS = [1000, 2000, 5000];
const MIN_RULER_SPACING_PX = 56;

export interface TimelineMedia {
  /** Evenly spread over the trimmed range. Shown while there are no waveformPeaks. */
  filmstripFrames?: readonly ImageProps['source'][];
  waveformPeaks?: readonly number[] | null;
}

interface TileProps extends TimelineMedia {
  playback: Playback;
  pixelsPerMs: number;
  height: number;
  left: number;
}

/** Returns the multiples of step in the range from the last one at or before start up to end. */
function listSteps(start: number, end: number, step: number): number[] {
  const firstIndex = Math.max(0, Math.floor(start / step));
  return Array.from(
    { length: Math.ceil(end / step) - firstIndex },
    (_, index) => (firstIndex + index) * step,
  );
}

const BackgroundTile = memo(function BackgroundTile({
  playback,
  pixelsPerMs,
  height,
  left,
  filmstripFrames = [],
  waveformPeaks,
}: TileProps): ReactElement {
  const totalWidth = playback.durationMs * pixelsPerMs;
  const width = Math.min(TILE_WIDTH_PX, totalWidth - left);
  const peaks = useMemo(() => {
    const peaksPerPixel = (waveformPeaks?.length ?? 0) / totalWidth;
    return waveformPeaks?.slice(
      Math.round(left * peaksPerPixel),
      Math.ceil((left + width) * peaksPerPixel),
    );
  }, [waveformPeaks, totalWidth, left, width]);

  if (waveformPeaks && peaks?.length) {
    return (
      <View className="absolute" style={{ left }}>
        <Waveform
          peaks={peaks}
          maxPeak={Math.max(...waveformPeaks)}
          widthPx={width}
          heightPx={height}
          positionMs={playback.positionMs}
          startMs={left / pixelsPerMs}
          durationMs={width / pixelsPerMs}
        />
      </View>
    );
  }
  return (
    <View className="absolute flex-row overflow-hidden bg-muted" style={{ left, width, height }}>
      {listSteps(left, left + width, FRAME_WIDTH_PX).map((x) => (
        <Image
          key={x}
          accessibilityLabel=""
          source={filmstripFrames[Math.floor((x / totalWidth) * filmstripFrames.length)]}
          style={{ width: FRAME_WIDTH_PX, height, opacity: 0.8 }}
        />
      ))}
    </View>
  );
});

interface TimelineBackgroundProps extends Omit<TileProps, 'left'> {
  windowStartMs: number;
  windowEndMs: number;
}

/** The waveform or the filmstrip over a time ruler, for the given window of the video only. */
export function TimelineBackground({
  windowStartMs,
  windowEndMs,
  ...tileProps
}: TimelineBackgroundProps): ReactElement {
  const { playback, pixelsPerMs, height } = tileProps;
  const endMs = Math.min(windowEndMs, playback.durationMs);
  const rulerStepMs =
    RULER_STEPS_MS.find((stepMs) => stepMs * pixelsPerMs >= MIN_RULER_SPACING_PX) ?? 10_000;
  return (
    <View aria-hidden pointerEvents="none">
      {listSteps(windowStartMs * pixelsPerMs, endMs * pixelsPerMs, TILE_WIDTH_PX).map((left) => (
        <BackgroundTile key={left} left={left} {...tileProps} />
      ))}
      {listSteps(windowStartMs, endMs, rulerStepMs).map((timeMs) => (
        <View
          key={timeMs}
          className="absolute w-10 border-l border-white/25 pl-1"
          style={{ left: timeMs * pixelsPerMs, top: height + 2 }}
        >
          <Text variant="micro" allowFontScaling={false} className="text-muted-foreground">
            {formatClockTime(timeMs)}
          </Text>
        </View>
      ))}
    </View>
  );
}
