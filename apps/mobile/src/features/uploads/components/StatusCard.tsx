import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, IconTile, Text } from '@/components/ui';
import type { ColorName } from '@/lib/theme';

interface StatusCardProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  trailing?: ReactNode;
  closeAction?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function StatusCard({
  icon,
  color,
  title,
  trailing,
  closeAction,
  children,
}: StatusCardProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-border bg-card px-3.5 py-2">
      <IconTile icon={icon} color={color} />
      <View className="flex-1 gap-1.5 py-1">
        <Text variant="label">{title}</Text>
        {children}
      </View>
      {trailing}
      {closeAction && (
        <IconButton
          icon={X}
          variant="ghost"
          color="muted-foreground"
          iconSize={18}
          className="-mx-2.5"
          {...closeAction}
        />
      )}
    </View>
  );
}
