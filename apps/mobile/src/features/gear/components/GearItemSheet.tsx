import type { GearItemInput } from '@riffcue/contracts';
import { type ReactElement, useState } from 'react';

import { confirmDiscardChanges, Sheet } from '@/components/ui';

import { GearItemForm } from './GearItemForm';

const NEW_ITEM: GearItemInput = { type: 'instrument', name: '' };

interface GearItemSheetProps {
  /** Undefined for a new item. */
  item: GearItemInput | undefined;
  /** Receives the edited item, or null when the user removes it. */
  onSubmit: (item: GearItemInput | null) => void;
}

/** Edits one item. It opens on mount, and opens again when the user keeps unsaved changes. */
export function GearItemSheet({ item, onSubmit }: GearItemSheetProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [values, setValues] = useState(item ?? NEW_ITEM);
  const hasChanges = item
    ? values.name !== item.name || values.type !== item.type
    : values.name.trim() !== '';

  // A drag has closed the sheet by the time this runs, so the question comes after the closing.
  async function closeSheet(): Promise<void> {
    setIsOpen(false);
    if (!hasChanges) return;
    const message = item ? 'This gear stays as it was.' : 'This gear won’t be added.';
    if (!(await confirmDiscardChanges(message))) setIsOpen(true);
  }

  function submitItem(submittedItem: GearItemInput | null): void {
    setIsOpen(false);
    onSubmit(submittedItem);
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={item ? 'Edit gear' : 'Add gear'}>
      <GearItemForm
        initialValues={values}
        onChange={setValues}
        onSubmit={submitItem}
        onRemove={item && (() => submitItem(null))}
      />
    </Sheet>
  );
}
