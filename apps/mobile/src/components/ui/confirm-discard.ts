import { confirmAction } from './ConfirmDialog';

/** Resolves to whether the user agrees to leave a form that has unsaved changes. */
export function confirmDiscardChanges(message: string): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}
