import type { UserSummary } from '@riffcue/contracts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface StaticUserRowProps {
  user: UserSummary;
  subtitle: string;
  /** The trailing action. */
  children: ReactNode;
}

/** A row of a user list that opens no profile. */
export function StaticUserRow({ user, subtitle, children }: StaticUserRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Avatar user={user} />
      <View className="flex-1 items-start">
        <Text variant="label" numberOfLines={1} className="max-w-full">
          {user.displayName}
        </Text>
        <Text variant="caption" numberOfLines={1} className="max-w-full">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
