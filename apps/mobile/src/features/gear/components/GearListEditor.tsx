import { type GearItemInput, MAX_GEAR_ITEM_COUNT } from '@riffcue/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, PressableScale, SettingsGroup, Sheet } from '@/components/ui';

import { GearItemForm } from './GearItemForm';
import { GearSummary } from './GearSummary';

const MOVES = [
  { direction: 'up', step: -1, icon: ChevronUp },
  { direction: 'down', step: 1, icon: ChevronDown },
];

interface GearListEditorProps {
  value: readonly GearItemInput[];
  onChange: (items: GearItemInput[]) => void;
}

/** Adds, renames, reorders and removes the gear of a profile form. */
export function GearListEditor({ value: items, onChange }: GearListEditorProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Outlives isSheetOpen, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState<{ index: number; item?: GearItemInput }>({ index: 0 });
  const isFull = items.length >= MAX_GEAR_ITEM_COUNT;

  function openSheet(index: number): void {
    setSelection({ index, item: items[index] });
    setIsSheetOpen(true);
  }

  function replaceSelection(replacements: GearItemInput[]): void {
    onChange([
      ...items.slice(0, selection.index),
      ...replacements,
      ...items.slice(selection.index + 1),
    ]);
    setIsSheetOpen(false);
  }

  function moveItem(index: number, step: number): void {
    const nextItems = [...items];
    nextItems.splice(index + step, 0, ...nextItems.splice(index, 1));
    onChange(nextItems);
  }

  return (
    <View className="gap-2">
      {items.length > 0 && (
        <SettingsGroup>
          {items.map((item, index) => (
            <View key={item.id ?? index} className="flex-row items-center">
              <PressableScale
                aria-label={`Edit ${item.name}`}
                pressedScale={0.98}
                className="min-h-[60px] flex-1 flex-row py-2 pl-3"
                onPress={() => openSheet(index)}
              >
                <GearSummary item={item} />
              </PressableScale>
              {items.length > 1 &&
                MOVES.map(({ direction, step, icon }) => (
                  <IconButton
                    key={direction}
                    icon={icon}
                    label={`Move ${item.name} ${direction}`}
                    variant="ghost"
                    color="muted-foreground"
                    disabled={!items[index + step]}
                    onPress={() => moveItem(index, step)}
                  />
                ))}
            </View>
          ))}
        </SettingsGroup>
      )}
      <Button
        label={isFull ? `Max ${MAX_GEAR_ITEM_COUNT} pieces of gear` : 'Add gear'}
        icon={Plus}
        variant="secondary"
        size="medium"
        disabled={isFull}
        onPress={() => openSheet(items.length)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={selection.item ? 'Edit gear' : 'Add gear'}
      >
        <GearItemForm
          key={`${selection.index} ${selection.item?.name}`}
          item={selection.item}
          onSubmit={(item) => replaceSelection([item])}
          onRemove={() => replaceSelection([])}
        />
      </Sheet>
    </View>
  );
}
