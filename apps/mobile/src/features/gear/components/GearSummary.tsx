import type { GearItemInput } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '@/components/ui';

import { GEAR_TYPE_ICONS, GEAR_TYPE_LABELS } from '../model/gear-types';

/** An item's icon, name and type. */
export function GearSummary({ item }: { item: GearItemInput }): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <IconTile icon={GEAR_TYPE_ICONS[item.type]} />
      <View className="shrink">
        <Text variant="label" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" className="text-[12px] leading-4">
          {GEAR_TYPE_LABELS[item.type]}
        </Text>
      </View>
    </View>
  );
}
