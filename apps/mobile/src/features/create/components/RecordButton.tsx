import { MAX_DURATION_MS } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { PressableScale } from '@/components/ui';
import { colors } from '@/lib/theme';

import type { RecordingState } from '../hooks/useRecording';

const SIZE_PX = 84;
const RING = { cx: SIZE_PX / 2, cy: SIZE_PX / 2, r: 39, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE_PX = 2 * Math.PI * RING.r;

const LABELS: Record<RecordingState['status'], string> = {
  idle: 'Start recording',
  countdown: 'Cancel countdown',
  recording: 'Stop recording',
};

interface RecordButtonProps {
  state: RecordingState;
  disabled: boolean;
  onPress: () => void;
}

/** The shutter, with a ring that fills over the longest possible recording. */
export function RecordButton({ state, ...props }: RecordButtonProps): ReactElement {
  const isIdle = state.status === 'idle';
  const progress = state.status === 'recording' ? state.elapsedMs / MAX_DURATION_MS : 0;
  return (
    <PressableScale
      aria-label={LABELS[state.status]}
      haptic="impact"
      className="items-center justify-center"
      {...props}
    >
      <Svg width={SIZE_PX} height={SIZE_PX} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Circle {...RING} stroke={colors.white} strokeOpacity={isIdle ? 1 : 0.4} />
        <Circle
          {...RING}
          stroke={colors.live}
          strokeDasharray={[progress * CIRCUMFERENCE_PX, CIRCUMFERENCE_PX]}
        />
      </Svg>
      <View
        className={
          isIdle ? 'absolute h-16 w-16 rounded-full bg-live' : 'absolute h-8 w-8 rounded-lg bg-live'
        }
      />
    </PressableScale>
  );
}
