import { useScrollToTop } from '@react-navigation/native';
import type { Post } from '@riffcue/contracts';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FlatList, Keyboard } from 'react-native';

import { invalidateEndpoints, usePagedQuery } from '@/api';
import { Screen, ScreenHeader, SearchField, SectionLabel } from '@/components/ui';
import { LiveNowRow } from '@/features/live';
import { PostGrid } from '@/features/posts';
import type { TabScreenProps } from '@/lib/navigation';

import { ExploreEmptyState } from '../components/ExploreEmptyState';
import { FilterBar } from '../components/FilterBar';
import { UserResults } from '../components/UserResults';
import { hasActiveFilter, mergeFilters, type PostFilters } from '../model/explore-filters';

/** Each pause in typing creates a query, so unused search results are dropped early. */
const SEARCH_QUERY_OPTIONS = { gcTime: 60_000 };

export function ExploreScreen({ navigation }: TabScreenProps<'Explore'>): ReactElement {
  const listRef = useRef<FlatList<Post>>(null);
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<PostFilters>({});
  const isSearching = searchText !== '';

  const postsQuery = usePagedQuery(
    'explorePosts',
    { query: { ...filters, q: searchText || undefined } },
    isSearching ? SEARCH_QUERY_OPTIONS : {},
  );
  const usersQuery = usePagedQuery(
    'searchUsers',
    { query: { q: searchText } },
    { ...SEARCH_QUERY_OPTIONS, enabled: isSearching },
  );

  // Refetching on focus instead would move the tiles on a return from the Player.
  useEffect(
    () => navigation.addListener('tabPress', () => invalidateEndpoints('explorePosts')),
    [navigation],
  );
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <Screen>
      <ScreenHeader title="Explore" variant="tab" />
      <SearchField
        label="Search"
        placeholder="Players, captions, chords, gear"
        onSearch={setSearchText}
      />
      <PostGrid
        ref={listRef}
        query={postsQuery}
        onScrollBeginDrag={Keyboard.dismiss}
        onRefresh={() => invalidateEndpoints('searchUsers')}
        ListHeaderComponent={
          <>
            {!isSearching && <LiveNowRow scope="all" className="pb-3 pt-1" />}
            {usersQuery.items.length > 0 && <UserResults query={usersQuery} />}
            {isSearching && <SectionLabel className="px-4 py-1.5">Posts</SectionLabel>}
            <FilterBar
              filters={filters}
              isCompact={isSearching}
              onChange={(changes) => setFilters(mergeFilters(filters, changes))}
            />
          </>
        }
        emptyState={
          <ExploreEmptyState
            isSearching={isSearching}
            isFiltered={hasActiveFilter(filters)}
            onClearFilters={() => setFilters({})}
          />
        }
      />
    </Screen>
  );
}
