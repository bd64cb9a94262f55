import { useScrollToTop } from '@react-navigation/native';
import type { Notification } from '@riffcue/contracts';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';

import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '@/components/ui';
import type { TabScreenProps } from '@/lib/navigation';

import { NotificationRow } from '../components/NotificationRow';
import { useNotificationList } from '../hooks/useNotificationList';

export function NotificationsScreen({ navigation }: TabScreenProps<'Notifications'>): ReactElement {
  const { query, newCount } = useNotificationList();
  const listRef = useRef<FlatList<Notification>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <ScreenHeader variant="tab" title="Notifications">
        <IconButton
          icon={SlidersHorizontal}
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ScreenHeader>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={({ item, index }) => (
          <>
            {(index === 0 || index === newCount) && (
              <SectionLabel className="px-4 pb-1.5 pt-3">
                {index < newCount ? 'New' : 'Earlier'}
              </SectionLabel>
            )}
            <NotificationRow notification={item} />
          </>
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="All quiet"
            message="Follows, likes, comments and live jams show up here."
            action={{ label: 'Find players', onPress: () => navigation.navigate('Explore') }}
          />
        }
      />
    </Screen>
  );
}
