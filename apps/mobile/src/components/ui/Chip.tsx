import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';
import { type ColorName, colors } from '@/lib/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { MAX_FONT_SCALE, MAX_TOOLBAR_FONT_SCALE, Text } from './Text';

const CHIP_VARIANTS = {
  solid: { base: 'bg-muted', selected: 'bg-foreground', selectedColor: 'background' },
  overlay: { base: 'bg-card/70', selected: 'bg-foreground', selectedColor: 'background' },
  outline: {
    base: 'border border-white/15 bg-background/60',
    selected: 'border-primary/40 bg-primary/10',
    selectedColor: 'primary',
  },
} satisfies Record<string, { base: string; selected: string; selectedColor: ColorName }>;

export interface ChipProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** `accent` is an action with the look of a selected `outline` chip. */
  variant?: keyof typeof CHIP_VARIANTS | 'accent';
  size?: 'medium' | 'small';
}

/** A pill. Without `onPress` it is a static tag. */
export function Chip({
  label,
  icon,
  variant = 'solid',
  size = 'medium',
  className,
  ...props
}: ChipProps): ReactElement {
  const baseVariant = variant === 'accent' ? 'outline' : variant;
  const isHighlighted = variant === 'accent' || props.isSelected;
  const { base, selected, selectedColor } = CHIP_VARIANTS[baseVariant];
  const color = isHighlighted ? selectedColor : 'foreground';
  const isSmall = size === 'small';
  const containerClassName = cn(
    'max-w-full flex-row items-center justify-center gap-1.5 rounded-full',
    isSmall ? 'min-h-[30px] px-2.5' : 'min-h-9 min-w-11 px-3.5',
    base,
    isHighlighted && selected,
    className,
  );
  const content = (
    <>
      {icon && <Icon icon={icon} size={isSmall ? 13 : 15} color={color} />}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={isSmall ? MAX_TOOLBAR_FONT_SCALE : MAX_FONT_SCALE}
        className={cn(
          'shrink',
          isSmall ? 'text-[12px]' : 'text-[13px]',
          baseVariant === 'outline' && 'font-medium',
        )}
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </>
  );

  if (!props.onPress) return <View className={containerClassName}>{content}</View>;
  const slop = isSmall ? 7 : 4;
  return (
    <PressableScale
      aria-label={label}
      haptic="selection"
      hitSlop={{ top: slop, bottom: slop }}
      className={containerClassName}
      {...props}
    >
      {content}
    </PressableScale>
  );
}
