import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { usePagedQuery } from '@/api';
import { EmptyState, PagedList, SearchField, Sheet } from '@/components/ui';
import { useOwnProfile } from '@/features/session';

import { OwnFollowerRow } from './OwnFollowerRow';
import { UserRow } from './UserRow';

const LISTS = {
  followers: {
    endpoint: 'listFollowers',
    title: 'Followers',
    emptyTitle: 'No followers yet',
    ownEmptyMessage: 'Post a clip so that players can find you.',
    emptyMessage: 'You could be the first.',
  },
  following: {
    endpoint: 'listFollowing',
    title: 'Following',
    emptyTitle: 'Not following anyone',
    ownEmptyMessage: 'Find players in Discover or Explore.',
    emptyMessage: 'Players they follow will show up here.',
  },
} as const;

interface FollowListProps {
  userId: string;
  listType: keyof typeof LISTS;
}

function FollowList({ userId, listType }: FollowListProps): ReactElement {
  const list = LISTS[listType];
  const isOwnList = useOwnProfile().id === userId;
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    list.endpoint,
    { params: { id: userId }, query: { q: searchText || undefined } },
    { refetchOnMount: 'always' },
  );
  const Row = isOwnList && listType === 'followers' ? OwnFollowerRow : UserRow;

  return (
    <>
      <SearchField
        label={`Search ${listType}`}
        placeholder="Name or handle"
        onSearch={setSearchText}
      />
      <PagedList
        query={query}
        renderItem={({ item }) => <Row user={item} />}
        emptyState={
          searchText ? (
            <EmptyState
              icon={SearchX}
              title="No one by that name"
              message="Try another name or handle."
            />
          ) : (
            <EmptyState
              icon={Users}
              title={list.emptyTitle}
              message={isOwnList ? list.ownEmptyMessage : list.emptyMessage}
            />
          )
        }
      />
    </>
  );
}

interface FollowListSheetProps extends FollowListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FollowListSheet({
  userId,
  listType,
  ...sheetProps
}: FollowListSheetProps): ReactElement {
  return (
    <Sheet title={LISTS[listType].title} height="85%" {...sheetProps}>
      <FollowList userId={userId} listType={listType} />
    </Sheet>
  );
}
