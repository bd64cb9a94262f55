import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { cn } from '@/lib/class-names';
import type { ColorName } from '@/lib/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const iconButtonVariants = cva('h-11 w-11 items-center justify-center', {
  variants: {
    variant: {
      card: 'rounded-xl border border-border bg-card',
      overlay: 'rounded-xl border border-white/10 bg-card/80',
      ghost: 'rounded-full',
      primary: 'rounded-full bg-primary',
    },
  },
  defaultVariants: { variant: 'card' },
});

interface IconButtonProps
  extends Omit<PressableScaleProps, 'children'>, VariantProps<typeof iconButtonVariants> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant,
  color = variant === 'primary' ? 'primary-foreground' : 'foreground',
  iconSize,
  isFilled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      haptic="selection"
      pressedScale={0.96}
      className={cn(iconButtonVariants({ variant }), className)}
      {...props}
    >
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </PressableScale>
  );
}
