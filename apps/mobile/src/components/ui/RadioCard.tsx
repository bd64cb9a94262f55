import type { ReactElement } from 'react';

import { cn } from '@/lib/class-names';

import { PressableScale, type PressableScaleProps } from './PressableScale';

/** An option of a radio group that needs more room than a chip. */
export function RadioCard({ className, ...props }: PressableScaleProps): ReactElement {
  return (
    <PressableScale
      role="radio"
      haptic="selection"
      className={cn(
        'gap-1.5 rounded-control border border-border bg-card p-3',
        props.isSelected && 'border-primary bg-primary/10',
        className,
      )}
      {...props}
    />
  );
}
