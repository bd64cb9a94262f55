import * as Progress from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/lib/clamp';
import { cn } from '@/lib/class-names';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  className?: string;
}

export function ProgressBar({ progress, label, className }: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <Progress.Root
      aria-label={label}
      value={percent}
      className={cn('h-1 overflow-hidden rounded-full bg-white/10', className)}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </Progress.Root>
  );
}
