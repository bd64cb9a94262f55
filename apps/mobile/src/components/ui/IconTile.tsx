import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorName, colors } from '@/lib/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconTile({ icon, color = 'primary' }: IconTileProps): ReactElement {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-control border"
      style={{
        backgroundColor: applyOpacity(colors[color], 0.08),
        borderColor: applyOpacity(colors[color], 0.16),
      }}
    >
      <Icon icon={icon} size={17} color={color} />
    </View>
  );
}
