import * as AlertDialog from '@rn-primitives/alert-dialog';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

import { Button } from './Button';
import { useIsModalCovered } from './modal-stack';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True by default. */
  isDestructive?: boolean;
}

const useConfirmStore = create<{
  request: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ request: null }));

function settleRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Shows an alert dialog and resolves to whether the user confirmed. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  settleRequest(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function ConfirmDialogHost(): ReactElement | null {
  const request = useConfirmStore((state) => state.request);
  const isCovered = useIsModalCovered(request !== null);
  useEffect(() => () => settleRequest(false), []);
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = true } = request;

  return (
    <AlertDialog.Root
      open
      onOpenChange={() => settleRequest(false)}
      accessibilityViewIsModal={!isCovered}
      className="absolute inset-0"
    >
      <AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-black/70 p-6">
        <AlertDialog.Content className="w-full max-w-[360px] gap-2 rounded-tile border border-border bg-card p-5">
          <AlertDialog.Title asChild>
            <Text variant="heading">{title}</Text>
          </AlertDialog.Title>
          <AlertDialog.Description asChild>
            <Text variant="muted">{message}</Text>
          </AlertDialog.Description>
          <View className="mt-3 gap-2">
            <Button
              label={confirmLabel}
              size="medium"
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <AlertDialog.Cancel asChild>
              <Button label={cancelLabel} size="medium" variant="muted" />
            </AlertDialog.Cancel>
          </View>
        </AlertDialog.Content>
      </AlertDialog.Overlay>
    </AlertDialog.Root>
  );
}
