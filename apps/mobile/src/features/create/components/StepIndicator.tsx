import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';

const STEPS = ['capture', 'trim', 'details', 'chords', 'publish'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      className="flex-row gap-1 px-4 pb-3"
    >
      {STEPS.map((name, index) => (
        <View
          key={name}
          className={cn(
            'h-[3px] flex-1 rounded-full',
            index <= stepIndex ? 'bg-primary' : 'bg-muted',
          )}
        />
      ))}
    </View>
  );
}
