import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, IconTile, Text } from '@/components/ui';
import type { ColorName } from '@/lib/theme';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

interface StatusCardProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  trailing?: ReactNode;
  closeAction?: { label: string; onPress: () => void };
  /** A wrapping row across the whole card. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  color = 'primary',
  title,
  trailing,
  closeAction,
  footer,
  children,
}: StatusCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="rounded-card border border-border bg-card px-3.5 py-1.5">
      <View className="flex-row items-center gap-3">
        {isNarrow ? (
          <Icon icon={icon} size={17} color={color} />
        ) : (
          <IconTile icon={icon} color={color} />
        )}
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
      {footer ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1.5 pt-0.5">
          {footer}
        </View>
      ) : null}
    </View>
  );
}
