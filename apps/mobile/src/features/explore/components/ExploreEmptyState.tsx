import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/lib/navigation';

interface ExploreEmptyStateProps {
  isSearching: boolean;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function ExploreEmptyState({
  isSearching,
  isFiltered,
  onClearFilters,
}: ExploreEmptyStateProps): ReactElement {
  const navigation = useAppNavigation();
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title="No posts found"
        message="Nothing matches these filters yet."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title="No posts found"
        message="Try fewer words, or chords like Am F C G."
      />
    );
  }
  return (
    <EmptyState
      icon={Compass}
      title="It’s quiet in here"
      message="Be the first to play something."
      action={{
        label: 'Post a clip',
        onPress: () => navigation.navigate('Tabs', { screen: 'Create' }),
      }}
    />
  );
}
