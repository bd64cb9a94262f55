import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

interface SettingsRowProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** A control or value; by default a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  isDestructive = false,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="muted-foreground" />,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={isDestructive ? 'destructive' : 'primary'} />}
      <View className="flex-1">
        <Text variant="label" className={cn('text-[15px]', isDestructive && 'text-destructive')}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={description}
      pressedScale={0.98}
      className={ROW_CLASS_NAME}
      onPress={() => onPress()}
    >
      {content}
    </PressableScale>
  );
}

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View className="gap-2.5">
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <View className="overflow-hidden rounded-card border border-border bg-card">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={cn(index > 0 && 'border-t border-border')}>{row}</View>
        ))}
      </View>
    </View>
  );
}
