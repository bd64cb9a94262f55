import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { formatClockTime } from '@/lib/format';

const STEPS = [
  { deltaMs: -1000, symbol: '−1', description: '1 second earlier' },
  { deltaMs: -100, symbol: '−.1', description: 'a tenth earlier' },
  { deltaMs: 100, symbol: '+.1', description: 'a tenth later' },
  { deltaMs: 1000, symbol: '+1', description: '1 second later' },
];

interface TrimStepperProps {
  label: string;
  positionMs: number;
  onChange: (positionMs: number) => void;
}

export function TrimStepper({ label, positionMs, onChange }: TrimStepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <Text variant="micro" className="text-muted-foreground">
          {label}
        </Text>
        <Text variant="subheading">{formatClockTime(positionMs, 1)}</Text>
      </View>
      {STEPS.map(({ deltaMs, symbol, description }) => (
        <PressableScale
          key={deltaMs}
          aria-label={`${label} ${description}`}
          haptic="selection"
          className="h-11 w-12 items-center justify-center rounded-control border border-border bg-card"
          onPress={() => onChange(positionMs + deltaMs)}
        >
          <Text variant="label">{symbol}</Text>
        </PressableScale>
      ))}
    </View>
  );
}
