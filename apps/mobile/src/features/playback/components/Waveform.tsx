import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { TranslatedView } from '@/components/ui';
import { clamp } from '@/lib/clamp';
import { colors } from '@/lib/theme';

import { BAR_WIDTH_PX, createWaveformPath } from '../model/waveform-path';

interface WaveformProps {
  /** Amplitudes evenly spaced over durationMs, on any scale. */
  peaks: readonly number[];
  widthPx: number;
  heightPx: number;
  positionMs: SharedValue<number>;
  durationMs: number;
  /** The position at the left edge. */
  startMs?: number;
  /** The amplitude of a full-height bar. */
  maxPeak?: number;
}

export const Waveform = memo(function Waveform({
  peaks,
  widthPx,
  heightPx,
  positionMs,
  durationMs,
  startMs = 0,
  maxPeak = Math.max(...peaks),
}: WaveformProps): ReactElement {
  const path = useMemo(
    () => createWaveformPath(peaks, maxPeak, widthPx, heightPx),
    [peaks, maxPeak, widthPx, heightPx],
  );
  const remainingPx = useDerivedValue(() =>
    Math.round((1 - clamp((positionMs.get() - startMs) / durationMs, 0, 1)) * widthPx),
  );
  // Opposite translations slide a clipping window over the bright copy without a layout pass.
  const windowX = useDerivedValue(() => -remainingPx.get());

  const renderBars = (opacity: number): ReactElement => (
    <Svg width={widthPx} height={heightPx}>
      <Path
        d={path}
        stroke={colors.foreground}
        strokeOpacity={opacity}
        strokeWidth={BAR_WIDTH_PX}
        strokeLinecap="round"
      />
    </Svg>
  );

  return (
    <View aria-hidden pointerEvents="none" style={{ width: widthPx, height: heightPx }}>
      {renderBars(0.28)}
      <TranslatedView
        translateX={windowX}
        style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      >
        <TranslatedView translateX={remainingPx}>{renderBars(0.9)}</TranslatedView>
      </TranslatedView>
    </View>
  );
});
