import Guitar from 'lucide-react-native/icons/guitar';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { SuggestedUsers } from '@/features/follows';

import type { FeedName } from '../hooks/useFeedQuery';

interface FeedEmptyStateProps {
  feedName: FeedName;
  onOpenDiscover: () => void;
  onOpenCreate: () => void;
}

export function FeedEmptyState({
  feedName,
  onOpenDiscover,
  onOpenCreate,
}: FeedEmptyStateProps): ReactElement {
  if (feedName === 'discover') {
    return (
      <EmptyState
        icon={Guitar}
        title="The stage is yours"
        message="Nobody has posted yet. Play the first riff."
        action={{ label: 'Post a video', onPress: onOpenCreate }}
      />
    );
  }
  return (
    <View className="grow pb-4">
      <EmptyState
        icon={Users}
        title="Follow players to fill your feed"
        message="Their newest posts land here."
        action={{ label: 'Go to Discover', onPress: onOpenDiscover }}
      />
      <SuggestedUsers />
    </View>
  );
}
