import type { ComponentProps, ReactElement } from 'react';

import { PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

interface KeyButtonProps extends Omit<ComponentProps<typeof PressableScale>, 'children'> {
  label: string;
  /** Greys the label of a key that enters no chord. */
  isSecondary?: boolean;
}

export function KeyButton({
  label,
  isSecondary,
  className,
  ...props
}: KeyButtonProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <PressableScale
      haptic="selection"
      hitSlop={3}
      className={cn(
        'items-center justify-center rounded-control border bg-card',
        isCompact ? 'h-9' : 'h-11',
        props.isSelected ? 'border-primary' : 'border-border',
        className,
      )}
      {...props}
    >
      <Text
        variant="subheading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={cn(
          isCompact ? 'text-[12px]' : 'text-[14px]',
          isSecondary && 'text-muted-foreground',
          props.isSelected && 'text-primary',
        )}
      >
        {label}
      </Text>
    </PressableScale>
  );
}
