import type { GearItem } from '@riffcue/contracts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, MultiChipGroup } from '@/components/ui';
import { useAppNavigation } from '@/lib/navigation';

import { GEAR_TYPE_ICONS } from '../model/gear-types';

interface GearPickerProps {
  gearItems: readonly GearItem[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** Selects the gear of a post. The order of selection is the order of its pedals. */
export function GearPicker({ gearItems, selectedIds, onChange }: GearPickerProps): ReactElement {
  const navigation = useAppNavigation();
  const options = gearItems.map(({ id, name, type }) => ({
    value: id,
    label: name,
    icon: GEAR_TYPE_ICONS[type],
  }));

  return (
    <View className="gap-2">
      {options.length > 0 && (
        <MultiChipGroup
          label="Gear"
          variant="outline"
          options={options}
          values={selectedIds}
          onChange={onChange}
        />
      )}
      <Chip
        label="Add gear to your profile"
        icon={Plus}
        className="self-start"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}
