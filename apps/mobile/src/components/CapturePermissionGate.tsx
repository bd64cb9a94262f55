import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, View } from 'react-native';

import { getServices } from '@/services';

import { EmptyState, Spinner } from './ui';

interface CapturePermissionGateProps {
  /** Completes "Riffcue needs both to", such as `go live`. */
  purpose: string;
  children: ReactNode;
}

/** Asks for the camera and microphone, and renders children once both are granted. */
export function CapturePermissionGate({
  purpose,
  children,
}: CapturePermissionGateProps): ReactNode {
  const { capturePermissions } = getServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void capturePermissions.requestAccess().then(setIsGranted);
  }, [capturePermissions]);

  // After a denial, the user can return from Settings with access granted.
  useEffect(() => {
    if (isGranted !== false) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void capturePermissions.checkAccess().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [capturePermissions, isGranted]);

  if (isGranted) return children;
  return (
    <View className="flex-1 justify-center">
      {isGranted === undefined ? (
        <Spinner size="large" />
      ) : (
        <EmptyState
          icon={CameraOff}
          title="Allow camera and microphone"
          message={`Riffcue needs both to ${purpose}. You can turn them on in Settings.`}
          action={{ label: 'Open Settings', onPress: capturePermissions.openSettings }}
        />
      )}
    </View>
  );
}
