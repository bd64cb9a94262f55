import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { cn } from '@/lib/class-names';
import { type ColorName, colors } from '@/lib/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

const buttonVariants = cva('flex-row items-center justify-center gap-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'border border-border bg-card',
      muted: 'bg-muted',
      ghost: '',
      destructive: 'bg-destructive',
      live: 'bg-live',
    },
    size: {
      large: 'min-h-[52px] rounded-control px-5 py-2',
      medium: 'min-h-11 rounded-control px-4 py-1.5',
      pill: 'min-h-11 rounded-full px-6 py-1.5',
      small: 'min-h-[34px] gap-1.5 rounded-full px-3.5 py-1',
    },
  },
});

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  muted: 'foreground',
  ghost: 'foreground',
  destructive: 'background',
  live: 'white',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'medium' | 'pill' | 'small';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      haptic="impact"
      hitSlop={isSmall ? 5 : undefined}
      className={cn(buttonVariants({ variant, size }), isLoading && 'opacity-80', className)}
      {...props}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={isSmall ? 15 : 18} color={color} />
      )}
      <Text
        variant={isSmall ? 'label' : 'subheading'}
        className={cn('shrink text-center', isSmall && 'text-[13px]')}
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </PressableScale>
  );
}
