import { MAX_DURATION_MS } from '@riffcue/contracts';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui';
import { useLatestCallback } from '@/lib/useLatestCallback';
import type { RecorderHandle } from '@/services/video-recorder';

export type RecordingState =
  | { status: 'idle' }
  | { status: 'countdown'; remainingSeconds: number }
  | { status: 'recording'; elapsedMs: number };

interface Recording {
  state: RecordingState;
  recorderRef: RefObject<RecorderHandle | null>;
  startCountdown: (durationSeconds: number) => void;
  /** Cancels the countdown or ends the recording. */
  stopRecording: () => void;
}

const TICK_INTERVAL_MS = 200;

export function useRecording(onRecorded: (uri: string) => void): Recording {
  const recorderRef = useRef<RecorderHandle>(null);
  const [state, setState] = useState<RecordingState>({ status: 'idle' });

  const recordVideo = useLatestCallback(async () => {
    const startedAtMs = performance.now();
    const updateElapsedTime = (): void =>
      setState({ status: 'recording', elapsedMs: performance.now() - startedAtMs });
    const timer = setInterval(updateElapsedTime, TICK_INTERVAL_MS);
    updateElapsedTime();
    try {
      const uri = await recorderRef.current?.recordVideo(MAX_DURATION_MS);
      if (uri) onRecorded(uri);
    } catch {
      showToast('The recording failed. Try again.', 'error');
    } finally {
      clearInterval(timer);
      setState({ status: 'idle' });
    }
  });

  const stopRecording = useLatestCallback(() => {
    if (state.status === 'recording') recorderRef.current?.stopRecording();
    else setState({ status: 'idle' });
  });

  const startCountdown = useLatestCallback((remainingSeconds: number) => {
    if (remainingSeconds > 0) setState({ status: 'countdown', remainingSeconds });
    else void recordVideo();
  });

  useEffect(() => {
    if (state.status !== 'countdown') return;
    const timer = setTimeout(() => startCountdown(state.remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [state, startCountdown]);

  // The system takes the camera from a background app; stopping first keeps what was recorded.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopRecording();
    });
    return () => subscription.remove();
  }, [stopRecording]);

  return { state, recorderRef, startCountdown, stopRecording };
}
