import type { ComponentProps, ReactElement } from 'react';

import { PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';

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
  return (
    <PressableScale
      haptic="selection"
      className={cn(
        'h-11 items-center justify-center rounded-control border bg-card',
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
          'text-[14px]',
          isSecondary && 'text-muted-foreground',
          props.isSelected && 'text-primary',
        )}
      >
        {label}
      </Text>
    </PressableScale>
  );
}
