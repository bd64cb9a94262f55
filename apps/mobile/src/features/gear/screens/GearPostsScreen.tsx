import Guitar from 'lucide-react-native/icons/guitar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedQuery } from '@/api';
import { EmptyState, Screen, ScreenHeader, Text } from '@/components/ui';
import { PostGrid } from '@/features/posts';
import type { ScreenProps } from '@/lib/navigation';

export function GearPostsScreen({ route, navigation }: ScreenProps<'GearPosts'>): ReactElement {
  const { gearId, name } = route.params;
  const query = usePagedQuery(
    'listGearPosts',
    { params: { id: gearId } },
    { refetchOnMount: 'always' },
  );

  return (
    <Screen>
      <ScreenHeader />
      <PostGrid
        query={query}
        ListHeaderComponent={
          <View className="px-4 pb-3">
            <Text variant="muted">Played on</Text>
            <Text role="heading" variant="title">
              {name}
            </Text>
          </View>
        }
        emptyState={
          <EmptyState
            icon={Guitar}
            title="Not heard yet"
            message="Posts played on this gear will show up here."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
