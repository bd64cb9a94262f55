import { NavigationContext } from '@react-navigation/native';
import { Portal } from '@rn-primitives/portal';
import { type ReactElement, use, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { TIMING_CONFIG } from '@/lib/motion';
import { useBackHandler } from '@/lib/useBackHandler';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { IsInSheetContext } from './sheet-context';
import { SheetSurface, type SheetProps } from './SheetSurface';

/**
 * A modal bottom sheet that also closes when its screen loses focus. `children` render through a
 * portal: they see the app's providers and the screen's navigation, but no other context, and an
 * input's state belongs in a component inside the sheet.
 */
export function Sheet({ isOpen, onClose, ...props }: SheetProps): ReactElement | null {
  const portalName = useId();
  const navigation = use(NavigationContext);
  const [isMounted, setIsMounted] = useState(isOpen);
  const requestClose = useLatestCallback(() => {
    if (isOpen) onClose();
  });
  if (isOpen && !isMounted) setIsMounted(true);

  useBackHandler(isOpen, requestClose);
  useEffect(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    if (isOpen) return navigation?.addListener('blur', requestClose);
    const timer = setTimeout(() => setIsMounted(false), TIMING_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isMounted, isOpen, navigation, requestClose]);

  if (!isMounted) return null;
  return (
    <Portal name={portalName}>
      <NavigationContext key={portalName} value={navigation}>
        <IsInSheetContext value>
          <SheetSurface isOpen={isOpen} onClose={requestClose} {...props} />
        </IsInSheetContext>
      </NavigationContext>
    </Portal>
  );
}
