import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';

import { Text } from './Text';

export function LiveBadge({ className }: { className?: string }): ReactElement {
  return (
    <View className={cn('rounded-md bg-live px-2 py-[3px]', className)}>
      <Text
        variant="micro"
        maxFontSizeMultiplier={1.2}
        className="font-semibold tracking-[0.6px] text-white"
      >
        LIVE
      </Text>
    </View>
  );
}
