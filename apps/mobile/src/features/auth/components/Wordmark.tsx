import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';

export function Wordmark({ className }: { className?: string }): ReactElement {
  return (
    <View className={cn('flex-row items-center gap-2', className)}>
      <Icon icon={AudioLines} size={24} color="primary" />
      <Text variant="heading" className="text-primary">
        Riffcue
      </Text>
    </View>
  );
}
