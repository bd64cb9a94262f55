import { PortalHost } from '@rn-primitives/portal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialogHost } from './ConfirmDialog';
import { useHasOpenModal } from './modal-stack';
import { ToastHost } from './Toast';

/** Puts a toast under the screen's header, where the keyboard cannot cover it. */
const TOAST_OFFSET_PX = 68;

/** Hides children from TalkBack, which ignores aria-modal, while a sheet or dialog is open. */
export function ModalUnderlay({ children }: { children: ReactNode }): ReactElement {
  const hasOpenModal = useHasOpenModal();
  return (
    <View
      collapsable={false}
      className="flex-1"
      importantForAccessibility={hasOpenModal ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

/** Renders sheets, the confirm dialog and toasts, in that stacking order. */
export function OverlayHost(): ReactElement {
  const topInset = useSafeAreaInsets().top;
  return (
    <>
      <PortalHost />
      <ConfirmDialogHost />
      <View
        pointerEvents="none"
        className="absolute inset-x-4 items-center"
        style={{ top: topInset + TOAST_OFFSET_PX }}
      >
        <ToastHost />
      </View>
    </>
  );
}
