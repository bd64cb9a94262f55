import { type GearItemInput, MAX_GEAR_ITEM_COUNT } from '@riffcue/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, PressableScale, SettingsGroup } from '@/components/ui';

import { GearItemSheet } from './GearItemSheet';
import { GearSummary } from './GearSummary';

const MOVES = [
  { direction: 'up', step: -1, icon: ChevronUp },
  { direction: 'down', step: 1, icon: ChevronDown },
];

interface Selection {
  /** Differs for each opening of the sheet. */
  key: number;
  index: number;
  item: GearItemInput | undefined;
}

interface GearListEditorProps {
  value: readonly GearItemInput[];
  onChange: (items: GearItemInput[]) => void;
}

/** Adds, renames, reorders and removes the gear of a profile form. */
export function GearListEditor({ value: items, onChange }: GearListEditorProps): ReactElement {
  const [selection, setSelection] = useState<Selection>();
  const isFull = items.length >= MAX_GEAR_ITEM_COUNT;

  function openSheet(index: number): void {
    setSelection({ key: (selection?.key ?? 0) + 1, index, item: items[index] });
  }

  function replaceItem(index: number, item: GearItemInput | null): void {
    onChange([...items.slice(0, index), ...(item ? [item] : []), ...items.slice(index + 1)]);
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
      {selection && (
        <GearItemSheet
          key={selection.key}
          item={selection.item}
          onSubmit={(item) => replaceItem(selection.index, item)}
        />
      )}
    </View>
  );
}
