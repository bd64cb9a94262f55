import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { usePagedQuery } from '@/api';
import { EmptyState, PagedList, Screen, ScreenHeader } from '@/components/ui';

import { BlockedUserRow } from '../components/BlockedUserRow';

export function BlockedUsersScreen(): ReactElement {
  const query = usePagedQuery('listBlockedUsers', {}, { refetchOnMount: 'always' });
  return (
    <Screen>
      <ScreenHeader title="Blocked players" />
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        emptyState={
          <EmptyState
            icon={Ban}
            title="No one is blocked"
            message="Block a player from the menu on their profile, post, comment or live jam."
          />
        }
      />
    </Screen>
  );
}
