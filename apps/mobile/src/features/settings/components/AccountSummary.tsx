import type { OwnProfile } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';

export function AccountSummary({ user }: { user: OwnProfile }): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5">
      <Avatar user={user} size={56} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={1}>
          @{user.handle}
        </Text>
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        {!user.hasPassword && <Text variant="caption">Signed in with Google</Text>}
      </View>
    </View>
  );
}
