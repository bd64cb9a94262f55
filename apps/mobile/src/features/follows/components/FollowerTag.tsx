import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function FollowerTag(): ReactElement {
  return (
    <View className="rounded-full bg-muted px-2 py-0.5">
      <Text variant="micro" className="text-muted-foreground">
        Follows you
      </Text>
    </View>
  );
}
