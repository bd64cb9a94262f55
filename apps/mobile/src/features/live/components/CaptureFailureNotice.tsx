import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

import { StatusNotice } from './StatusNotice';

export function CaptureFailureNotice({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <StatusNotice
      icon={CameraOff}
      title="No camera or microphone"
      message="Another app may be using them."
    >
      <Button label="Retry" size="pill" className="mt-1.5" onPress={() => onRetry()} />
    </StatusNotice>
  );
}
