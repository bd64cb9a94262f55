import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CreateScreen } from '@/features/create';
import { ExploreScreen } from '@/features/explore';
import { FeedScreen } from '@/features/feed';
import { NotificationsScreen, useUnreadBadge } from '@/features/notifications';
import { ProfileScreen } from '@/features/profile';
import type { TabParamList } from '@/lib/navigation';
import { TabBarHeightContext } from '@/lib/useBottomInset';

import { TAB_BAR_HEIGHT_PX, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const unreadBadge = useUnreadBadge();
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT_PX}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Explore" component={ExploreScreen} />
        <Tab.Screen name="Create" component={CreateScreen} />
        <Tab.Screen
          name="Notifications"
          component={NotificationsScreen}
          options={{ tabBarBadge: unreadBadge }}
        />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
