import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

export const KEY_INSET_PX = 3;

interface KeyButtonProps extends Omit<ComponentProps<typeof PressableScale>, 'children'> {
  label: string;
  /** Greys the label of a key that enters no chord. */
  isSecondary?: boolean;
  /** False for a key of fixed width, whose label shrinks to fit. */
  hasPadding?: boolean;
}

/** The gap between keys is part of each touch target, as on a system keyboard. */
export function KeyButton({
  label,
  isSecondary,
  hasPadding = true,
  className,
  ...props
}: KeyButtonProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <PressableScale
      haptic="selection"
      style={{ padding: KEY_INSET_PX }}
      className={cn('min-w-11', isCompact ? 'h-11' : 'h-[50px]', className)}
      {...props}
    >
      <View
        className={cn(
          'flex-1 items-center justify-center rounded-control border bg-card',
          hasPadding && 'px-2.5',
          props.isSelected ? 'border-primary' : 'border-border',
        )}
      >
        <Text
          variant="subheading"
          numberOfLines={1}
          adjustsFontSizeToFit={!hasPadding}
          className={cn(
            'text-[14px]',
            isSecondary && 'text-muted-foreground',
            props.isSelected && 'text-primary',
          )}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}
