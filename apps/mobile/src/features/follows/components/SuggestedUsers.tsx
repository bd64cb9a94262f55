import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api';
import { RowListSkeleton, SectionLabel } from '@/components/ui';

import { UserRow } from './UserRow';

/** Users who share the signed-in user's instruments and level. Renders nothing when there are none. */
export function SuggestedUsers(): ReactElement | null {
  const { data, isLoading } = useApiQuery('listSuggestedUsers');
  if (!isLoading && !data?.items.length) return null;

  return (
    <View>
      <SectionLabel className="px-4 pb-1.5">Players like you</SectionLabel>
      {data?.items.map((user) => <UserRow key={user.id} user={user} />) ?? (
        <RowListSkeleton rowCount={3} />
      )}
    </View>
  );
}
