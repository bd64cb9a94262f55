import { GEAR_TYPES, type GearType } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, RadioCard, Text } from '@/components/ui';

import { GEAR_TYPE_ICONS, GEAR_TYPE_LABELS } from '../model/gear-types';

interface GearTypePickerProps {
  value: GearType;
  onChange: (type: GearType) => void;
}

export function GearTypePicker({ value, onChange }: GearTypePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Type of gear" className="flex-row gap-2">
      {GEAR_TYPES.map((type) => (
        <RadioCard
          key={type}
          aria-label={GEAR_TYPE_LABELS[type]}
          isSelected={type === value}
          className="min-w-14 grow items-center px-1.5 py-2.5"
          onPress={() => onChange(type)}
        >
          <Icon
            icon={GEAR_TYPE_ICONS[type]}
            color={type === value ? 'primary' : 'muted-foreground'}
          />
          <Text variant="micro" className="min-w-11 text-center">
            {GEAR_TYPE_LABELS[type]}
          </Text>
        </RadioCard>
      ))}
    </View>
  );
}
