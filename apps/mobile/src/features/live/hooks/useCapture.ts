import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/services';
import type { RtcStream } from '@/services/rtc-platform';

import {
  type CameraFacing,
  createCameraConstraints,
  MICROPHONE_CONSTRAINTS,
} from '../rtc/capture-constraints';

export interface Capture {
  microphone: RtcStream | null;
  camera: RtcStream | null;
  isFrontCamera: boolean;
  hasFailed: boolean;
  flipCamera(): void;
  restart(): void;
}

/** Holds one device open. A new attemptIndex opens it again. */
function useDeviceStream(
  device: 'microphone' | CameraFacing,
  attemptIndex: number,
): RtcStream | 'failed' | null {
  const { rtcPlatform } = getServices();
  const [result, setResult] = useState<RtcStream | 'failed' | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const constraints =
      device === 'microphone'
        ? { audio: MICROPHONE_CONSTRAINTS }
        : { video: createCameraConstraints(device) };
    const request = rtcPlatform.getUserMedia(constraints).catch(() => null);
    void request.then((stream) => isCurrent && setResult(stream ?? 'failed'));
    return () => {
      isCurrent = false;
      setResult(null);
      void request.then((stream) => stream && rtcPlatform.releaseStream(stream));
    };
  }, [rtcPlatform, device, attemptIndex]);

  return result;
}

const increment = (count: number): number => count + 1;

/** The devices are separate streams, so that switching the camera never interrupts the sound. */
export function useCapture(): Capture {
  const [isFrontCamera, setIsFrontCamera] = useState(true);
  const [restartCount, restart] = useReducer(increment, 0);
  const [resumeCount, countResume] = useReducer(increment, 0);
  const microphone = useDeviceStream('microphone', restartCount);
  const camera = useDeviceStream(
    isFrontCamera ? 'user' : 'environment',
    restartCount + resumeCount,
  );

  // The system takes the camera from an app in the background.
  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) countResume();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, []);

  return {
    microphone: microphone === 'failed' ? null : microphone,
    camera: camera === 'failed' ? null : camera,
    isFrontCamera,
    hasFailed: microphone === 'failed' || camera === 'failed',
    flipCamera: () => setIsFrontCamera(!isFrontCamera),
    restart,
  };
}
