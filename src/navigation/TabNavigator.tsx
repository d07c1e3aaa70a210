import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  useExternalNavigation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
