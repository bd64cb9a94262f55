import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { MAX_DURATION_MS } from '@riffcue/contracts';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState, RailButton, Text } from '@/components/ui';
import { formatClockTime } from '@/lib/format';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { useBottomInset } from '@/lib/useBottomInset';
import { getServices } from '@/services';
import type { CameraFacing } from '@/services/video-recorder';

import { RecordButton } from './RecordButton';
import { useRecording } from '../hooks/useRecording';

const NEXT_COUNTDOWN_SECONDS = { 3: 10, 10: 0, 0: 3 } as const;

interface RecorderProps {
  isDisabled: boolean;
  onRecorded: (uri: string) => void;
}

export function Recorder({ isDisabled, onRecorded }: RecorderProps): ReactElement {
  const { Preview } = getServices().videoRecorder;
  const bottomInset = useBottomInset();
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [countdownSeconds, setCountdownSeconds] = useState<keyof typeof NEXT_COUNTDOWN_SECONDS>(3);
  const { state, recorderRef, startCountdown, stopRecording } = useRecording(onRecorded);
  const isIdle = state.status === 'idle';
  const countdownLabel = countdownSeconds > 0 ? `${countdownSeconds} s` : 'Off';
  const isCameraOpen = useIsFocused() || !isIdle;
  if (!isCameraOpen && cameraStatus === 'ready') setCameraStatus('starting');
  usePreventRemove(!isIdle, stopRecording);
  useAnnouncement(state.status === 'countdown' ? String(state.remainingSeconds) : null);

  function flipCamera(): void {
    setCameraStatus('starting');
    setFacing(facing === 'front' ? 'back' : 'front');
  }

  if (cameraStatus === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn’t start"
        message="Close any other app that is using it."
        action={{ label: 'Retry', onPress: () => setCameraStatus('starting') }}
      />
    );
  }

  return (
    <View className="flex-1 bg-black">
      {isCameraOpen && (
        <Preview
          ref={recorderRef}
          facing={facing}
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
        />
      )}
      <View className="flex-1 items-center justify-center">
        {state.status === 'countdown' && (
          <View className="mt-24 h-40 w-40 items-center justify-center rounded-full bg-black/60">
            <Text
              allowFontScaling={false}
              className="font-display text-[88px] leading-[104px] text-primary"
            >
              {state.remainingSeconds}
            </Text>
          </View>
        )}
      </View>
      <View
        className="items-center gap-3 bg-black/60 pt-3"
        style={{ paddingBottom: bottomInset + 20 }}
      >
        <Text role="timer" variant="mono" className="text-white">
          {formatClockTime(state.status === 'recording' ? state.elapsedMs : 0)} /{' '}
          {formatClockTime(MAX_DURATION_MS)}
        </Text>
        <View className="w-full flex-row items-center justify-evenly">
          <RailButton
            icon={Timer}
            label={`Countdown: ${countdownLabel}`}
            caption={countdownLabel}
            disabled={!isIdle}
            onPress={() => setCountdownSeconds(NEXT_COUNTDOWN_SECONDS[countdownSeconds])}
          />
          <RecordButton
            state={state}
            disabled={isDisabled || cameraStatus !== 'ready'}
            onPress={() => (isIdle ? startCountdown(countdownSeconds) : stopRecording())}
          />
          <RailButton
            icon={SwitchCamera}
            label="Flip camera"
            caption="Flip"
            disabled={!isIdle}
            onPress={flipCamera}
          />
        </View>
      </View>
    </View>
  );
}
