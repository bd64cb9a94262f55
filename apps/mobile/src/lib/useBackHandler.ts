import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestCallback } from './useLatestCallback';

/** Calls onBack in place of the default action of Android's back button while isEnabled. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useLatestCallback(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
