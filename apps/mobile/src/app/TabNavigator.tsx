import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { NotificationsScreen } from '@/features/notifications';
import type { TabParamList } from '@/lib/navigation';
import { TabBarHeightContext } from '@/lib/useBottomInset';

import { TAB_BAR_HEIGHT_PX, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT_PX}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Notifications" component={NotificationsScreen} />
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
